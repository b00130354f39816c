import {
  hasReviewedContentChanged,
  type AddDocumentRequest,
  type DeleteScope,
  type DocumentRecord,
  type EditDocumentRequest,
} from '@vigenta/core';
import { ApiError } from '../../src/api/apiError';
import type { Clock } from '../../src/device/system';
import type { FileStore } from './fileStore';

/** One driver's documents. */
export interface DocumentStore {
  listDocuments(): DocumentRecord[];
  addDocument(request: AddDocumentRequest): DocumentRecord;
  editDocument(documentId: string, request: EditDocumentRequest): DocumentRecord;
  deleteDocument(documentId: string, scope: DeleteScope): void;
}

function assertIsCurrent({ id, isCurrent }: DocumentRecord): void {
  if (!isCurrent) throw new ApiError('already_renewed', `Document ${id} is archived`);
}

export function createDocumentStore(fileStore: FileStore, clock: Clock): DocumentStore {
  const documentById = new Map<string, DocumentRecord>();
  const deletedIds = new Set<string>();

  function getDocument(documentId: string): DocumentRecord {
    const document = documentById.get(documentId);
    if (document === undefined)
      throw new ApiError('not_found', `Document ${documentId} does not exist`);
    return document;
  }

  /** Oldest first. */
  function listVersions(chainId: string): DocumentRecord[] {
    return [...documentById.values()].filter((document) => document.chainId === chainId);
  }

  return {
    listDocuments: () => [...documentById.values()],
    addDocument({ id, fileIds, replacesId, ...fields }) {
      if (documentById.has(id)) return getDocument(id);
      if (deletedIds.has(id)) throw new ApiError('not_found', `Document ${id} was deleted`);
      const replaced = replacesId ? getDocument(replacesId) : undefined;
      if (replaced !== undefined) assertIsCurrent(replaced);
      const now = clock.now().toISOString();
      const document: DocumentRecord = {
        ...fields,
        id,
        chainId: replaced?.chainId ?? id,
        version: (replaced?.version ?? 0) + 1,
        isCurrent: true,
        revision: 1,
        reviewStatus: 'unreviewed',
        reviewReason: null,
        reviews: [],
        files: fileStore.attachFiles(id, fileIds),
        expirySetAt: now,
        createdAt: now,
        updatedAt: now,
      };
      if (replaced !== undefined) replaced.isCurrent = false;
      documentById.set(id, document);
      return document;
    },
    editDocument(documentId, { revision, fileIds, ...fields }) {
      const stored = getDocument(documentId);
      const storedContent = { ...stored, fileIds: stored.files.map((file) => file.id) };
      const hasChanged =
        hasReviewedContentChanged(storedContent, { ...fields, fileIds }) ||
        stored.notes !== fields.notes;
      if (!hasChanged) return stored;
      if (revision !== stored.revision) {
        throw new ApiError(
          'revision_conflict',
          `revision is ${revision}, expected ${stored.revision}`,
        );
      }
      assertIsCurrent(stored);
      const now = clock.now().toISOString();
      const document: DocumentRecord = {
        ...stored,
        ...fields,
        revision: revision + 1,
        files: fileStore.attachFiles(documentId, fileIds),
        expirySetAt: fields.expiryDate === stored.expiryDate ? stored.expirySetAt : now,
        updatedAt: now,
      };
      documentById.set(documentId, document);
      return document;
    },
    deleteDocument(documentId, scope) {
      deletedIds.add(documentId);
      const document = getDocument(documentId);
      for (const { id } of scope === 'all' ? listVersions(document.chainId) : [document]) {
        fileStore.attachFiles(id, []);
        documentById.delete(id);
        deletedIds.add(id);
      }
      const latestVersion = listVersions(document.chainId).at(-1);
      if (latestVersion !== undefined) latestVersion.isCurrent = true;
    },
  };
}
