// Installs the package outside the checkout, from its tarball and from the committed git tree, and uses it there.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Meta } from '@domain';

import { sensorFor, shopsCsv, SPECS_CSV } from '../bench/data-set';
import { BENCH_ACCOUNT } from '../bench/fill';
import { json, startServer, uploadPhoto } from '../bench/harness';
import { openSession } from '../bench/session';

const npm = (args: string[], cwd = '.'): string =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES: Record<string, (folder: string) => string> = {
  tarball: (folder) => join(folder, npm(['pack', '--silent', '--pack-destination', folder]).trim().split('\n').at(-1)!),
  git: () => `git+${pathToFileURL('.').href.replace(/\/$/, '')}`,
};

async function installAndUse(source: string, folder: string): Promise<void> {
  const allowScripts = { 'better-sqlite3': true };
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ private: true, allowScripts }));
  npm(['install', source], folder);

  const command = join(folder, 'node_modules/.bin/sensor-registry');
  const DATA_DIR = join(folder, 'data');
  const env = { ...process.env, DATA_DIR, DATABASE_URL: '' };
  const run = (args: string[], input = ''): Buffer => execFileSync(command, args, { cwd: folder, env, input });
  for (const [kind, csv] of Object.entries({ shops: shopsCsv(20), specs: SPECS_CSV })) {
    writeFileSync(join(folder, 'list.csv'), csv);
    run(['import', kind, 'list.csv']);
  }
  run(['user', 'add', BENCH_ACCOUNT.email, '--role', 'installer', '--name', 'Installer'], BENCH_ACCOUNT.password);

  const server = await startServer(DATA_DIR, [command, 'serve']);
  try {
    const { send, shopId, specId } = await openSession(server.url);
    const script = /<script[^>]* src="([^"]+)"/.exec(String(await send('GET', '/sign-in')))?.[1];
    assert.ok(script && (await send('GET', script)).length > 0, 'The web app is not served.');
    await send('PUT', `/sensors/${randomUUID()}`, sensorFor(1, shopId, specId, [await uploadPhoto(send)]));
    const { shops, sensors } = json<Meta>(await send('GET', '/meta'));
    assert.deepEqual([shops.length, sensors.length], [20, 1]);
  } finally {
    await server.stop();
  }
}

async function main(asked: string[]): Promise<void> {
  for (const name of asked.length > 0 ? asked : Object.keys(SOURCES)) {
    const folder = mkdtempSync(join(tmpdir(), 'sensor-registry-install-'));
    try {
      await installAndUse(SOURCES[name]!(folder), folder);
      console.log(`Installed from ${name}, and a registration went through.`);
    } finally {
      rmSync(folder, { recursive: true, force: true });
    }
  }
}

void main(process.argv.slice(2));
