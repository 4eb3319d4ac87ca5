import type { ConsentEntry } from '@/stores/records/types';

import { type Context, writing } from '../context';
import type { Work } from '../types';
import { enqueue, replaceableItems } from './queueing';
import { deleteSensor, factsOfShop, lockOn, saveSensor } from './sensors';

function addShop(context: Context, marketId: string, name: string, unitNo: string): ReturnType<Work['addShop']> {
  const existing = context.records.getState().view.findShopNamed(marketId, name);
  if (existing) return { ok: false, reason: 'name_conflict', existing };

  const shop = { id: context.newId(), marketId, name, unitNo: unitNo || null };
  const outcome = writing(context, () =>
    enqueue(context, { recordId: shop.id, change: { kind: 'new_shop', shop }, shop }),
  );
  return outcome.ok ? { ok: true, shopId: shop.id } : outcome;
}

function renameShop(context: Context, shopId: string, name: string): ReturnType<Work['renameShop']> {
  const shop = { ...factsOfShop(context, shopId), name };
  const existing = context.records.getState().view.findShopNamed(shop.marketId, name, shop.id);
  if (existing) return { ok: false, reason: 'name_conflict', existing };

  const replaced = replaceableItems(context, shop.id);
  const isNew = replaced.some((item) => item.change.kind === 'new_shop');
  return writing(context, () =>
    enqueue(
      context,
      { recordId: shop.id, shop, change: isNew ? { kind: 'new_shop', shop } : { kind: 'rename', name } },
      replaced,
    ),
  );
}

const evidenceId = ({ signature, paperPhoto }: ConsentEntry): string | undefined => (signature ?? paperPhoto)?.id;

function saveConsent(context: Context, entry: ConsentEntry): ReturnType<Work['saveConsent']> {
  const shop = factsOfShop(context, entry.shopId);
  const replaced = replaceableItems(context, entry.id);
  const earlier = replaced[0]?.change;
  const isOnServer =
    !earlier &&
    (context.outbox.onRecord(entry.id).length > 0 || context.cache.tables().shop(shop.id)?.consent?.id === entry.id);
  const signature = entry.method === 'signature' ? entry.signature : null;
  const consent: ConsentEntry = {
    ...entry,
    shopId: shop.id,
    // The other method's evidence is neither kept nor sent.
    signature,
    signaturePoints: signature && entry.signaturePoints,
    paperPhoto: entry.method === 'paper' ? entry.paperPhoto : null,
    // A consent that the server may have is never edited: a new one replaces it.
    ...(isOnServer && { id: context.newId(), replacesId: entry.id }),
    ...(earlier?.kind === 'consent' && entry.replacesId === entry.id && { replacesId: earlier.consent.replacesId }),
  };
  // Mending a refused consent does not change when it was signed.
  const sameEvidence = earlier?.kind === 'consent' && evidenceId(earlier.consent) === evidenceId(consent);
  const recordedAt = sameEvidence ? replaced[0]?.recordedAt : undefined;
  return writing(context, () =>
    enqueue(context, { recordId: consent.id, change: { kind: 'consent', consent }, shop, recordedAt }, replaced),
  );
}

export const createWork = (context: Context): Work => ({
  saveSensor: (entry, basis) => saveSensor(context, entry, basis),
  deleteSensor: (id) => deleteSensor(context, id),
  addShop: (marketId, name, unitNo) => addShop(context, marketId, name, unitNo),
  renameShop: (shopId, name) => renameShop(context, shopId, name),
  saveConsent: (entry) => saveConsent(context, entry),
  lockOn: (sensor) => lockOn(context, sensor),
});
