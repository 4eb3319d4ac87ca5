import type { Photo, PhotoRef } from '@domain';

import type { Answer, Client, Refusal } from '@/api/client';
import { putConsent } from '@/api/consents';
import { deleteSensor, putSensor } from '@/api/sensors';
import { patchShop, postShop } from '@/api/shops';
import type { Item } from '@/stores/records/outbox/item-schema';
import type { Failure } from '@/stores/records/types';

import type { Unreachable } from '../types';

const uploaded = ({ id, objectKey, takenAt }: PhotoRef): Photo => ({ id, objectKey: objectKey ?? '', takenAt });

/** Sends an item whose photos are uploaded. */
export function deliver(client: Client, item: Item): Promise<Answer<unknown>> {
  const { id: key, recordId, change, recordedAt, baseRev } = item;
  switch (change.kind) {
    case 'new_shop':
      return postShop(client, key, change.shop);
    case 'rename':
      return patchShop(client, key, recordId, change.name);
    case 'deletion':
      return deleteSensor(client, key, recordId);
    case 'sensor': {
      const { id, photos, ...sensor } = change.sensor;
      return putSensor(client, key, id, { ...sensor, photos: photos.map(uploaded), installedAt: recordedAt, baseRev });
    }
    case 'consent': {
      const { id, signature, paperPhoto, ...consent } = change.consent;
      const evidence = { signatureKey: signature?.objectKey ?? null, paperPhoto: paperPhoto && uploaded(paperPhoto) };
      return putConsent(client, key, id, { ...consent, ...evidence, signedAt: recordedAt });
    }
  }
}

export const unreachable = ({ error }: Refusal): Unreachable => ({
  reason: error === 'network' ? 'network' : 'server',
});

/** What a refused write means for its item. `network` and `server` are worth another try; the rest are final. */
export function failureOf(refusal: Refusal, item: Item): Failure {
  switch (refusal.error) {
    case 'invalid': {
      const shopField = item.change.kind === 'rename' ? 'id' : 'shopId';
      const { fields } = refusal;
      return fields[shopField] === 'unknown' ? { reason: 'shop_deleted' } : { reason: 'invalid', fields };
    }
    case 'name_conflict':
      return { reason: refusal.error, existing: refusal.existing };
    case 'duplicate_serial':
    case 'duplicate_mac':
      return { reason: refusal.error, existing: refusal.existing };
    case 'stale':
      return { reason: refusal.error, current: refusal.current };
    case 'consent_conflict':
      return { reason: refusal.error, current: refusal.current };
    case 'deleted':
    case 'forbidden':
    case 'edit_window_closed':
    case 'consent_erased':
      return { reason: refusal.error };
    default:
      return unreachable(refusal);
  }
}
