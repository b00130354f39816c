import { Mutex } from 'async-mutex';
import type { FileStorage } from '../../device/storage';
import { createEmitter, type Unsubscribe } from '../../device/subscription';
import { isAccountFile } from '../pageFiles';
import { projectDocuments } from './projectDocuments';
import { isSave, type WalletState } from './walletState';
import type { WalletStore } from './walletStore';

interface PageStoreOptions {
  store: WalletStore;
  fileStorage: FileStorage;
  getRetainedFileNames: () => string[];
}

/** Tracks which of the account's files exist, and deletes those that the wallet stops referencing. */
export interface PageStore {
  isStored(fileName: string): boolean;
  isReferenced(fileName: string): boolean;
  /** Updates `isStored` for one file from the file system, and returns the result. */
  checkFile(fileName: string): Promise<boolean>;
  /** Updates `isStored` for every file. */
  scanDirectory(): Promise<void>;
  /** Does nothing if the file is no longer referenced. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Fires when `isStored` changes for any file. */
  subscribe(listener: () => void): Unsubscribe;
  /** Completes the writes and deletions already requested, and ignores later ones. */
  close(): Promise<void>;
}

/** Includes the pages that a queued edit removes, because the edit can still be discarded. */
function getReferencedFileNames(state: WalletState): Set<string> {
  const visibleIds = new Set(projectDocuments(state).map(({ id }) => id));
  const documents = state.cache.filter(({ record }) => visibleIds.has(record.id));
  const pages = [...documents, ...state.queue.filter(isSave)].flatMap((owner) => owner.pages);
  return new Set(pages.map((page) => page.fileName));
}

export async function listAccountFiles(
  fileStorage: FileStorage,
  accountId: string,
): Promise<string[]> {
  const fileNames = await fileStorage.listFileNames();
  return fileNames.filter((fileName) => isAccountFile(accountId, fileName));
}

export async function openPageStore({
  store,
  fileStorage,
  getRetainedFileNames,
}: PageStoreOptions): Promise<PageStore> {
  const { accountId } = store.getState();
  const mutex = new Mutex();
  const changeEmitter = createEmitter();
  const storedNames = new Set(await listAccountFiles(fileStorage, accountId));
  // A file that appears later may be a new page that is not in a draft yet, so it becomes
  // deletable only after the wallet has referenced it.
  const deletableNames = new Set(storedNames);
  let referencedNames = new Set<string>();
  let isClosed = false;

  function setStored(fileName: string, isStored: boolean): void {
    if (storedNames.has(fileName) === isStored) return;
    if (isStored) storedNames.add(fileName);
    else storedNames.delete(fileName);
    changeEmitter.emit();
  }

  async function deleteUnreferencedFiles(): Promise<void> {
    if (isClosed) return;
    for (const fileName of deletableNames) {
      if (referencedNames.has(fileName) || getRetainedFileNames().includes(fileName)) continue;
      try {
        await fileStorage.deleteFile(fileName);
        deletableNames.delete(fileName);
        setStored(fileName, false);
      } catch {
        // The name stays in `deletableNames`, so the next state change retries it.
      }
    }
  }

  function updateReferences(): void {
    referencedNames = getReferencedFileNames(store.getState());
    referencedNames.forEach((fileName) => deletableNames.add(fileName));
    void mutex.runExclusive(deleteUnreferencedFiles);
  }

  updateReferences();
  store.subscribe(updateReferences);

  return {
    isStored: (fileName) => storedNames.has(fileName),
    isReferenced: (fileName) => referencedNames.has(fileName),
    async checkFile(fileName) {
      const isStored = await fileStorage.hasFile(fileName);
      setStored(fileName, isStored);
      return isStored;
    },
    async scanDirectory() {
      // Copied before the await, so a file that is added meanwhile is not marked as missing.
      const previousNames = [...storedNames];
      const listedNames = new Set(await listAccountFiles(fileStorage, accountId));
      for (const fileName of [...previousNames, ...listedNames]) {
        setStored(fileName, listedNames.has(fileName));
      }
    },
    writeFile: (fileName, bytes) =>
      mutex.runExclusive(async () => {
        if (isClosed || !referencedNames.has(fileName)) return;
        await fileStorage.writeFile(fileName, bytes);
        setStored(fileName, true);
      }),
    subscribe: changeEmitter.subscribe,
    async close() {
      await mutex.runExclusive(() => {
        isClosed = true;
      });
    },
  };
}
