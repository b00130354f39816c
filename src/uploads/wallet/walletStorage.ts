import type { KeyValueStorage } from '../../device/storage';
import { createStoredList } from './storedList';
import type { CachedDocument, Operation, WalletState } from './walletState';

/** Increment when `CachedDocument` changes. A cache in another format is fetched again. */
const CACHE_FORMAT_VERSION = 1;

/** Increment only together with a migration: the queue is the only copy of unsent saves. */
const QUEUE_FORMAT_VERSION = 1;

type CacheState = Pick<WalletState, 'cache' | 'hasServerList'>;

export interface WalletStorage {
  readState(): Promise<WalletState>;
  writeCache(state: CacheState): Promise<void>;
  writeQueue(queue: Operation[]): Promise<void>;
  removeCache(): Promise<void>;
  removeQueue(): Promise<void>;
}

export function createWalletStorage(storage: KeyValueStorage, accountId: string): WalletStorage {
  const keyPrefix = `wallet/${accountId}`;
  const serverListFlagKey = `${keyPrefix}/hasServerList`;
  const storedCache = createStoredList<CachedDocument>(
    storage,
    `${keyPrefix}/cache`,
    CACHE_FORMAT_VERSION,
  );
  const storedQueue = createStoredList<Operation>(
    storage,
    `${keyPrefix}/queue`,
    QUEUE_FORMAT_VERSION,
  );

  async function readCache(): Promise<CacheState> {
    try {
      const [cache, flag] = await Promise.all([
        storedCache.readItems(),
        storage.getItem(serverListFlagKey),
      ]);
      return { cache, hasServerList: flag === 'true' };
    } catch {
      return { cache: [], hasServerList: false };
    }
  }

  return {
    async readState() {
      const [cacheState, queue] = await Promise.all([readCache(), storedQueue.readItems()]);
      return { accountId, ...cacheState, queue };
    },
    async writeCache({ cache, hasServerList }) {
      await storedCache.writeItems(cache);
      await storage.setItem(serverListFlagKey, String(hasServerList));
    },
    writeQueue: storedQueue.writeItems,
    async removeCache() {
      await storage.removeItem(serverListFlagKey);
      await storedCache.removeItems();
    },
    removeQueue: storedQueue.removeItems,
  };
}
