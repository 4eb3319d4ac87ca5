import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { prepared } from './prepared';
import type { Db } from './tables';

const addChange = prepared((db, { rows, token }: { rows: number; token: string }) =>
  db
    .insertInto('changes')
    .values({ seq: sql`(select coalesce(max(seq), 0) from changes) + ${rows}`, token })
    .returning('seq'),
);

/**
 * Reserves a number for each of `rows` rows that this transaction writes, and returns the first.
 * The random token tells this history from another that reached the same number, such as a restored backup's.
 */
export async function recordChange(db: Db, rows = 1): Promise<number> {
  const [change] = await addChange(db, { rows, token: randomUUID() });
  return change!.seq - rows + 1;
}
