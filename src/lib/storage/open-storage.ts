import { getRandomBytes, randomUUID } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { StorageUnavailable, WriteFailed } from './errors';
import { openShelf } from './mmkv-shelf';
import type { Shelf, Storage } from './types';

interface Install {
  id: string;
  key: string;
}

const INSTALL = 'install';
const TOKEN = 'token';
const KEYCHAIN = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** MMKV takes at most 32 bytes of text, which is 24 random bytes in base64. */
const newKey = (): string => btoa(String.fromCharCode(...getRandomBytes(24)));

async function readSecrets(): Promise<{ install: Install; token: string | null }> {
  // A read that fails throws; null means that there is no key.
  const stored = await getItemAsync(INSTALL, KEYCHAIN);
  if (stored !== null) return { install: JSON.parse(stored), token: await getItemAsync(TOKEN, KEYCHAIN) };

  const install = { id: randomUUID(), key: newKey() };
  await setItemAsync(INSTALL, JSON.stringify(install), KEYCHAIN);
  return { install, token: null };
}

async function writeToken(token: string | null): Promise<void> {
  try {
    await (token === null ? deleteItemAsync(TOKEN, KEYCHAIN) : setItemAsync(TOKEN, token, KEYCHAIN));
  } catch (error) {
    throw new WriteFailed(error);
  }
}

export async function openStorage(): Promise<Storage> {
  const { install, token } = await readSecrets().catch((cause) => {
    throw new StorageUnavailable('key_unreadable', { cause });
  });
  // The id goes with the key, so that no file is ever opened, and so ruined, with another key than its own.
  const open = (name: string): Shelf =>
    openShelf({ id: `${name}-${install.id}`, encryptionKey: install.key, encryptionType: 'AES-256' });

  return {
    outbox: open('outbox'),
    drafts: open('drafts'),
    settings: open('settings'),
    cache: { ...open('cache'), flush: async () => {} },
    token: { initial: token, write: writeToken },
  };
}
