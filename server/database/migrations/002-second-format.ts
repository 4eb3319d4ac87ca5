import { straightenQuotes } from '@domain';

import type { Db } from '../tables';

/** Earlier uploads get no time, and so are never swept. */
async function noteUploadTimes(db: Db): Promise<void> {
  await db.schema.alterTable('uploads').addColumn('waitingSince', 'text').execute();
  await db.schema.createIndex('uploads_waiting').on('uploads').column('waitingSince').execute();
}

/** Two shops that differ only in their quotes both stay: one of them keeps its old key. */
async function straightenNameKeys(db: Db): Promise<void> {
  const shops = await db.selectFrom('shops').select(['id', 'marketId', 'nameKey']).where('deleted', '=', 0).execute();
  const taken = new Set(shops.map(({ marketId, nameKey }) => marketId + nameKey));
  for (const { id, marketId, nameKey: old } of shops) {
    const nameKey = straightenQuotes(old);
    if (taken.has(marketId + nameKey)) continue;
    taken.add(marketId + nameKey);
    await db.updateTable('shops').set({ nameKey }).where('id', '=', id).execute();
  }
  for (const { marketId, nameKey: old } of await db.selectFrom('importedShops').selectAll().execute()) {
    const nameKey = straightenQuotes(old);
    if (nameKey === old) continue;
    await db
      .insertInto('importedShops')
      .values({ marketId, nameKey })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function secondFormat(db: Db): Promise<void> {
  await noteUploadTimes(db);
  await straightenNameKeys(db);
}
