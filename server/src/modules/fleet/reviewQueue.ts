import type { ReviewQueuePage } from '@vigenta/core';
import type { Context } from '../../platform/context';
import { getReviewerCompany } from '../companies/companySettings';
import { FLEET_DOCUMENTS_SQL } from './fleetSql';
import { getNextOffset, PAGE_SIZE } from './pagination';

type QueueRow = Omit<ReviewQueuePage['items'][number], 'submittedAt'> & { submittedAt: Date };

const UNREVIEWED_DOCUMENTS_SQL = `SELECT * FROM (${FLEET_DOCUMENTS_SQL}) document WHERE decision IS NULL`;

const COUNT_SQL = `SELECT count(*)::integer FROM (${UNREVIEWED_DOCUMENTS_SQL}) document`;

const PAGE_SQL = `
  SELECT id AS "documentId", type, driver_id AS "driverId", full_name AS "driverName",
    submitted_at AS "submittedAt"
  FROM (${UNREVIEWED_DOCUMENTS_SQL}) document JOIN driver_profiles ON user_id = driver_id
  ORDER BY submitted_at, id LIMIT ${PAGE_SIZE} OFFSET $2`;

export async function listReviewQueue(
  context: Context,
  reviewerId: string,
  offset: number,
): Promise<ReviewQueuePage> {
  const company = await getReviewerCompany(context, reviewerId);
  const [rows, [{ count }]] = await Promise.all([
    context.database.query<QueueRow[]>(PAGE_SQL, [company.id, offset]),
    context.database.query<[{ count: number }]>(COUNT_SQL, [company.id]),
  ]);
  return {
    items: rows.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() })),
    totalCount: count,
    nextOffset: getNextOffset(offset, count),
  };
}
