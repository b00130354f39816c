import { getDocumentBadge, type DocumentSummary } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useStore';
import { useHasActiveLink } from '../../hooks/useWalletState';
import { Badge } from '../Badge';

/** The badge that a driver sees on their own document. */
export function WalletBadge({ document }: { document: DocumentSummary }): ReactElement {
  const today = useToday();
  const hasActiveLink = useHasActiveLink();
  return (
    <Badge
      status={document.isCurrent ? getDocumentBadge(document, today, hasActiveLink) : 'archived'}
    />
  );
}
