import type { DocumentRecord } from '@vigenta/core';
import type { DeleteOperation } from './walletState';

type Version = Pick<DocumentRecord, 'id' | 'chainId' | 'version' | 'isCurrent'>;

export function findLatestVersion<T extends Version>(
  documents: T[],
  chainId: string,
): T | undefined {
  return documents
    .filter((document) => document.chainId === chainId)
    .sort((first, second) => first.version - second.version)
    .at(-1);
}

function markLatestAsCurrent<T extends Version>(documents: T[], chainId: string): T[] {
  const latestVersion = findLatestVersion(documents, chainId);
  return documents.map((document) =>
    document.chainId === chainId
      ? { ...document, isCurrent: document === latestVersion }
      : document,
  );
}

/** Replaces or appends `saved`, and archives the earlier versions as the server does. */
export function upsertVersion<T extends Version>(documents: T[], saved: T): T[] {
  const updatedDocuments = documents.some(({ id }) => id === saved.id)
    ? documents.map((document) => (document.id === saved.id ? saved : document))
    : [...documents, saved];
  return markLatestAsCurrent(updatedDocuments, saved.chainId);
}

export function isDeletedBy(document: Version, deletion: DeleteOperation): boolean {
  return deletion.scope === 'all'
    ? document.chainId === deletion.chainId
    : deletion.documentIds.includes(document.id);
}

/** Removes the deleted versions, and restores the latest remaining one as the server does. */
export function removeVersions<T extends Version>(documents: T[], deletion: DeleteOperation): T[] {
  const remainingDocuments = documents.filter((document) => !isDeletedBy(document, deletion));
  return markLatestAsCurrent(remainingDocuments, deletion.chainId);
}
