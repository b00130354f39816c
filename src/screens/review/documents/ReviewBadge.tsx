import { getDocumentBadge, type DocumentRecord } from '@vigenta/core';
import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { useToday } from '../../../hooks/useStore';

/** The driver's badge, except that a valid document reads as approved. */
export function ReviewBadge({ document }: { document: DocumentRecord }): ReactElement {
  const badge = getDocumentBadge(document, useToday(), true);
  if (!document.isCurrent) return <Badge status="archived" />;
  return <Badge status={badge === 'valid' ? 'approved' : badge} />;
}
