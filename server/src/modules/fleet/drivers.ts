import {
  computeGauge,
  normalizeIdentifier,
  type Company,
  type DocumentSummary,
  type DriverDetail,
  type DriverFilter,
  type DriverListQuery,
  type DriverPage,
  type FleetDriver,
  type IsoDate,
} from '@vigenta/core';
import type { Context } from '../../platform/context';
import { requireReviewerAccess } from '../companies/activeLinks';
import { getReviewerCompany } from '../companies/companySettings';
import { listDocumentRecords } from '../documents/queries';
import { getUserToday } from '../notifications/prefs';
import { normalizeSearchText } from '../profiles/searchText';
import { getProfile } from '../profiles/service';
import {
  DRIVER_COUNTS_SQL,
  FILTER_CONDITION_SQL,
  FLEET_DOCUMENTS_SQL,
  FLEET_GAUGES_SQL,
  getGaugeParameters,
} from './fleetSql';
import { getNextOffset, PAGE_SIZE } from './pagination';

type DriverIdentity = Pick<FleetDriver, 'id' | 'fullName' | 'linkStatus'>;
type DriverDocument = DocumentSummary & { driverId: string };
type PageRow = Pick<DriverPage, 'driverCounts'> & { drivers: DriverIdentity[] };

/** $5 holds a LIKE pattern for each search word, $6 one for the national ID, and $7 the offset. */
function buildPageSql(filter: DriverFilter): string {
  return `
    WITH matches AS (
      SELECT gauge.*, profile.full_name, profile.search_name
      FROM (${FLEET_GAUGES_SQL}) gauge
      JOIN driver_profiles profile ON profile.user_id = gauge.driver_id
      WHERE profile.search_name LIKE ALL ($5) OR profile.national_id LIKE $6
    )
    SELECT (SELECT ${DRIVER_COUNTS_SQL} FROM matches) AS "driverCounts",
      array_to_json(ARRAY(
        SELECT json_build_object('id', driver_id, 'fullName', full_name, 'linkStatus', status)
        FROM matches WHERE ${FILTER_CONDITION_SQL[filter]}
        ORDER BY valid_count, color = 'green', search_name, driver_id
        LIMIT ${PAGE_SIZE} OFFSET $7
      )) AS drivers`;
}

const PAGE_DOCUMENTS_SQL = `
  SELECT driver_id AS "driverId", type, expiry_date AS "expiryDate", true AS "isCurrent",
    coalesce(decision, 'unreviewed') AS "reviewStatus"
  FROM (${FLEET_DOCUMENTS_SQL}) document WHERE driver_id = ANY($2)`;

function toSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

function toFleetDriver(
  driver: DriverIdentity,
  pageDocuments: DriverDocument[],
  company: Company,
  today: IsoDate,
): FleetDriver {
  const documents = pageDocuments.filter(({ driverId }) => driverId === driver.id);
  const gauge = computeGauge(documents, company.mandatoryTypes, today);
  return {
    ...driver,
    ...gauge,
    requirements: gauge.requirements.map(({ type, status, document }) => ({
      type,
      status,
      expiryDate: document?.expiryDate ?? null,
    })),
    unreviewedCount: documents.filter(({ reviewStatus }) => reviewStatus === 'unreviewed').length,
  };
}

export async function listDrivers(
  context: Context,
  reviewerId: string,
  { filter, search, offset }: DriverListQuery,
): Promise<DriverPage> {
  const { database } = context;
  const company = await getReviewerCompany(context, reviewerId);
  const today = await getUserToday(context, reviewerId);
  const [{ driverCounts, drivers }] = await database.query<[PageRow]>(buildPageSql(filter), [
    ...getGaugeParameters(company, today),
    normalizeSearchText(search).split(/\s+/).map(toSubstringPattern),
    toSubstringPattern(normalizeIdentifier(search) || search),
    offset,
  ]);
  const documents = await database.query<DriverDocument[]>(PAGE_DOCUMENTS_SQL, [
    company.id,
    drivers.map(({ id }) => id),
  ]);
  return {
    drivers: drivers.map((driver) => toFleetDriver(driver, documents, company, today)),
    driverCounts,
    nextOffset: getNextOffset(offset, driverCounts[filter]),
  };
}

export async function getDriverDetail(
  context: Context,
  reviewerId: string,
  driverId: string,
): Promise<DriverDetail> {
  const { manager } = context.database;
  const link = await requireReviewerAccess(manager, reviewerId, driverId);
  return {
    profile: await getProfile(context, driverId),
    link: {
      status: link.status,
      revision: link.revision,
      selfieFileId: link.selfieFileId,
      requestedAt: link.requestedAt.toISOString(),
      decidedAt: link.decidedAt?.toISOString() ?? null,
    },
    documents: await listDocumentRecords(manager, driverId, link.companyId),
  };
}
