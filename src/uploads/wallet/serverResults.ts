import type { DocumentRecord } from '@vigenta/core';
import isEqual from 'fast-deep-equal';
import { formatPageFileName } from '../pageFiles';
import { removeVersions, upsertVersion } from './chains';
import { hasSameContent } from './projectDocuments';
import {
  copyFileIds,
  findCachedDocument,
  findEditRange,
  isSave,
  updateSave,
  type CachedDocument,
  type DeleteOperation,
  type EditOperation,
  type Operation,
  type SaveOperation,
  type WalletState,
} from './walletState';

/** An operation that the server has carried out. */
export type ConfirmedWrite =
  | { kind: 'save'; save: SaveOperation; record: DocumentRecord }
  | { kind: 'delete'; deletion: DeleteOperation };

/** Replaces the cached records. A file that this phone uploaded or downloaded keeps its name. */
function cacheRecords(state: WalletState, records: DocumentRecord[]): WalletState {
  const knownPages = [...state.cache, ...state.queue.filter(isSave)].flatMap(({ pages }) => pages);
  const fileNameById = new Map(knownPages.map((page) => [page.fileId, page.fileName]));
  const previousById = new Map(state.cache.map((document) => [document.record.id, document]));

  const cache = records.map((record): CachedDocument => {
    const previous = previousById.get(record.id);
    if (previous !== undefined && isEqual(previous.record, record)) return previous;
    const pages = record.files.map(({ id, mime }) => ({
      fileName: fileNameById.get(id) ?? formatPageFileName(state.accountId, id, mime),
      mime,
      fileId: id,
    }));
    return { record, pages };
  });
  return { ...state, cache };
}

/** Idempotent, and keeps a record that is newer than the write. */
function applyWriteToRecords(records: DocumentRecord[], write: ConfirmedWrite): DocumentRecord[] {
  if (write.kind === 'delete') return removeVersions(records, write.deletion);
  const { id, revision } = write.record;
  const isOutdated = records.some((record) => record.id === id && record.revision > revision);
  return isOutdated ? records : upsertVersion(records, write.record);
}

/** `concurrentWrites` were confirmed after the list was requested, so `records` may predate them. */
export function applyServerList(
  state: WalletState,
  records: DocumentRecord[],
  concurrentWrites: ConfirmedWrite[],
): WalletState {
  const currentRecords = concurrentWrites.reduce(applyWriteToRecords, records);
  const documentIds = new Set(currentRecords.map((record) => record.id));
  const editRanges = state.editRanges.filter((range) => documentIds.has(range.documentId));
  return { ...cacheRecords(state, currentRecords), editRanges, hasServerList: true };
}

function removeOperation(state: WalletState, { id }: Operation): WalletState {
  return { ...state, queue: state.queue.filter((operation) => operation.id !== id) };
}

/** Lets later saves of the document reuse the files that `save` uploaded. */
function shareFileIds(state: WalletState, save: SaveOperation): WalletState {
  const queue = state.queue.map((operation) =>
    isSave(operation) && operation.documentId === save.documentId
      ? { ...operation, pages: copyFileIds(operation.pages, save.pages) }
      : operation,
  );
  return { ...state, queue };
}

/** Keeps `edit` from conflicting with later edits, whether queued already or still in a form. */
function recordLocalEdit(state: WalletState, edit: EditOperation, toRevision: number): WalletState {
  const { documentId, baseRevision } = edit;
  const queue = state.queue.map((operation) =>
    operation.kind === 'edit' &&
    operation.documentId === documentId &&
    operation.baseRevision === baseRevision
      ? { ...operation, baseRevision: toRevision }
      : operation,
  );
  const fromRevision = findEditRange(state, documentId, baseRevision)?.fromRevision ?? baseRevision;
  const otherRanges = state.editRanges.filter((range) => range.documentId !== documentId);
  return {
    ...state,
    queue,
    editRanges: [...otherRanges, { documentId, fromRevision, toRevision }],
  };
}

function completeSave(
  state: WalletState,
  save: SaveOperation,
  record: DocumentRecord,
): WalletState {
  if (save.kind === 'edit') {
    return recordLocalEdit(removeOperation(state, save), save, record.revision);
  }
  // The server ignores the content of a create whose id it has, so other content needs an edit.
  const stored = findCachedDocument(state, record.id);
  const wasContentIgnored =
    stored?.record.revision === 1 &&
    !hasSameContent(
      { ...stored.record, pages: stored.pages },
      { ...save.fields, pages: save.pages },
    );
  return wasContentIgnored
    ? updateSave(state, save.id, (create) => ({ ...create, kind: 'edit', baseRevision: 1 }))
    : removeOperation(state, save);
}

export function applyConfirmedWrite(state: WalletState, write: ConfirmedWrite): WalletState {
  const records = state.cache.map(({ record }) => record);
  const cachedState = cacheRecords(state, applyWriteToRecords(records, write));
  if (write.kind === 'delete') return removeOperation(cachedState, write.deletion);
  return completeSave(shareFileIds(cachedState, write.save), write.save, write.record);
}
