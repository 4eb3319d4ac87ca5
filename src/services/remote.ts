import type { PhotoRef } from '@domain';

import { bearer } from '@/api/client';
import { getConsent } from '@/api/consents';
import { mediaUrl } from '@/api/media';
import { photosOf } from '@/stores/records/outbox/item';

import type { Context } from './context';
import { unreachable } from './sync/deliver';
import type { Remote } from './types';

export function createRemote({ session, files, outbox, drafts, records, syncStatus }: Context): Remote {
  // A form that was opened before an upload finished holds a photo without its key, and may outlast the file.
  const uploadedKeys = new Map<string, string>();
  outbox.subscribe((gone) => {
    for (const { id, objectKey } of gone.flatMap(photosOf)) if (objectKey) uploadedKeys.set(id, objectKey);
  });

  function keyOf({ id, objectKey }: PhotoRef): string | null | undefined {
    const isThis = (photo: PhotoRef): boolean => photo.id === id;
    const recordId = drafts.all().find(({ draft }) => draft.photos.some(isThis))?.draft.recordId;
    const saved = recordId ? records.getState().view.sensor(recordId)?.photos.find(isThis) : undefined;
    return objectKey ?? uploadedKeys.get(id) ?? saved?.objectKey;
  }

  return {
    async photoSource(photo) {
      const uri = photo.fileName === null ? null : await files.uri(photo.fileName);
      if (uri) return { uri };
      const connection = session.connection();
      const objectKey = keyOf(photo);
      if (!objectKey || !connection || !syncStatus.getState().online) return null;
      return { uri: mediaUrl(session.store.getState().serverUrl, objectKey), headers: bearer(connection.token) };
    },

    async consent(id) {
      const connection = session.connection();
      if (!connection) return { ok: false, reason: 'forbidden' };
      const answer = await getConsent(connection.client, id);
      if (answer.ok) return { ok: true, consent: answer.value };
      const { error } = answer.refusal;
      if (error === 'forbidden' || error === 'not_found') return { ok: false, reason: error };
      return { ok: false, ...unreachable(answer.refusal) };
    },
  };
}
