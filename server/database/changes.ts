import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Db } from './tables';

/**
 * Reserves a number for each of `rows` rows that this transaction writes, and returns the first.
 * The random token tells this history from another that reached the same number, such as a restored backup's.
 */
export async function recordChange(db: Db, rows = 1): Promise<number> {
  const { seq } = await db
    .insertInto('changes')
    .values({ seq: sql`(select coalesce(max(seq), 0) from changes) + ${rows}`, token: randomUUID() })
    .returning('seq')
    .executeTakeFirstOrThrow();
  return seq - rows + 1;
}
