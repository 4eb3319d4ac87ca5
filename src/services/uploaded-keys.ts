import type { PhotoRef } from '@domain';

import type { DraftStore } from '@/stores/drafts/store';
import { photosOf } from '@/stores/records/outbox/item';
import type { Outbox } from '@/stores/records/outbox/outbox';

/** The same photo, with its key if it was uploaded meanwhile. */
export type WithUploadedKey = (photo: PhotoRef) => PhotoRef;

/**
 * A form that was opened before an upload finished holds a photo without its key, and may outlast the file and even the
 * record. The key is remembered while the app runs, and across a restart by the form's draft.
 */
export function rememberUploadedKeys(outbox: Outbox, drafts: DraftStore): WithUploadedKey {
  const keys = new Map<string, string>();
  const remember = (photos: PhotoRef[]): void => {
    for (const { id, objectKey } of photos) if (objectKey) keys.set(id, objectKey);
  };
  remember(drafts.all().flatMap(({ draft }) => draft.photos));
  outbox.subscribe((gone) => remember(gone.flatMap(photosOf)));
  return (photo) => ({ ...photo, objectKey: photo.objectKey ?? keys.get(photo.id) ?? null });
}
