import { MANDATORY_TYPE_OPTIONS, type FleetOverview } from '@vigenta/core';
import type { Context } from '../../platform/context';
import { getReviewerCompany } from '../companies/companySettings';
import { getUserToday } from '../notifications/prefs';
import {
  DRIVER_COUNTS_SQL,
  FLEET_DOCUMENTS_SQL,
  FLEET_GAUGES_SQL,
  getGaugeParameters,
} from './fleetSql';

const MAX_UPCOMING_COUNT = 20;

const holderCountArguments = MANDATORY_TYPE_OPTIONS.map(
  (type) => `'${type}', count(*) FILTER (WHERE type = '${type}')`,
);

const OVERVIEW_SQL = `
  WITH fleet_documents AS (${FLEET_DOCUMENTS_SQL})
  SELECT (SELECT ${DRIVER_COUNTS_SQL} FROM (${FLEET_GAUGES_SQL}) gauge) AS "driverCounts",
    (SELECT count(*)::integer FROM fleet_documents WHERE decision IS NULL) AS "unreviewedCount",
    array_to_json(ARRAY(
      SELECT json_build_object('documentId', id, 'type', type, 'driverId', driver_id,
        'driverName', full_name, 'expiryDate', expiry_date)
      FROM fleet_documents JOIN driver_profiles ON user_id = driver_id
      WHERE expiry_date BETWEEN $3 AND $4
      ORDER BY expiry_date, search_name, id LIMIT ${MAX_UPCOMING_COUNT}
    )) AS "upcomingExpiries",
    (
      SELECT json_build_object(${holderCountArguments.join(', ')})
      FROM (
        SELECT DISTINCT driver_id, type FROM fleet_documents
        WHERE expiry_date >= $3 AND decision IS DISTINCT FROM 'rejected'
      ) holder
    ) AS "holderCounts"`;

export async function getFleetOverview(
  context: Context,
  reviewerId: string,
): Promise<FleetOverview> {
  const company = await getReviewerCompany(context, reviewerId);
  const parameters = getGaugeParameters(company, await getUserToday(context, reviewerId));
  const [overview] = await context.database.query<[FleetOverview]>(OVERVIEW_SQL, parameters);
  return overview;
}
