// `npm run simulate` runs seeds 1 to 10,000 in two processes; `npm run simulate -- 17 17` runs seed 17 alone.
import { fork } from 'node:child_process';
import { once } from 'node:events';

import { runSchedule } from './schedule';

const [first = 1, last = 10_000] = process.argv.slice(2).map(Number);
// Each batch gets a new process, since a closed server's memory is not all given back.
const BATCH = 250;

async function runBatch() {
  let [saves, failures] = [0, 0];
  for (let seed = first; seed <= last; seed++)
    await runSchedule(seed).then(
      (count) => (saves += count),
      (error) => (failures++, console.error(error.message)),
    );
  process.send({ saves, failures }, () => process.exit());
}

async function runAll() {
  const total = { schedules: last - first + 1, saves: 0, failures: 0 };
  let next = first;
  async function work() {
    while (next <= last) {
      const range = [next, Math.min(last, (next += BATCH) - 1)];
      const child = fork(process.argv[1], range.map(String));
      let result = { saves: 0, failures: range[1] - range[0] + 1 };
      child.on('message', (message) => (result = message));
      await once(child, 'close');
      total.saves += result.saves;
      total.failures += result.failures;
    }
  }
  await Promise.all([work(), work()]);
  console.log({ ...total, seconds: Math.round(process.uptime()) });
  process.exitCode = total.failures > 0 ? 1 : 0;
}

void (process.send ? runBatch() : runAll());
