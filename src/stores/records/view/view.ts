import { compareText, countShop, type MarketTotals, matchesSensor, progressByRegion, readQuery } from '@domain';

import type { Cache } from '../cache/cache';
import type { Outbox } from '../outbox/outbox';
import { inSlices, type Steps } from '../slices';
import type { RecordsView, SensorView, ShopView } from '../types';
import { Overlay } from './overlay';
import { ShopIndex } from './shop-index';

interface Views {
  /** A new view. The work of catching up with a change is left until something is asked of it. */
  next(changedShopIds: readonly string[]): RecordsView;
}

export function createViews(cache: Cache, outbox: Outbox, breathe: () => Promise<void>): Views {
  const changed = new Set<string>();
  let laid: Overlay | undefined;
  let shopIndex: ShopIndex | undefined;
  let indexed: Overlay | undefined;

  const overlay = (): Overlay => (laid ??= new Overlay(cache.tables(), outbox.items()));

  function index(): ShopIndex {
    if (shopIndex?.cached !== cache.tables()) shopIndex = new ShopIndex(cache.tables(), overlay());
    else if (indexed !== overlay()) shopIndex.advance(overlay(), changed);
    indexed = overlay();
    changed.clear();
    return shopIndex;
  }

  function* indexEveryShop(): Steps {
    for (const { id } of cache.tables().allShops()) {
      index().row(id);
      yield 1;
    }
    index().search({ query: '' }, null);
  }

  function totals(): MarketTotals {
    if (outbox.items().length === 0) return cache.head().totals;
    const sums = { ...cache.tables().totals };
    for (const id of overlay().shopIds) {
      cache.tables().count(sums, id, -1);
      if (overlay().isCounted(id)) countShop(sums, overlay().shop(id)!, 1);
    }
    return sums;
  }

  const shop = (id: string): ShopView | undefined => overlay().shop(outbox.resolveShopId(id));

  const sensorsOf = (shopId: string): SensorView[] =>
    overlay()
      .sensorsOf(outbox.resolveShopId(shopId))
      .reverse()
      .sort((one, other) => compareText(other.installedAt, one.installedAt));

  const lookups: Omit<RecordsView, 'downloaded' | 'regions' | 'markets' | 'specs' | 'notice'> = {
    market: (id) => cache.head().markets.find((market) => market.id === id),
    shop,
    sensor: (id) => overlay().sensor(id),
    sensorsOf,
    findDuplicate(identity, ownId) {
      for (const field of ['serial', 'mac'] as const) {
        const other = identity[field] ? overlay().activeSensorWith(field, identity[field], ownId) : undefined;
        if (other) return { field, sensorId: other.id, shopId: other.shopId, shopName: shop(other.shopId)?.name ?? '' };
      }
      return null;
    },
    findShopNamed(marketId, name, exceptId) {
      const ids = index()
        .named(marketId, name)
        .filter((id) => id !== exceptId && outbox.resolveShopId(id) === id);
      const id = ids.find((candidate) => cache.tables().shop(candidate)) ?? ids[0];
      return id === undefined ? undefined : shop(id);
    },
    search(filter) {
      const inRegion = cache.head().markets.filter((market) => market.regionId === filter.regionId);
      return index().search(filter, filter.regionId && !filter.marketId ? new Set(inRegion.map(({ id }) => id)) : null);
    },
    hit(shopId, text) {
      const found = shop(shopId);
      const query = readQuery(text);
      const sensors = sensorsOf(shopId);
      return found && { shop: found, sensor: sensors.find((sensor) => matchesSensor(query, sensor)) ?? sensors[0] };
    },
    progress: () => progressByRegion(cache.head().regions, cache.head().markets, totals()),
    isProgressReady: () => outbox.items().length === 0 || cache.isLoaded(),
    prepare: () => cache.load().then(() => inSlices(indexEveryShop(), breathe)),
  };

  return {
    next(changedShopIds) {
      laid = undefined;
      if (shopIndex) for (const id of changedShopIds) changed.add(id);
      const { refreshedAt, regions, markets, specs, notice } = cache.head();
      return { ...lookups, downloaded: refreshedAt !== null, regions, markets, specs, notice };
    },
  };
}
