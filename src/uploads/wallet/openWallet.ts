import type { RecordsApi } from '../../api/backend';
import type { FileStorage, KeyValueStorage } from '../../device/storage';
import type { AppLifecycle, Clock, Network } from '../../device/system';
import type { DocumentContent, Wallet } from '../walletTypes';
import {
  discardFailedSave,
  enqueueCreate,
  enqueueDeletion,
  enqueueEdit,
  resubmitFailedSave,
  type SaveInput,
} from './localChanges';
import { openPageStore } from './pageStore';
import { createSnapshotPublisher } from './snapshotPublisher';
import { createSyncEngine } from './syncEngine';
import type { WalletState } from './walletState';
import { createWalletStorage } from './walletStorage';
import { openWalletStore } from './walletStore';

export interface WalletOptions {
  accountId: string;
  records: RecordsApi;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  network: Network;
  lifecycle: AppLifecycle;
  clock: Clock;
  /** The files of the open draft, which are never deleted. Load the draft before the wallet. */
  getRetainedFileNames: () => string[];
}

export interface OpenWallet extends Wallet {
  /**
   * Starts no request after the call, and writes nothing after it resolves. Call it before another
   * account signs in, because `records` always acts as the signed-in account.
   */
  close(): Promise<void>;
}

/** Resolves from local storage, and synchronizes in the background. */
export async function openWallet(options: WalletOptions): Promise<OpenWallet> {
  const { accountId, keyValueStorage, clock } = options;
  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  const store = await openWalletStore(createWalletStorage(keyValueStorage, accountId));
  const pageStore = await openPageStore({ ...options, store });
  const syncEngine = createSyncEngine({ ...options, store, pageStore, closeSignal });
  const publisher = createSnapshotPublisher({ store, pageStore, syncEngine }, closeSignal);

  async function saveDocument(
    documentId: string,
    content: DocumentContent,
    enqueueSave: (state: WalletState, input: SaveInput) => WalletState,
  ): Promise<void> {
    const input = { documentId, content, queuedAt: clock.now().toISOString() };
    await store.commitLocalChange(async (state) => {
      // Inside the transition, so that a later write or `close` cannot precede this save.
      await Promise.all(content.pages.map((page) => pageStore.checkFile(page.fileName)));
      return enqueueSave(state, input);
    });
  }

  void syncEngine.syncNow();

  return {
    ...publisher,
    addDocument: (documentId, content) =>
      saveDocument(documentId, content, (state, input) => enqueueCreate(state, input, null)),
    renewDocument: (documentId, content, replacesId) =>
      saveDocument(documentId, content, (state, input) => enqueueCreate(state, input, replacesId)),
    editDocument: (documentId, content, baseRevision) =>
      saveDocument(documentId, content, (state, input) => enqueueEdit(state, input, baseRevision)),
    deleteDocument: (documentId, scope) =>
      store.commitLocalChange((state) => enqueueDeletion(state, documentId, scope)),
    resubmitDocument: (documentId) =>
      store.commitLocalChange((state) => resubmitFailedSave(state, documentId)),
    discardChanges: (documentId) =>
      store.commitLocalChange((state) => discardFailedSave(state, documentId)),
    syncNow: syncEngine.syncNow,
    async close() {
      closeController.abort();
      await store.close();
      await pageStore.close();
    },
  };
}
