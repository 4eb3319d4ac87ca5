import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from './types';

export function openPhotoFiles(): PhotoFiles {
  const database = createStore('photos', 'photos');
  const objectUrls = new Map<string, string>();
  const read = async (name: string): Promise<Blob | null> => (await get<Blob>(name, database)) ?? null;

  return {
    put: async (name, sourceUri) => set(name, await (await fetch(sourceUri)).blob(), database),
    async uri(name) {
      const blob = await read(name);
      if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
      return objectUrls.get(name) ?? null;
    },
    upload: read,
    async remove(name) {
      await del(name, database);
      URL.revokeObjectURL(objectUrls.get(name) ?? '');
      objectUrls.delete(name);
    },
    names: () => keys<string>(database),
  };
}
