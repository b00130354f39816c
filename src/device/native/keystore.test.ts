import { describe, expect, it, vi } from 'vitest';
import { createAsyncStorage, database, storedItems } from '../../../test/native/fakeAsyncStorage';
import { StorageFullError } from '../storage';
import { keystore } from './keystore';

vi.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage }));
vi.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username, password) => (credentials = { username, password }),
    resetGenericPassword: async () => (credentials = false),
  };
});

describe('keystore', () => {
  it('reads the secret that this installation wrote', async () => {
    await keystore.writeSecret('tokens');

    expect(await keystore.readSecret()).toBe('tokens');
  });

  it('ignores a keychain entry left by an earlier installation', async () => {
    await keystore.writeSecret('tokens');
    storedItems.clear();

    expect(await keystore.readSecret()).toBeNull();
  });

  it('reads null after deletion', async () => {
    await keystore.writeSecret('tokens');
    await keystore.deleteSecret();

    expect(await keystore.readSecret()).toBeNull();
  });

  it('rejects with StorageFullError when SQLite cannot store the installation marker', async () => {
    database.setItem.mockRejectedValueOnce(new Error('database or disk is full (code 13)'));

    await expect(keystore.writeSecret('tokens')).rejects.toThrow(StorageFullError);
  });
});
