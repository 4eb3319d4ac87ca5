import { Kysely, PostgresDialect, sql } from 'kysely';
import { Pool } from 'pg';

import { type Engine, WRITE_LOCK_TIMEOUT_MS } from './engine';
import type { Tables } from './tables';

const WRITE_LOCK_ID = 0x53454e53;
const CONNECT_TIMEOUT_MS = 10_000;

export function postgresEngine(url: string): Engine {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection fails its own query. Unheard, these events would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    db,
    exclusively: (work, commit) =>
      db
        .transaction()
        // Each statement after the lock must see what the previous holder committed.
        .setIsolationLevel('read committed')
        .execute(async (trx) => {
          await sql
            .raw(
              `set local lock_timeout = ${WRITE_LOCK_TIMEOUT_MS};
               set local synchronous_commit = ${commit === 'lazy' ? 'off' : 'on'};
               select pg_advisory_xact_lock(${WRITE_LOCK_ID})`,
            )
            .execute(trx);
          return work(trx);
        }),
    flush: async () => {},
    async scrub() {
      await sql`vacuum consents, photos`.execute(db);
    },
  };
}
