import { compareText, matchesShop, nameKey, readQuery, type SearchFilter } from '@domain';

import type { Tables } from '../cache/tables';
import type { Overlay } from './overlay';

/** A shop, normalised once for searching. */
interface Row {
  id: string;
  marketId: string;
  key: string;
  serial: string;
  mac: string;
  hasSensor: boolean;
  hasConsent: boolean;
}

interface SortedList {
  rows: Row[];
  ids?: string[];
}

const EVERY_MARKET = '';
// Past this many changes, sorting again is quicker than moving rows one by one.
const MOST_ROWS_TO_MOVE = 1000;

const compareRows = (one: Pick<Row, 'key' | 'id'>, other: Pick<Row, 'key' | 'id'>): number =>
  compareText(one.key, other.key) || compareText(one.id, other.id);

function placeOf(rows: Row[], row: Pick<Row, 'key' | 'id'>): number {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareRows(rows[middle]!, row) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function rowOf(overlay: Overlay, id: string): Row | undefined {
  const shop = overlay.isListed(id) ? overlay.shop(id) : undefined;
  if (!shop) return undefined;
  const sensors = overlay.activeSensorsOf(id);
  return {
    id,
    marketId: shop.marketId,
    key: nameKey(shop.name),
    serial: sensors.map((sensor) => sensor.serial).join(' '),
    mac: sensors.map((sensor) => sensor.mac).join(' '),
    hasSensor: shop.hasSensor,
    hasConsent: shop.hasConsent,
  };
}

/** Shops in name order. A market's list is built when it is first searched, and afterwards only patched. */
export class ShopIndex {
  private readonly rows = new Map<string, Row>();
  private readonly lists = new Map<string, SortedList>();

  constructor(
    readonly cached: Tables,
    private overlay: Overlay,
  ) {}

  advance(overlay: Overlay, changedShopIds: Iterable<string>): void {
    const changed = new Set([...changedShopIds, ...this.overlay.shopIds, ...overlay.shopIds]);
    this.overlay = overlay;
    if (changed.size > MOST_ROWS_TO_MOVE) this.lists.clear();
    for (const id of changed) this.patch(id);
  }

  /** `marketIds` narrows a search that names no single market. */
  search({ query, marketId, noSensor, noConsent }: SearchFilter, marketIds: Set<string> | null): readonly string[] {
    const list = this.list(marketId ?? EVERY_MARKET);
    const wanted = readQuery(query);
    if (wanted.name === '' && !noSensor && !noConsent && !marketIds)
      return (list.ids ??= list.rows.map(({ id }) => id));

    const ids: string[] = [];
    for (const row of list.rows) {
      if ((noSensor && row.hasSensor) || (noConsent && row.hasConsent)) continue;
      if (matchesShop(wanted, row) && (!marketIds || marketIds.has(row.marketId))) ids.push(row.id);
    }
    return ids;
  }

  /** More than one only while an unsent shop shares a name with the server's. */
  named(marketId: string, name: string): string[] {
    const { rows } = this.list(marketId);
    const key = nameKey(name);
    const ids: string[] = [];
    for (let at = placeOf(rows, { key, id: '' }); rows[at]?.key === key; at++) ids.push(rows[at]!.id);
    return ids;
  }

  /** Normalises a shop when it is first asked for. */
  row(id: string): Row | undefined {
    const known = this.rows.get(id);
    if (known) return known;
    const row = rowOf(this.overlay, id);
    if (row) this.rows.set(id, row);
    return row;
  }

  private list(marketId: string): SortedList {
    const known = this.lists.get(marketId);
    if (known) return known;

    const isWanted = (shop: { marketId: string }): boolean => marketId === EVERY_MARKET || shop.marketId === marketId;
    const unsent = [...this.overlay.shopIds].filter((id) => !this.cached.shop(id));
    const rows: Row[] = [];
    for (const shop of this.cached.allShops()) if (isWanted(shop)) rows.push(this.row(shop.id)!);
    for (const row of unsent.map((id) => this.row(id))) if (row && isWanted(row)) rows.push(row);
    const list = { rows: rows.sort(compareRows) };
    this.lists.set(marketId, list);
    return list;
  }

  private patch(id: string): void {
    const before = this.rows.get(id);
    const after = rowOf(this.overlay, id);
    if (before && before.key === after?.key && before.marketId === after.marketId) {
      Object.assign(before, after);
      return;
    }
    if (before) {
      this.rows.delete(id);
      this.editLists(before, (rows, at) => rows.splice(at, 1));
    }
    if (after) {
      this.rows.set(id, after);
      this.editLists(after, (rows, at) => rows.splice(at, 0, after));
    }
  }

  private editLists(row: Row, edit: (rows: Row[], at: number) => void): void {
    for (const list of [this.lists.get(EVERY_MARKET), this.lists.get(row.marketId)]) {
      if (!list) continue;
      edit(list.rows, placeOf(list.rows, row));
      list.ids = undefined;
    }
  }
}
