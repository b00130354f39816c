import type { DeleteScope } from '@vigenta/core';
import { v4 as createUuid } from 'uuid';
import type { DocumentContent } from '../walletTypes';
import { findLatestVersion } from './chains';
import { hasSameContent, projectDocuments, type ProjectedDocument } from './projectDocuments';
import { isConflict } from './syncFailures';
import {
  copyFileIds,
  findCachedDocument,
  findEditRange,
  isSave,
  listDocumentIds,
  listSaves,
  updateSave,
  type BaseSaveOperation,
  type CreateOperation,
  type DeleteOperation,
  type EditOperation,
  type Operation,
  type SaveOperation,
  type WalletState,
} from './walletState';

export interface SaveInput {
  documentId: string;
  content: DocumentContent;
  queuedAt: string;
}

function findDocument(state: WalletState, documentId: string): ProjectedDocument | undefined {
  return projectDocuments(state).find(({ id }) => id === documentId);
}

/** A draft can outlive its document's cache entry, through a sign-out or a remote deletion. */
function getChainId(state: WalletState, documentId: string): string {
  const chainMember =
    findDocument(state, documentId) ??
    state.queue.find((operation) => listDocumentIds(operation).includes(documentId));
  return chainMember?.chainId ?? documentId;
}

function findFailedSave(state: WalletState, documentId: string): SaveOperation | undefined {
  return listSaves(state.queue, documentId).find((save) => save.failure !== null);
}

function createSave(
  { documentId, content, queuedAt }: SaveInput,
  chainId: string,
): Omit<BaseSaveOperation, 'pages'> {
  // `content` may be a whole document, whose other properties must not be stored or sent.
  const { type, number, issueDate, expiryDate, categories, notes } = content;
  const fields = { type, number, issueDate, expiryDate, categories, notes };
  return { id: createUuid(), chainId, documentId, fields, queuedAt, failure: null };
}

export function enqueueEdit(
  state: WalletState,
  input: SaveInput,
  baseRevision: number,
): WalletState {
  const attachedPages = findCachedDocument(state, input.documentId)?.pages ?? [];
  const edit: EditOperation = {
    ...createSave(input, getChainId(state, input.documentId)),
    kind: 'edit',
    pages: copyFileIds(input.content.pages, attachedPages),
    // This phone's earlier edits may have synced while the form was open, which is no conflict.
    baseRevision: findEditRange(state, input.documentId, baseRevision)?.toRevision ?? baseRevision,
  };
  return { ...state, queue: [...state.queue, edit] };
}

export function enqueueCreate(
  state: WalletState,
  input: SaveInput,
  replacesId: string | null,
): WalletState {
  // A draft is saved twice when the app is killed between its save and its removal.
  const existingDocument = findDocument(state, input.documentId);
  if (existingDocument !== undefined) {
    return hasSameContent(existingDocument, input.content) ? state : enqueueEdit(state, input, 1);
  }
  const create: CreateOperation = {
    ...createSave(input, getChainId(state, replacesId ?? input.documentId)),
    kind: 'create',
    // A server file belongs to one document, so a page taken from another is uploaded again.
    pages: input.content.pages.map(({ fileName, mime }) => ({ fileName, mime, fileId: null })),
    replacesId,
  };
  return { ...state, queue: [...state.queue, create] };
}

/** Makes the queued renewal of `documentId`, if there is one, replace `replacesId` instead. */
function reassignRenewal(
  queue: Operation[],
  documentId: string,
  replacesId: string | null,
): Operation[] {
  return queue.map((operation) =>
    operation.kind === 'create' && operation.replacesId === documentId
      ? { ...operation, replacesId }
      : operation,
  );
}

/** Removes a document's saves. If one created it, its queued renewal inherits `replacesId`. */
function removeSaves(queue: Operation[], documentId: string): Operation[] {
  const create = listSaves(queue, documentId).find((save) => save.kind === 'create');
  const otherOperations = queue.filter(
    (operation) => !isSave(operation) || operation.documentId !== documentId,
  );
  return create === undefined
    ? otherOperations
    : reassignRenewal(otherOperations, documentId, create.replacesId);
}

function enqueueVersionDeletion(state: WalletState, documentId: string): WalletState {
  const deletion: DeleteOperation = {
    id: createUuid(),
    kind: 'delete',
    chainId: getChainId(state, documentId),
    scope: 'version',
    documentIds: [documentId],
  };
  // The deletion takes the index of a queued create, so that it precedes any later renewal.
  const createIndex = state.queue.findIndex(
    (operation) => operation.kind === 'create' && operation.documentId === documentId,
  );
  const queue = [...state.queue];
  queue.splice(createIndex === -1 ? queue.length : createIndex, 0, deletion);
  return { ...state, queue: removeSaves(queue, documentId) };
}

function enqueueChainDeletion(state: WalletState, documentId: string): WalletState {
  const chainId = getChainId(state, documentId);
  const cachedIds = state.cache
    .filter(({ record }) => record.chainId === chainId)
    .map(({ record }) => record.id);
  const queuedIds = state.queue
    .filter((operation) => operation.chainId === chainId)
    .flatMap(listDocumentIds);
  const deletion: DeleteOperation = {
    id: createUuid(),
    kind: 'delete',
    chainId,
    scope: 'all',
    documentIds: [...new Set([...cachedIds, ...queuedIds, documentId])],
  };
  const otherOperations = state.queue.filter((operation) => operation.chainId !== chainId);
  return { ...state, queue: [...otherOperations, deletion] };
}

/**
 * Replaces the saves that the deletion makes obsolete. The deletion is sent even for a document
 * whose create is still queued, because the server may have stored it and the response been lost.
 */
export function enqueueDeletion(
  state: WalletState,
  documentId: string,
  scope: DeleteScope,
): WalletState {
  return scope === 'all'
    ? enqueueChainDeletion(state, documentId)
    : enqueueVersionDeletion(state, documentId);
}

/** Rewrites a conflicting save so that it applies on top of the server's present state. */
function rebaseSave(state: WalletState, save: SaveOperation): SaveOperation {
  const cachedDocument = findCachedDocument(state, save.documentId);
  if (cachedDocument?.record.isCurrent) {
    return { ...save, kind: 'edit', baseRevision: cachedDocument.record.revision };
  }
  // The server accepts no new content under the id of an archived or a deleted version.
  const needsNewId = cachedDocument !== undefined || save.failure?.code === 'deleted_remotely';
  const documentId = needsNewId ? createUuid() : save.documentId;
  const records = state.cache.map(({ record }) => record);
  const replacesId = findLatestVersion(records, save.chainId)?.id ?? null;
  return { ...save, kind: 'create', documentId, replacesId };
}

export function resubmitFailedSave(state: WalletState, documentId: string): WalletState {
  const failedSave = findFailedSave(state, documentId);
  if (failedSave === undefined) return state;
  const shouldRebase = isConflict(failedSave.failure) && state.hasServerList;
  const save = shouldRebase ? rebaseSave(state, failedSave) : failedSave;
  const queue = reassignRenewal(state.queue, documentId, save.documentId);
  return updateSave({ ...state, queue }, failedSave.id, () => ({ ...save, failure: null }));
}

export function discardFailedSave(state: WalletState, documentId: string): WalletState {
  if (findFailedSave(state, documentId) === undefined) return state;
  return { ...state, queue: removeSaves(state.queue, documentId) };
}
