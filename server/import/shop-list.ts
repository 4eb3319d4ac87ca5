import { nameKey, readName, readOptionalName, readShopName, readUnitNo } from '@domain';

import { type Problems, quoted } from './problems';
import { isTotal, readTable } from './table';

const PLACE_MAX_LENGTH = 100;

interface ListedShop {
  line: number;
  name: string;
  unitNo: string;
}

export interface ListedMarket {
  /** Where the list first names it. */
  line: number;
  region: string;
  name: string;
  code: string;
  /** By name key. */
  shops: Map<string, ListedShop>;
}

const readPlace = (cell: string): ReturnType<typeof readName> => readName(cell, PLACE_MAX_LENGTH);
const readCode = (cell: string): ReturnType<typeof readName> => readOptionalName(cell, PLACE_MAX_LENGTH);

/** A list's markets, each with its shops. A row that says the same as an earlier one counts once. */
export function readShopList(text: string, problems: Problems): ListedMarket[] {
  const markets = new Map<string, ListedMarket>();
  const places = new Set<string>();
  const rows = readTable(text, { required: ['region', 'market', 'shop'], optional: ['unit', 'market_id'] }, problems);

  for (const { line, ...row } of rows) {
    const region = problems.name(line, 'region', row.region, readPlace);
    const marketName = problems.name(line, 'market', row.market, readPlace);
    const code = problems.name(line, 'market_id', row.market_id, readCode);
    const unitNo = problems.name(line, 'unit', row.unit, readUnitNo);
    const shopKey = nameKey(row.shop);
    const name = shopKey === '' ? '' : problems.name(line, 'shop', row.shop, readShopName);
    if (!region || !marketName || code === undefined || unitNo === undefined || name === undefined) continue;

    const keys = [region, marketName, code].map(nameKey);
    const marketKey = keys.join('\n');
    if (!markets.has(marketKey)) {
      // A shop may well be named "Total", but no region or market is, and neither can be deleted.
      if ([region, marketName].some((place) => isTotal(place, places))) {
        problems.add(line, 'this is a total, not a shop. Remove the row');
        continue;
      }
      places.add(keys[0]!).add(keys[1]!);
    }
    const market = markets.get(marketKey) ?? { line, region, name: marketName, code, shops: new Map() };
    markets.set(marketKey, market);
    if (name === '') continue;

    const earlier = market.shops.get(shopKey);
    if (!earlier) market.shops.set(shopKey, { line, name, unitNo });
    else if (nameKey(earlier.unitNo) !== nameKey(unitNo))
      problems.add(
        line,
        `${quoted(name)} has unit ${quoted(unitNo)} here and ${quoted(earlier.unitNo)} on line ${earlier.line}. ` +
          'Two shops in one market need different names',
      );
  }
  return [...markets.values()];
}
