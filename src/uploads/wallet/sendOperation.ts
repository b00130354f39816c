import type { DocumentRecord } from '@vigenta/core';
import type { RecordsApi } from '../../api/backend';
import type { CacheUpdater } from './cacheUpdater';
import type { PageDownloader } from './pageDownloader';
import {
  assertNotAborted,
  hasErrorCode,
  isConflict,
  LocalFileMissingError,
  toSyncFailure,
} from './syncFailures';
import {
  isChainStart,
  updateSave,
  type DeleteOperation,
  type Operation,
  type QueuedPage,
  type SaveOperation,
} from './walletState';
import type { WalletStore } from './walletStore';

export interface SendDependencies {
  store: WalletStore;
  records: RecordsApi;
  cacheUpdater: CacheUpdater;
  pageDownloader: PageDownloader;
}

interface SendContext extends SendDependencies {
  signal: AbortSignal;
  onPageProgress: (fileName: string, fraction: number) => void;
}

async function uploadPage(
  { records, pageDownloader, signal, onPageProgress }: SendContext,
  { fileName, mime }: QueuedPage,
): Promise<QueuedPage> {
  // Checked first, because the upload of a missing file fails like a network error.
  if (!(await pageDownloader.ensureFile(fileName))) {
    throw new LocalFileMissingError(`File ${fileName} is not in FileStorage`);
  }
  assertNotAborted(signal);
  const { id } = await records.uploadFile(
    { fileName, mime },
    { signal, onProgress: (fraction) => onPageProgress(fileName, fraction) },
  );
  return { fileName, mime, fileId: id };
}

function storePages({ store }: SendContext, { id, pages }: SaveOperation): Promise<void> {
  return store.commitServerResult((state) => updateSave(state, id, (save) => ({ ...save, pages })));
}

function sendRecord(
  { records, signal }: SendContext,
  save: SaveOperation,
): Promise<DocumentRecord> {
  assertNotAborted(signal);
  const content = { ...save.fields, fileIds: save.pages.flatMap((page) => page.fileId ?? []) };
  return save.kind === 'create'
    ? records.addDocument({ ...content, id: save.documentId, replacesId: save.replacesId })
    : records.editDocument(save.documentId, { ...content, revision: save.baseRevision });
}

/** Marks the save as failed, or rethrows `error` if it is transient. */
async function handleSaveError(
  { store, cacheUpdater }: SendContext,
  { id }: SaveOperation,
  error: unknown,
  pageIndex: number | null,
): Promise<void> {
  const failure = toSyncFailure(error, pageIndex);
  if (failure === null) throw error;
  // Either resolution of a conflict needs the server's version, and must then work offline.
  if (isConflict(failure)) await cacheUpdater.refreshList();
  await store.commitServerResult((state) =>
    updateSave(state, id, (save) => ({ ...save, failure })),
  );
}

function replacePage(save: SaveOperation, pageIndex: number, newPage: QueuedPage): SaveOperation {
  return {
    ...save,
    pages: save.pages.map((page, index) => (index === pageIndex ? newPage : page)),
  };
}

/** Marks pages for a new upload. The server deletes removed pages, and orphans after 24 hours. */
function clearFileIds(save: SaveOperation, fileIds: (string | null)[]): SaveOperation {
  const pages = save.pages.map((page) =>
    fileIds.includes(page.fileId) ? { ...page, fileId: null } : page,
  );
  return { ...save, pages };
}

function hasAnyFileId({ pages }: SaveOperation, fileIds: (string | null)[]): boolean {
  return pages.some((page) => fileIds.includes(page.fileId));
}

async function sendSave(context: SendContext, queuedSave: SaveOperation): Promise<void> {
  let save = queuedSave;
  for (const [pageIndex, page] of queuedSave.pages.entries()) {
    if (page.fileId !== null) continue;
    try {
      save = replacePage(save, pageIndex, await uploadPage(context, page));
    } catch (error) {
      return handleSaveError(context, save, error, pageIndex);
    }
    await storePages(context, save);
  }
  // An earlier attempt's write may have failed. The ids must be durable before the record is sent,
  // because the server recognizes a repeated edit by its content.
  await storePages(context, save);

  try {
    const record = await sendRecord(context, save);
    await context.cacheUpdater.confirmWrite({ kind: 'save', save, record });
  } catch (error) {
    if (!hasErrorCode(error, 'files_missing')) return handleSaveError(context, save, error, null);
    const { missingFileIds = [] } = error.details;
    await storePages(context, clearFileIds(save, missingFileIds));
    // If only this attempt's own uploads are missing, an immediate retry could loop.
    if (!hasAnyFileId(queuedSave, missingFileIds)) throw error;
  }
}

async function sendDeletion(
  { records, cacheUpdater, signal }: SendContext,
  deletion: DeleteOperation,
): Promise<void> {
  // Any one version that exists identifies the chain. If none exists, the deletion is complete.
  for (const documentId of deletion.documentIds) {
    assertNotAborted(signal);
    try {
      await records.deleteDocument(documentId, deletion.scope);
      break;
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }
  await cacheUpdater.confirmWrite({ kind: 'delete', deletion });
}

/**
 * Makes one attempt. Resolves when the operation is complete, marked as failed, or ready for an
 * immediate next attempt. Rejects after a transient error.
 */
export function sendOperation(context: SendContext, operation: Operation): Promise<void> {
  // Sign-out clears the cache, and the sending order depends on the chain ids in the list.
  if (!isChainStart(operation) && !context.store.getState().hasServerList) {
    return context.cacheUpdater.refreshList();
  }
  return operation.kind === 'delete'
    ? sendDeletion(context, operation)
    : sendSave(context, operation);
}
