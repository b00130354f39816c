import { StorageFullError, type Keystore, type KeyValueStorage } from '../../../src/device/storage';
import { getSimulatorState } from '../simulator';

const KEYSTORE_KEY = 'keystore';

export function assertFreeSpace(): void {
  if (getSimulatorState().isStorageFull)
    throw new StorageFullError('The simulated storage is full');
}

export const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  async setItem(key, value) {
    assertFreeSpace();
    localStorage.setItem(key, value);
  },
  removeItem: async (key) => localStorage.removeItem(key),
};

export const keystore: Keystore = {
  readSecret: async () => localStorage.getItem(KEYSTORE_KEY),
  writeSecret: async (secret) => localStorage.setItem(KEYSTORE_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(KEYSTORE_KEY),
};
