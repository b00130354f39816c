import type { DocumentRecord } from '@vigenta/core';
import type { EntityManager } from 'typeorm';
import type { Context } from '../../platform/context';
import { definePreparedQuery } from '../../platform/database/preparedQuery';
import { createNotFoundError } from '../../platform/errors';
import { requireReviewerAccess } from '../companies/activeLinks';
import { DocumentEntity } from './entities';

function formatTimestampSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Listing is the most frequent call, so one statement returns rows in the API's shape, with no
 * entity hydration. A non-null $2 limits `reviews` to those of that company.
 */
const SELECT_RECORDS_SQL = `
  SELECT document.id, document.chain_id AS "chainId", document.type, document.number,
    document.issue_date AS "issueDate", document.expiry_date AS "expiryDate",
    to_json(document.categories) AS categories, document.notes, document.version,
    document.is_current AS "isCurrent", document.revision,
    coalesce(effective_review.decision, 'unreviewed') AS "reviewStatus",
    effective_review.reason AS "reviewReason",
    array_to_json(ARRAY(
      SELECT json_build_object(
        'decision', review.decision, 'reason', review.reason,
        'companyName', (SELECT name FROM companies WHERE id = review.company_id),
        'reviewerEmail', (SELECT email FROM users WHERE id = review.reviewer_id),
        'decidedAt', ${formatTimestampSql('review.decided_at')})
      FROM document_reviews review
      WHERE review.document_id = document.id AND ($2::uuid IS NULL OR review.company_id = $2)
      ORDER BY review.id DESC
    )) AS reviews,
    array_to_json(ARRAY(
      SELECT json_build_object(
        'id', file.id, 'mime', file.mime, 'sizeBytes', file.size_bytes,
        'pdfPageCount', file.pdf_page_count, 'page', file.page, 'url', '/files/' || file.id)
      FROM files file WHERE file.document_id = document.id ORDER BY file.page
    )) AS files,
    ${formatTimestampSql('document.expiry_set_at')} AS "expirySetAt",
    ${formatTimestampSql('document.created_at')} AS "createdAt",
    ${formatTimestampSql('document.updated_at')} AS "updatedAt"
  FROM documents document
  LEFT JOIN company_links link
    ON link.driver_id = document.driver_id AND link.status IN ('pending', 'approved')
  LEFT JOIN document_reviews effective_review
    ON effective_review.document_id = document.id
    AND effective_review.company_id = link.company_id AND effective_review.is_effective`;

const selectDriverRecords = definePreparedQuery<DocumentRecord>(
  'select_driver_records',
  `${SELECT_RECORDS_SQL} WHERE document.driver_id = $1 ORDER BY document.created_at, document.id`,
);

const selectRecord = definePreparedQuery<DocumentRecord>(
  'select_record',
  `${SELECT_RECORDS_SQL} WHERE document.id = $1`,
);

/** `viewerCompanyId` is null for the driver, who sees the reviews of every company. */
export function listDocumentRecords(
  manager: EntityManager,
  driverId: string,
  viewerCompanyId: string | null,
): Promise<DocumentRecord[]> {
  return selectDriverRecords(manager, [driverId, viewerCompanyId]);
}

/** Checks no access. `viewerCompanyId` is as in `listDocumentRecords`. */
export async function getDocumentRecord(
  manager: EntityManager,
  documentId: string,
  viewerCompanyId: string | null,
): Promise<DocumentRecord> {
  const [record] = await selectRecord(manager, [documentId, viewerCompanyId]);
  if (record === undefined) throw createNotFoundError();
  return record;
}

export async function getReadableDocument(
  { database: { manager } }: Context,
  userId: string,
  documentId: string,
): Promise<DocumentRecord> {
  const document = await manager.findOneBy(DocumentEntity, { id: documentId });
  if (document === null) throw createNotFoundError();
  if (document.driverId === userId) return getDocumentRecord(manager, documentId, null);
  const { companyId } = await requireReviewerAccess(manager, userId, document.driverId);
  return getDocumentRecord(manager, documentId, companyId);
}
