import type { PhotoRef } from '@domain';

import type { Change } from '../types';
import type { Item, ShopFacts } from './item-schema';

export const QUEUED = { state: 'queued', attempts: 0, lastError: null } as const;

export const STORED_AS: Record<Change['kind'], Pick<Item, 'table' | 'op'>> = {
  new_shop: { table: 'shops', op: 'upsert' },
  rename: { table: 'shops', op: 'upsert' },
  sensor: { table: 'sensors', op: 'upsert' },
  deletion: { table: 'sensors', op: 'delete' },
  consent: { table: 'consents', op: 'upsert' },
};

export const isUnsent = (item: Item): boolean => item.state !== 'done';

export const ranOutOfRetries = ({ state, lastError }: Item): boolean =>
  state === 'failed' && (lastError?.reason === 'network' || lastError?.reason === 'server');

export const isRefused = (item: Item): boolean => item.state === 'failed' && !ranOutOfRetries(item);

export const producedRev = (item: Item): number => (item.baseRev ?? 0) + 1;

export const shopFacts = ({ id, marketId, name, unitNo }: ShopFacts): ShopFacts => ({ id, marketId, name, unitNo });

export function photosOf({ change }: Item): PhotoRef[] {
  if (change.kind === 'sensor') return change.sensor.photos;
  if (change.kind !== 'consent') return [];
  return [change.consent.signature, change.consent.paperPhoto].filter((photo) => photo !== null);
}

export function withPhotos(item: Item, edit: (photo: PhotoRef) => PhotoRef): Item {
  const { change } = item;
  if (change.kind === 'sensor')
    return { ...item, change: { ...change, sensor: { ...change.sensor, photos: change.sensor.photos.map(edit) } } };
  if (change.kind !== 'consent') return item;
  const { signature, paperPhoto } = change.consent;
  const evidence = { signature: signature && edit(signature), paperPhoto: paperPhoto && edit(paperPhoto) };
  return { ...item, change: { ...change, consent: { ...change.consent, ...evidence } } };
}

/** The same sensor or consent, in another shop. */
export function inShop(item: Item, shop: ShopFacts): Item {
  const { change } = item;
  if (change.kind === 'sensor')
    return { ...item, shop, change: { ...change, sensor: { ...change.sensor, shopId: shop.id } } };
  if (change.kind === 'consent')
    return { ...item, shop, change: { ...change, consent: { ...change.consent, shopId: shop.id } } };
  return { ...item, shop };
}

/** The same consent, replacing another. */
export const replacing = (item: Item, replacesId: string | null): Item =>
  item.change.kind === 'consent'
    ? { ...item, change: { kind: 'consent', consent: { ...item.change.consent, replacesId } } }
    : item;
