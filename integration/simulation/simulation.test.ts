import { runSchedule } from './schedule';

// Fastify's `inject` loads this ES module, which Jest cannot, and needs it only for cookies.
jest.mock('cookie', () => ({}));

async function runSeeds(count, sabotage = undefined) {
  let saves = 0;
  for (let seed = 1; seed <= count; seed++) saves += await runSchedule(seed, sabotage);
  return saves;
}

test('random schedules lose nothing and double nothing', async () => {
  expect(await runSeeds(30)).toBeGreaterThan(200);
});

test('it catches requests that lack their idempotency key', async () => {
  const dropKeys = (phone) => {
    const { wire } = phone;
    phone.wire = (config) => (config.headers.delete('Idempotency-Key'), wire(config));
  };
  await expect(runSeeds(100, dropKeys)).rejects.toThrow(/^Seed \d+: Applied work is in conflict with itself/);
});

test('it catches a cursor that is stored before its records', async () => {
  const cursorFirst = (phone) =>
    (phone.tamper = (device) => {
      const { cache } = device.storage;
      const held = [];
      const set = (key, value) => {
        if (key !== 'head') return held.push([key, value]);
        for (const write of [[key, value], ...held.splice(0)]) cache.set(...write);
      };
      return { ...device, storage: { ...device.storage, cache: { ...cache, set } } };
    });
  await expect(runSeeds(100, cursorFirst)).rejects.toThrow(/^Seed \d+: A phone does not show the server’s data/);
});

test('it catches items that go out of saved order', async () => {
  const reverseAtStart = (phone) =>
    (phone.tamper = (device) => {
      const { outbox } = phone.disk;
      const items = [...outbox].filter(([key]) => key.startsWith('item')).map(([, text]) => JSON.parse(text));
      items.forEach((item, at) => {
        const { seq } = items.at(-1 - at);
        outbox.set(`item:${seq}`, JSON.stringify({ ...item, seq }));
      });
      return device;
    });
  await expect(runSeeds(100, reverseAtStart)).rejects.toThrow(
    /^Seed \d+: (Save \d+ (was lost|overwrote)|Applied work)/,
  );
});
