import type { RecordsApi } from '../../api/backend';
import { StorageFullError } from '../../device/storage';
import { createEmitter, type Unsubscribe } from '../../device/subscription';
import type { AppLifecycle, Network } from '../../device/system';
import { createCacheUpdater } from './cacheUpdater';
import { createPageDownloader } from './pageDownloader';
import type { PageStore } from './pageStore';
import { createQueueSender, type QueueSender } from './queueSender';
import { createRetryTimer } from './retryTimer';
import type { WalletState } from './walletState';
import type { WalletStore } from './walletStore';

interface SyncEngineOptions {
  store: WalletStore;
  pageStore: PageStore;
  records: RecordsApi;
  network: Network;
  lifecycle: AppLifecycle;
  closeSignal: AbortSignal;
}

/** Decides when the queue is sent, the list is fetched and pages are downloaded. */
export interface SyncEngine extends Pick<QueueSender, 'getProgress' | 'onProgress'> {
  /** Never rejects, and does not wait for downloads. */
  syncNow(): Promise<void>;
  hasListRequestFailed(): boolean;
  /** Fires when an attempt starts or ends, and when a list request ends. */
  onStatusChange(listener: () => void): Unsubscribe;
}

function getCachedFileIds({ cache }: WalletState): Set<string> {
  return new Set(cache.flatMap(({ pages }) => pages.map((page) => page.fileId)));
}

export function createSyncEngine({
  store,
  pageStore,
  records,
  network,
  lifecycle,
  closeSignal,
}: SyncEngineOptions): SyncEngine {
  const statusEmitter = createEmitter();
  const { scheduleRetry, resetBackoff } = createRetryTimer(retryFailedWork, closeSignal);
  const cacheUpdater = createCacheUpdater(store, records, closeSignal);
  const pageDownloader = createPageDownloader({ store, pageStore, records, closeSignal });
  const queueSender = createQueueSender({
    store,
    records,
    cacheUpdater,
    pageDownloader,
    network,
    closeSignal,
    scheduleRetry,
  });
  let hasListRequestFailed = false;
  let cachedFileIds = getCachedFileIds(store.getState());

  async function downloadPages(): Promise<void> {
    try {
      await pageStore.scanDirectory();
      await pageDownloader.downloadMissingPages();
    } catch (error) {
      // A timed retry on a full device would spend mobile data on a file that cannot be stored.
      if (!(error instanceof StorageFullError)) scheduleRetry();
    }
  }

  async function refreshDocuments(): Promise<void> {
    try {
      await cacheUpdater.refreshList();
      hasListRequestFailed = false;
    } catch {
      hasListRequestFailed = true;
      scheduleRetry();
    }
    statusEmitter.emit();
    void downloadPages();
  }

  function retryFailedWork(): void {
    void queueSender.sendQueue();
    if (hasListRequestFailed) void refreshDocuments();
    else void downloadPages();
  }

  async function syncNow(): Promise<void> {
    resetBackoff();
    await Promise.all([refreshDocuments(), queueSender.sendQueue()]);
  }

  /** A conflict or a repeated request can also add another phone's pages to the cache. */
  function downloadNewPages(): void {
    const previousFileIds = cachedFileIds;
    cachedFileIds = getCachedFileIds(store.getState());
    if ([...cachedFileIds].some((fileId) => !previousFileIds.has(fileId))) void downloadPages();
  }

  const subscriptions = [
    store.subscribe(downloadNewPages),
    queueSender.onAttemptChange(statusEmitter.emit),
    network.onChange(() => {
      if (network.isConnected()) void syncNow();
    }),
    lifecycle.onChange(() => {
      if (lifecycle.isForeground()) void syncNow();
    }),
  ];
  closeSignal.addEventListener('abort', () =>
    subscriptions.forEach((unsubscribe) => unsubscribe()),
  );

  return {
    syncNow,
    hasListRequestFailed: () => hasListRequestFailed,
    onStatusChange: statusEmitter.subscribe,
    getProgress: queueSender.getProgress,
    onProgress: queueSender.onProgress,
  };
}
