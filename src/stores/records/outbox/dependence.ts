import { nameKey, type SensorIdentity } from '@domain';

import type { Tables } from '../cache/tables';
import { isUnsent } from './item';
import type { Item, ShopFacts } from './item-schema';

// A claim is something that only one record may hold at a time.
const sensorClaims = (sensor?: SensorIdentity): string[] =>
  sensor ? [`serial ${sensor.serial}`, `mac ${sensor.mac}`] : [];
const shopClaims = (shop?: ShopFacts): string[] => (shop ? [`name ${shop.marketId} ${nameKey(shop.name)}`] : []);

function claimsOf({ change, shop }: Item): string[] {
  if (change.kind === 'sensor') return sensorClaims(change.sensor);
  return change.kind === 'new_shop' || change.kind === 'rename' ? shopClaims(shop) : [];
}

/** For each unsent item, the unsent items that must reach the server before it. There are no circles. */
export function findBlockers(items: readonly Item[], cached: Tables): Map<Item, Item[]> {
  const blockers = new Map<Item, Item[]>();
  const latest = new Map<string, Item>();
  const freedBy = new Map<string, Item[]>();

  for (const item of items) {
    const before = latest.get(item.recordId);
    latest.set(item.recordId, item);
    if (!isUnsent(item)) continue;
    blockers.set(item, before && isUnsent(before) ? [before] : []);

    const kept = claimsOf(item);
    const held = before
      ? claimsOf(before)
      : [...sensorClaims(cached.sensor(item.recordId)), ...shopClaims(cached.shop(item.recordId))];
    for (const claim of held) if (!kept.includes(claim)) freedBy.set(claim, [...(freedBy.get(claim) ?? []), item]);
  }

  const unsent = [...blockers.keys()];
  const creations = new Map(unsent.filter(({ change }) => change.kind === 'new_shop').map((it) => [it.recordId, it]));

  function waitsFor(item: Item, target: Item, seen = new Set<Item>()): boolean {
    if (item === target) return true;
    if (seen.has(item)) return false;
    seen.add(item);
    return blockers.get(item)!.some((blocker) => waitsFor(blocker, target, seen));
  }

  function wait(item: Item, blocker?: Item): void {
    if (blocker && isUnsent(blocker) && !waitsFor(blocker, item)) blockers.get(item)!.push(blocker);
  }

  const freeing = (item: Item): Item[] => claimsOf(item).flatMap((claim) => freedBy.get(claim) ?? []);

  for (const item of unsent) {
    const { change } = item;
    if (item.table !== 'shops' && change.kind !== 'deletion') wait(item, creations.get(item.shop.id));
    if (change.kind === 'consent') wait(item, latest.get(change.consent.replacesId ?? ''));
    for (const other of freeing(item)) if (other.seq < item.seq) wait(item, other);
  }
  // An item edited in place can need a later one. These waits come last, so they are the ones that a circle drops.
  for (const item of unsent) for (const other of freeing(item)) if (other.seq > item.seq) wait(item, other);
  return blockers;
}
