import { hasReviewedContentChanged, type DocumentRecord } from '@vigenta/core';
import type { DocumentContent, Page } from '../walletTypes';
import { findLatestVersion, removeVersions, upsertVersion } from './chains';
import {
  findFileId,
  type CachedDocument,
  type Operation,
  type SaveOperation,
  type WalletState,
} from './walletState';

export interface ProjectedDocument extends Omit<DocumentRecord, 'files'> {
  pages: Page[];
}

/** Pages are compared by file name, because a new page has no id yet. */
function requiresNewReview(previous: DocumentContent, next: DocumentContent): boolean {
  return hasReviewedContentChanged(
    { ...previous, fileIds: previous.pages.map((page) => page.fileName) },
    { ...next, fileIds: next.pages.map((page) => page.fileName) },
  );
}

export function hasSameContent(first: DocumentContent, second: DocumentContent): boolean {
  return first.notes === second.notes && !requiresNewReview(first, second);
}

function projectCachedDocument({ record, pages }: CachedDocument): ProjectedDocument {
  const { files, ...fields } = record;
  return { ...fields, pages };
}

/** Also used for an edit whose document is not cached, so that unsent work is always visible. */
function createNextVersion(documents: ProjectedDocument[], save: SaveOperation): ProjectedDocument {
  return {
    ...save.fields,
    id: save.documentId,
    chainId: save.chainId,
    version: (findLatestVersion(documents, save.chainId)?.version ?? 0) + 1,
    isCurrent: true,
    revision: 1,
    reviewStatus: 'unreviewed',
    reviewReason: null,
    reviews: [],
    pages: [],
    expirySetAt: save.queuedAt,
    createdAt: save.queuedAt,
    updatedAt: save.queuedAt,
  };
}

function applySave(previous: ProjectedDocument, save: SaveOperation): ProjectedDocument {
  const next: ProjectedDocument = {
    ...previous,
    ...save.fields,
    pages: save.pages.map((page) => ({
      ...page,
      fileId: findFileId(previous.pages, page.fileName),
    })),
    // The revision that this content derives from, which a further edit must use as its base.
    revision: save.kind === 'edit' ? save.baseRevision : 1,
    expirySetAt:
      save.fields.expiryDate === previous.expiryDate ? previous.expirySetAt : save.queuedAt,
    updatedAt: save.queuedAt,
  };
  return requiresNewReview(previous, next)
    ? { ...next, reviewStatus: 'unreviewed', reviewReason: null }
    : next;
}

/** Idempotent, because after a lost response the cache can already contain the operation's result. */
function applyOperation(documents: ProjectedDocument[], operation: Operation): ProjectedDocument[] {
  if (operation.kind === 'delete') return removeVersions(documents, operation);
  const previous =
    documents.find(({ id }) => id === operation.documentId) ??
    createNextVersion(documents, operation);
  return upsertVersion(documents, applySave(previous, operation));
}

/** Returns the documents that the server will hold once the whole queue is sent. */
export function projectDocuments({ cache, queue }: WalletState): ProjectedDocument[] {
  return queue.reduce(applyOperation, cache.map(projectCachedDocument));
}
