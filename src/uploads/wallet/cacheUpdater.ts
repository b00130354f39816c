import type { RecordsApi } from '../../api/backend';
import { coalesceCalls } from '../../api/coalesceCalls';
import { applyConfirmedWrite, applyServerList, type ConfirmedWrite } from './serverResults';
import type { WalletStore } from './walletStore';

/** The only writer of the cache. It orders lists and writes, whose responses can overtake each other. */
export interface CacheUpdater {
  /** Resolves once a list that was requested after this call is in the cache. */
  refreshList(): Promise<void>;
  confirmWrite(write: ConfirmedWrite): Promise<void>;
}

export function createCacheUpdater(
  store: WalletStore,
  records: RecordsApi,
  closeSignal: AbortSignal,
): CacheUpdater {
  let writesSinceListRequest: ConfirmedWrite[] = [];

  return {
    refreshList: coalesceCalls(async () => {
      if (closeSignal.aborted) return;
      writesSinceListRequest = [];
      const list = await records.listDocuments();
      await store.commitServerResult((state) =>
        applyServerList(state, list, writesSinceListRequest),
      );
    }),
    async confirmWrite(write) {
      writesSinceListRequest.push(write);
      await store.commitServerResult((state) => applyConfirmedWrite(state, write));
    },
  };
}
