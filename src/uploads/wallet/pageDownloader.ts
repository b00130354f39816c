import type { RecordsApi } from '../../api/backend';
import { coalesceCalls } from '../../api/coalesceCalls';
import type { PageStore } from './pageStore';
import { assertNotAborted, hasErrorCode } from './syncFailures';
import { findFileId, type AttachedPage, type CachedDocument } from './walletState';
import type { WalletStore } from './walletStore';

interface PageDownloaderOptions {
  store: WalletStore;
  pageStore: PageStore;
  records: RecordsApi;
  closeSignal: AbortSignal;
}

export interface PageDownloader {
  /** Rejects at the first download that fails. */
  downloadMissingPages(): Promise<void>;
  /** Downloads the file if it is missing. Resolves to false if the server has no copy either. */
  ensureFile(fileName: string): Promise<boolean>;
}

/** Home shows the front pages of current documents, so those come first, and the history last. */
function listPagesByPriority(cache: CachedDocument[]): AttachedPage[] {
  const currentDocuments = cache.filter(({ record }) => record.isCurrent);
  const archivedDocuments = cache.filter(({ record }) => !record.isCurrent);
  return [
    ...currentDocuments.flatMap(({ pages }) => pages.slice(0, 1)),
    ...currentDocuments.flatMap(({ pages }) => pages.slice(1)),
    ...archivedDocuments.flatMap(({ pages }) => pages),
  ];
}

export function createPageDownloader({
  store,
  pageStore,
  records,
  closeSignal,
}: PageDownloaderOptions): PageDownloader {
  const failureCountByFileId = new Map<string, number>();

  function getFailureCount(fileId: string): number {
    return failureCountByFileId.get(fileId) ?? 0;
  }

  async function downloadFile(fileId: string, fileName: string): Promise<void> {
    assertNotAborted(closeSignal);
    try {
      const bytes = await records.downloadFile(fileId, { signal: closeSignal });
      await pageStore.writeFile(fileName, bytes);
    } catch (error) {
      // Another phone removed the page, and the next list removes it from the cache.
      if (hasErrorCode(error, 'not_found')) return;
      failureCountByFileId.set(fileId, getFailureCount(fileId) + 1);
      throw error;
    }
  }

  return {
    downloadMissingPages: coalesceCalls(async () => {
      // A file that keeps failing moves to the end, where it cannot block the others.
      const pages = listPagesByPriority(store.getState().cache).sort(
        (first, second) => getFailureCount(first.fileId) - getFailureCount(second.fileId),
      );
      for (const { fileId, fileName } of pages) {
        if (pageStore.isReferenced(fileName) && !pageStore.isStored(fileName)) {
          await downloadFile(fileId, fileName);
        }
      }
    }),
    async ensureFile(fileName) {
      if (await pageStore.checkFile(fileName)) return true;
      const attachedPages = store.getState().cache.flatMap(({ pages }) => pages);
      const fileId = findFileId(attachedPages, fileName);
      if (fileId !== null) await downloadFile(fileId, fileName);
      return pageStore.isStored(fileName);
    },
  };
}
