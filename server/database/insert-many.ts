import { CompiledQuery } from 'kysely';

import type { Db, Tables } from './tables';

/** Well under both engines' limits on parameters. */
const BATCH_ROWS = 200;

/** The rows must list their fields in one order. Building a statement costs more than running it, so it is reused. */
export async function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Tables[Table][],
): Promise<void> {
  let statement = '';
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = rows.slice(start, start + BATCH_ROWS);
    if (start === 0 || batch.length < BATCH_ROWS)
      statement = db
        .insertInto(table)
        .values(batch as never)
        .compile().sql;
    const columns = Object.keys(batch[0]!) as (keyof Tables[Table])[];
    const values: unknown[] = [];
    for (const row of batch) for (const column of columns) values.push(row[column]);
    await db.executeQuery(CompiledQuery.raw(statement, values));
  }
}
