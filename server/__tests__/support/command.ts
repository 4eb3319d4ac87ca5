import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { afterTest } from './engines';
import { addStarterData, emptyRegistry } from './world';

const ROOT = join(__dirname, '../../..');
export const COMMAND = join(ROOT, 'dist/sensor-registry.cjs');

export const buildCommand = () => execFileSync('npm', ['run', 'build', '--', 'command'], { cwd: ROOT, stdio: 'pipe' });

export const runCommand = (settings, args, input = '', command = COMMAND) =>
  spawnSync(process.execPath, [command, ...args], { env: settings, input, encoding: 'utf8' });

/** `sensor-registry serve` in a process of its own. `shellSetup` runs first, in the shell that becomes the server. */
export async function startServer(settings, { shellSetup = ':', command = COMMAND } = {}) {
  const child = spawn('/bin/sh', ['-c', `${shellSetup}; exec "$0" "$1" serve`, process.execPath, command], {
    env: { PORT: '0', ...settings },
  });
  const exited = once(child, 'close');
  const stop = async (signal = 'SIGTERM') => (child.kill(signal), (await exited)[0]);
  afterTest(() => stop('SIGKILL'));

  let log = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => {
        log += chunk;
        const address = /listening at (http[^"]+)/.exec(log.slice(0, 2000));
        if (address) resolve(address[1]);
      });
    exited.then(() => reject(new Error(log)));
  });
  return { url, stop, log: () => log };
}

/** The settings for a registry with starter data, which this process no longer holds open. */
export async function starterSettings(engine = 'SQLite') {
  const { registry, settings } = await emptyRegistry(engine);
  await addStarterData(registry);
  await registry.database.close();
  return settings;
}
