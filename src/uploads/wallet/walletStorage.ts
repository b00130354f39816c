import type { KeyValueStorage } from '../../device/storage';
import { createStoredList } from './storedList';
import type { CachedDocument, LocalEditRange, Operation, WalletState } from './walletState';

/** Increment when `CachedDocument` changes. A cache in another format is fetched again. */
const CACHE_FORMAT_VERSION = 1;

/** Increment only together with a migration: the queue is the only copy of unsent saves. */
const QUEUE_FORMAT_VERSION = 1;

type CacheState = Pick<WalletState, 'cache' | 'hasServerList'>;

/** Survives sign-out. A draft does too, and its base revision depends on `editRanges`. */
type QueueState = Pick<WalletState, 'queue' | 'editRanges'>;

export interface WalletStorage {
  readState(): Promise<WalletState>;
  writeCache(state: CacheState): Promise<void>;
  writeQueue(state: QueueState): Promise<void>;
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
  const storedEditRanges = createStoredList<LocalEditRange>(
    storage,
    `${keyPrefix}/editRanges`,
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
      const [cacheState, queue, editRanges] = await Promise.all([
        readCache(),
        storedQueue.readItems(),
        storedEditRanges.readItems(),
      ]);
      return { accountId, ...cacheState, queue, editRanges };
    },
    async writeCache({ cache, hasServerList }) {
      await storedCache.writeItems(cache);
      await storage.setItem(serverListFlagKey, String(hasServerList));
    },
    async writeQueue({ queue, editRanges }) {
      await storedEditRanges.writeItems(editRanges);
      await storedQueue.writeItems(queue);
    },
    async removeCache() {
      await storage.removeItem(serverListFlagKey);
      await storedCache.removeItems();
    },
    async removeQueue() {
      await storedQueue.removeItems();
      await storedEditRanges.removeItems();
    },
  };
}
