import { DOCUMENT_BADGES, getDocumentBadge, type DocumentBadge } from '@vigenta/core';
import { useMemo, useState } from 'react';
import { useToday } from '../../../hooks/useStore';
import { useCurrentDocuments, useHasActiveLink } from '../../../hooks/useWalletState';
import type { WalletDocument } from '../../../uploads/walletTypes';

type Filter = DocumentBadge | 'all';

interface DocumentFilter {
  filter: Filter;
  setFilter(filter: Filter): void;
  /** Only the filters that match a document. */
  options: { value: Filter; count: number }[];
  /** The matching documents, grouped by type. */
  documents: WalletDocument[];
}

export function useDocumentFilter(): DocumentFilter {
  const documents = useCurrentDocuments();
  const today = useToday();
  const hasActiveLink = useHasActiveLink();
  const [requestedFilter, setFilter] = useState<Filter>('all');

  const groups = useMemo(() => {
    const badges = documents.map((document) => getDocumentBadge(document, today, hasActiveLink));
    const badgeGroups = DOCUMENT_BADGES.map((value) => ({
      value,
      documents: documents.filter((_document, index) => badges[index] === value),
    }));
    return [
      { value: 'all', documents } as const,
      ...badgeGroups.filter((group) => group.documents.length > 0),
    ] as const;
  }, [documents, today, hasActiveLink]);

  const selectedGroup = groups.find(({ value }) => value === requestedFilter) ?? groups[0];
  // Otherwise an emptied filter would apply again as soon as a document matches it.
  if (selectedGroup.value !== requestedFilter) setFilter(selectedGroup.value);
  return {
    filter: selectedGroup.value,
    setFilter,
    options: groups.map((group) => ({ value: group.value, count: group.documents.length })),
    documents: selectedGroup.documents,
  };
}
