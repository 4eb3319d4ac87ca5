import type { PhotoRef } from '@domain';

import { logError } from '@/lib/logging';
import { photosOf } from '@/stores/records/outbox/item';

import type { Context } from './context';
import type { Photos } from './types';

export interface PhotoKeeper extends Photos {
  /** Deletes the files of these photos that no draft or item names. */
  releaseAll(photos: PhotoRef[]): void;
  /** Deletes what an earlier run left unnamed. */
  sweep(): Promise<void>;
}

export function createPhotoKeeper({ files, outbox, drafts, now, newId }: Context): PhotoKeeper {
  const keptThisRun = new Set<string>();

  function removeUnnamed(names: string[]): void {
    if (names.length === 0) return;
    const held = [...drafts.all().flatMap(({ draft }) => draft.photos), ...outbox.items().flatMap(photosOf)];
    const named = new Set(held.map((photo) => photo.fileName));
    const unreadable = [...outbox.unreadable().values()];
    for (const name of names)
      if (!named.has(name) && !unreadable.some((text) => text.includes(name)))
        files.remove(name).catch((error) => logError('Deleting a photo', error));
  }

  const releaseAll = (photos: PhotoRef[]): void => removeUnnamed(photos.flatMap((photo) => photo.fileName ?? []));

  return {
    async keep(sourceUri, type) {
      const id = newId();
      const fileName = `${id}.${type}`;
      keptThisRun.add(fileName);
      try {
        await files.put(fileName, sourceUri);
      } catch (error) {
        removeUnnamed([fileName]);
        throw error;
      }
      return { id, takenAt: now(), fileName, objectKey: null };
    },
    release: (photo) => releaseAll([photo]),
    releaseAll,
    sweep: () =>
      files.names().then(
        (names) => removeUnnamed(names.filter((name) => !keptThisRun.has(name))),
        (error) => logError('Listing the photos', error),
      ),
  };
}
