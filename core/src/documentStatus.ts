import { countDaysBetween, type IsoDate } from './dates';
import { DOCUMENT_TYPES } from './documentTypes';
import type { DocumentRecord } from './schemas/documents';

export const EXPIRY_WINDOW_DAYS = 60;

type ExpiryStatus = 'valid' | 'expiring' | 'expired';

export const DOCUMENT_BADGES = [
  'valid',
  'expiring',
  'expired',
  'rejected',
  'pending_review',
] as const;
export type DocumentBadge = (typeof DOCUMENT_BADGES)[number];

/** The fields that status, badge and gauge depend on. */
export type DocumentSummary = Pick<
  DocumentRecord,
  'type' | 'expiryDate' | 'isCurrent' | 'reviewStatus'
>;

export function getExpiryStatus(expiryDate: IsoDate | null, today: IsoDate): ExpiryStatus {
  if (expiryDate === null) return 'valid';
  if (expiryDate < today) return 'expired';
  return countDaysBetween(today, expiryDate) <= EXPIRY_WINDOW_DAYS ? 'expiring' : 'valid';
}

export function getDocumentBadge(
  document: DocumentSummary,
  today: IsoDate,
  hasActiveLink: boolean,
): DocumentBadge {
  if (document.reviewStatus === 'rejected') return 'rejected';
  const expiryStatus = getExpiryStatus(document.expiryDate, today);
  if (expiryStatus !== 'valid') return expiryStatus;
  return hasActiveLink && document.reviewStatus === 'unreviewed' ? 'pending_review' : 'valid';
}

/** Returns the current documents in the order of `DOCUMENT_TYPES`. */
export function listCurrentDocuments<T extends DocumentSummary>(documents: readonly T[]): T[] {
  return DOCUMENT_TYPES.flatMap((type) =>
    documents.filter((document) => document.isCurrent && document.type === type),
  );
}

/** Returns the current documents that expire within the window, soonest first. */
export function listUpcomingExpiries<T extends DocumentSummary>(
  documents: readonly T[],
  today: IsoDate,
): (T & { expiryDate: IsoDate })[] {
  return documents
    .filter(
      (document): document is T & { expiryDate: IsoDate } =>
        document.isCurrent && getExpiryStatus(document.expiryDate, today) === 'expiring',
    )
    .sort((first, second) => countDaysBetween(second.expiryDate, first.expiryDate));
}
