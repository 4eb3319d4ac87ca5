import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { recordChange } from '../database/changes';
import { insertMany } from '../database/insert-many';
import type { Db } from '../database/tables';
import { isoTime, type Registry } from '../registry';
import { newShopRow } from '../shops/write';
import { placeMarkets } from './markets';
import { Problems } from './problems';
import { type ListedMarket, readShopList } from './shop-list';

/** Stands in `createdBy` for a shop that no user added. */
const IMPORTER = 'import';
const NAMES_SHOWN = 5;

export interface ShopImport {
  newRegions: number;
  newMarkets: number;
  added: number;
  known: number;
  /** For the operator to see that the encoding was right. */
  firstNames: string[];
}

export type Progress = (done: number, total: number) => void;

async function addNewShops(db: Db, marketId: string, { shops }: ListedMarket, time: string): Promise<number> {
  const keysOf = (rows: { nameKey: string }[]): Set<string> => new Set(rows.map((row) => row.nameKey));
  const imported = keysOf(
    await db.selectFrom('importedShops').select('nameKey').where('marketId', '=', marketId).execute(),
  );
  const inUse = keysOf(
    await db
      .selectFrom('shops')
      .select('nameKey')
      .where('marketId', '=', marketId)
      .where('deleted', '=', sql.lit(0))
      .execute(),
  );

  const unseen = [...shops].filter(([key]) => !imported.has(key));
  await insertMany(
    db,
    'importedShops',
    unseen.map(([nameKey]) => ({ marketId, nameKey })),
  );

  const added = unseen.filter(([key]) => !inUse.has(key));
  if (added.length === 0) return 0;
  const firstSeq = await recordChange(db, added.length);
  const rows = added.map(([, { name, unitNo }], index) =>
    newShopRow({ id: randomUUID(), marketId, name, unitNo: unitNo || null }, IMPORTER, time, firstSeq + index),
  );
  await insertMany(db, 'shops', rows);
  return added.length;
}

function firstNames(list: ListedMarket[]): string[] {
  const names = list.flatMap(({ line, region, name: market, shops }) => {
    const first = [...shops.values()].slice(0, NAMES_SHOWN);
    if (first.length === 0) return [{ line, text: `${region} / ${market}` }];
    return first.map((shop) => ({
      line: shop.line,
      text: `${region} / ${market} / ${shop.name}${shop.unitNo && ` (${shop.unitNo})`}`,
    }));
  });
  return names
    .sort((one, other) => one.line - other.line)
    .slice(0, NAMES_SHOWN)
    .map(({ text }) => text);
}

/** All or nothing. A name that any list has brought in before is left as it now is: present, renamed or deleted. */
export function importShops({ database, now }: Registry, text: string, onProgress?: Progress): Promise<ShopImport> {
  const problems = new Problems();
  const list = readShopList(text, problems);
  const total = list.reduce((sum, { shops }) => sum + shops.size, 0);

  return database.write(async (db) => {
    const { ids, newRegions, newMarkets } = await placeMarkets(db, list, problems);
    problems.stopIfAny();
    let done = 0;
    let added = 0;
    for (const [market, id] of ids) {
      added += await addNewShops(db, id, market, isoTime(now()));
      onProgress?.((done += market.shops.size), total);
    }
    return { newRegions, newMarkets, added, known: total - added, firstNames: firstNames(list) };
  });
}
