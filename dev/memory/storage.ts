import {
  StorageFullError,
  type FileStorage,
  type Keystore,
  type KeyValueStorage,
} from '../../src/device/storage';

interface MemoryKeyValueStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** While true, writes reject with `StorageFullError`. */
  isFull: boolean;
}

export function createMemoryKeyValueStorage(): MemoryKeyValueStorage {
  const storage: MemoryKeyValueStorage = {
    items: new Map(),
    isFull: false,
    getItem: async (key) => storage.items.get(key) ?? null,
    async setItem(key, value) {
      if (storage.isFull) throw new StorageFullError(`No space for key ${key}`);
      storage.items.set(key, value);
    },
    async removeItem(key) {
      storage.items.delete(key);
    },
  };
  return storage;
}

export interface MemoryFileStorage extends FileStorage {
  files: Map<string, Uint8Array>;
  /** The files that `importFile` can move, by URI. */
  temporaryFiles: Map<string, Uint8Array>;
  /** While true, writes reject with `StorageFullError`. */
  isFull: boolean;
}

export function createMemoryFileStorage(): MemoryFileStorage {
  const storage: MemoryFileStorage = {
    files: new Map(),
    temporaryFiles: new Map(),
    isFull: false,
    getUri: (fileName) => `memory:///pages/${fileName}`,
    hasFile: async (fileName) => storage.files.has(fileName),
    listFileNames: async () => [...storage.files.keys()],
    async importFile(temporaryUri, fileName) {
      const bytes = storage.temporaryFiles.get(temporaryUri);
      if (bytes === undefined) throw new Error(`No temporary file at ${temporaryUri}`);
      await storage.writeFile(fileName, bytes);
      storage.temporaryFiles.delete(temporaryUri);
    },
    async writeFile(fileName, bytes) {
      if (storage.isFull) throw new StorageFullError(`No space for file ${fileName}`);
      storage.files.set(fileName, bytes);
    },
    async deleteFile(fileName) {
      storage.files.delete(fileName);
    },
  };
  return storage;
}

interface MemoryKeystore extends Keystore {
  secret: string | null;
  /** While true, every method rejects. */
  isLocked: boolean;
}

export function createMemoryKeystore(): MemoryKeystore {
  function assertUnlocked(): void {
    if (keystore.isLocked) throw new Error('The keystore is locked');
  }

  const keystore: MemoryKeystore = {
    secret: null,
    isLocked: false,
    async readSecret() {
      assertUnlocked();
      return keystore.secret;
    },
    async writeSecret(secret) {
      assertUnlocked();
      keystore.secret = secret;
    },
    async deleteSecret() {
      assertUnlocked();
      keystore.secret = null;
    },
  };
  return keystore;
}
