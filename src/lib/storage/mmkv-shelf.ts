import { type Configuration, createMMKV } from 'react-native-mmkv';

import { WriteFailed } from './errors';
import type { Shelf } from './types';

export function openShelf(configuration: Configuration): Shelf {
  // By default a bad checksum empties the whole store.
  const mmkv = createMMKV({ ...configuration, recoveryStrategy: 'recover-on-error' });
  return {
    get: (key) => mmkv.getString(key),
    set(key, value) {
      try {
        mmkv.set(key, value);
      } catch (error) {
        throw new WriteFailed(error);
      }
    },
    remove(key) {
      // A removal is a write too, but MMKV reports its failure as it does an absent key.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new WriteFailed(null);
    },
    keys: () => mmkv.getAllKeys(),
  };
}
