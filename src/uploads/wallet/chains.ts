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

/** Removes the deleted versions, and restores the latest remaining one as the server does. */
export function removeVersions<T extends Version>(
  documents: T[],
  { documentIds, scope }: DeleteOperation,
): T[] {
  const target = documents.find(({ id }) => documentIds.includes(id));
  if (target === undefined) return documents;
  const remainingDocuments = documents.filter((document) =>
    scope === 'all' ? document.chainId !== target.chainId : document !== target,
  );
  return markLatestAsCurrent(remainingDocuments, target.chainId);
}
