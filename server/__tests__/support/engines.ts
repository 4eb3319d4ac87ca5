import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Client } from 'pg';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const ENGINES = POSTGRES_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];
export const withPostgres = POSTGRES_URL ? test : test.skip;

const cleanUps = [];
/** Runs after the test, last added first. */
export const afterTest = (cleanUp) => cleanUps.unshift(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'registry-test-'));
  afterTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function queryPostgres(statement, url = POSTGRES_URL) {
  const client = new Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** The settings for an empty data folder and database. */
export async function emptyData(engine = 'SQLite') {
  const DATA_DIR = scratchFolder();
  if (engine === 'SQLite') return { DATA_DIR };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(`create database ${name}`);
  afterTest(() => queryPostgres(`drop database ${name} with (force)`));
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { DATA_DIR, DATABASE_URL: url.href };
}
