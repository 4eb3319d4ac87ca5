import { getItemAsync } from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import { WriteFailed } from '../storage/errors';
import { openStorage } from '../storage/open-storage';

const mockKeychain = new Map();
const mockStore = { set: jest.fn(), remove: jest.fn(), contains: jest.fn() };

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-crypto', () => ({
  getRandomBytes: jest.requireActual('node:crypto').randomBytes,
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(() => mockStore) }));

async function openedWith() {
  createMMKV.mockClear();
  await openStorage();
  return createMMKV.mock.calls.map(([configuration]) => configuration);
}

beforeEach(() => mockKeychain.clear());

test('every store is encrypted with a key that is made once for each install', async () => {
  const first = await openedWith();
  expect(new Set(first.map(({ id }) => id)).size).toBe(4);
  for (const configuration of first)
    expect(configuration).toMatchObject({
      encryptionKey: expect.stringMatching(/^[\w+/]{32}$/),
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
  expect(await openedWith()).toEqual(first);

  mockKeychain.clear();
  const [fresh] = await openedWith();
  expect(fresh.encryptionKey).not.toBe(first[0].encryptionKey);
  expect(fresh.id).not.toBe(first[0].id);
});

test('a key that cannot be read is never replaced', async () => {
  const first = await openedWith();
  getItemAsync.mockRejectedValueOnce(new Error('The phone is locked'));
  await expect(openStorage()).rejects.toMatchObject({ reason: 'key_unreadable' });
  expect(await openedWith()).toEqual(first);
});

test('the token is kept in secure storage until it is erased', async () => {
  await (await openStorage()).token.write('secret');
  const { token } = await openStorage();
  expect(token.initial).toBe('secret');
  await token.write(null);
  expect((await openStorage()).token.initial).toBeNull();
});

test('a refused write or removal is reported', async () => {
  const { outbox } = await openStorage();
  mockStore.set.mockImplementationOnce(() => {
    throw new Error('Failed to set value');
  });
  expect(() => outbox.set('key', 'value')).toThrow(WriteFailed);
  mockStore.remove.mockReturnValue(false);
  mockStore.contains.mockReturnValueOnce(false).mockReturnValueOnce(true);
  expect(() => outbox.remove('absent')).not.toThrow();
  expect(() => outbox.remove('stuck')).toThrow(WriteFailed);
});
