import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './types';

export function openPhotoFiles(): PhotoFiles {
  // Not the cache folder, which the system empties when it likes.
  const folder = new Directory(Paths.document, 'photos');
  const existing = (name: string): File | null => {
    const file = new File(folder, name);
    return file.exists ? file : null;
  };

  return {
    async put(name, sourceUri) {
      folder.create({ idempotent: true });
      const file = new File(folder, name);
      if (sourceUri.startsWith('data:')) {
        file.create();
        file.write(sourceUri.slice(sourceUri.indexOf(',') + 1), { encoding: 'base64' });
      } else {
        // Moved, so that no copy of a consent form stays in the cache folder.
        await new File(sourceUri).move(file);
      }
    },
    uri: async (name) => existing(name)?.uri ?? null,
    async upload(name) {
      const file = existing(name);
      return file && { uri: file.uri, name, type: name.endsWith('.png') ? 'image/png' : 'image/jpeg', size: file.size };
    },
    remove: async (name) => existing(name)?.delete(),
    names: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
  };
}
