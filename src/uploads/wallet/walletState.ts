import type { DeleteScope, DocumentFields, DocumentRecord } from '@vigenta/core';
import type { StoredFile } from '../../api/backend';
import type { SyncFailure } from '../walletTypes';

/** A file that the server has attached to a document, with its name on this phone. */
export interface AttachedPage extends StoredFile {
  fileId: string;
}

/** A document as the server last reported it. */
export interface CachedDocument {
  record: DocumentRecord;
  pages: AttachedPage[];
}

/** The latest range of revisions between which only this phone edited a document. */
export interface LocalEditRange {
  documentId: string;
  fromRevision: number;
  toRevision: number;
}

export interface QueuedPage extends StoredFile {
  /** The id to send for this page, attached or only uploaded. Null while it needs an upload. */
  fileId: string | null;
}

interface BaseOperation {
  id: string;
  /** Operations with the same `chainId` are sent in queue order, one at a time. */
  chainId: string;
}

export interface BaseSaveOperation extends BaseOperation {
  documentId: string;
  fields: DocumentFields;
  pages: QueuedPage[];
  queuedAt: string;
  failure: SyncFailure | null;
}

/** Adds a document or, with `replacesId`, renews one. */
export interface CreateOperation extends BaseSaveOperation {
  kind: 'create';
  replacesId: string | null;
}

export interface EditOperation extends BaseSaveOperation {
  kind: 'edit';
  baseRevision: number;
}

export interface DeleteOperation extends BaseOperation {
  kind: 'delete';
  scope: DeleteScope;
  /** One id for scope `version`. For `all`, every version that may exist on the server. */
  documentIds: string[];
}

export type SaveOperation = CreateOperation | EditOperation;
export type Operation = SaveOperation | DeleteOperation;

/** Immutable. The item types of its lists are stored formats: see `walletStorage.ts`. */
export interface WalletState {
  accountId: string;
  /** False until a complete list has been received. `cache` can hold saved documents before that. */
  hasServerList: boolean;
  cache: CachedDocument[];
  editRanges: LocalEditRange[];
  queue: Operation[];
}

export function isSave(operation: Operation): operation is SaveOperation {
  return operation.kind !== 'delete';
}

export function isChainStart(
  operation: Operation,
): operation is CreateOperation & { replacesId: null } {
  return operation.kind === 'create' && operation.replacesId === null;
}

/** Returns the ids of every version that `operation` refers to. */
export function listDocumentIds(operation: Operation): string[] {
  if (operation.kind === 'delete') return operation.documentIds;
  if (operation.kind === 'edit' || operation.replacesId === null) return [operation.documentId];
  return [operation.documentId, operation.replacesId];
}

export function listSaves(queue: Operation[], documentId: string): SaveOperation[] {
  return queue.filter(isSave).filter((save) => save.documentId === documentId);
}

export function findCachedDocument(
  state: WalletState,
  documentId: string,
): CachedDocument | undefined {
  return state.cache.find(({ record }) => record.id === documentId);
}

/** Returns the document's range if it contains `revision`. */
export function findEditRange(
  state: WalletState,
  documentId: string,
  revision: number,
): LocalEditRange | undefined {
  return state.editRanges.find(
    (range) =>
      range.documentId === documentId &&
      range.fromRevision <= revision &&
      revision <= range.toRevision,
  );
}

export function updateSave(
  state: WalletState,
  operationId: string,
  update: (save: SaveOperation) => SaveOperation,
): WalletState {
  const queue = state.queue.map((operation) =>
    operation.id === operationId && isSave(operation) ? update(operation) : operation,
  );
  return { ...state, queue };
}

export function findFileId(pages: QueuedPage[], fileName: string): string | null {
  return pages.find((page) => page.fileName === fileName && page.fileId !== null)?.fileId ?? null;
}

/** Gives each of `pages` the `fileId` that the same file has in `sourcePages`, if it has one. */
export function copyFileIds(pages: QueuedPage[], sourcePages: QueuedPage[]): QueuedPage[] {
  return pages.map(({ fileName, mime, fileId }) => ({
    fileName,
    mime,
    fileId: findFileId(sourcePages, fileName) ?? fileId,
  }));
}
