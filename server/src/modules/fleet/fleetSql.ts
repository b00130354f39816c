import {
  addDays,
  DRIVER_FILTERS,
  EXPIRY_WINDOW_DAYS,
  type Company,
  type DriverFilter,
  type IsoDate,
} from '@vigenta/core';

/** The current documents of the drivers linked to company $1, each with that company's decision. */
export const FLEET_DOCUMENTS_SQL = `
  SELECT document.id, document.driver_id, document.type, document.expiry_date,
    document.submitted_at, review.decision
  FROM company_links link
  JOIN documents document ON document.driver_id = link.driver_id AND document.is_current
  LEFT JOIN document_reviews review
    ON review.document_id = document.id AND review.company_id = $1 AND review.is_effective
  WHERE link.company_id = $1 AND link.status IN ('pending', 'approved')`;

/**
 * The gauge of every linked driver, for sorting, filtering and counting a fleet without loading its
 * documents. A property test holds it equal to core's `computeGauge`. Each mandatory type is one
 * bit, so `bit_or` counts distinct types without a sort. Takes `getGaugeParameters`.
 */
export const FLEET_GAUGES_SQL = `
  SELECT link.driver_id, link.status,
    bit_count(coalesce(met_types, 0)::bit(8)) AS valid_count,
    CASE (1 << cardinality($2::text[])) - 1
      WHEN valid_types THEN 'green' WHEN met_types THEN 'amber' ELSE 'red'
    END AS color
  FROM company_links link
  LEFT JOIN (
    SELECT driver_id,
      bit_or(1 << array_position($2, type) - 1) AS met_types,
      bit_or(1 << array_position($2, type) - 1) FILTER (WHERE expiry_date > $4) AS valid_types
    FROM (${FLEET_DOCUMENTS_SQL}) document
    WHERE type = ANY($2) AND expiry_date >= $3 AND decision IS DISTINCT FROM 'rejected'
    GROUP BY driver_id
  ) coverage ON coverage.driver_id = link.driver_id
  WHERE link.company_id = $1 AND link.status IN ('pending', 'approved')`;

export function getGaugeParameters(company: Company, today: IsoDate): unknown[] {
  return [company.id, company.mandatoryTypes, today, addDays(today, EXPIRY_WINDOW_DAYS)];
}

/** Conditions on a row of `FLEET_GAUGES_SQL`. */
export const FILTER_CONDITION_SQL: Record<DriverFilter, string> = {
  all: 'true',
  pending: "status = 'pending'",
  not_in_order: "color = 'red'",
  expiring: "color = 'amber'",
  valid: "color = 'green'",
};

const countArguments = DRIVER_FILTERS.map(
  (filter) => `'${filter}', count(*) FILTER (WHERE ${FILTER_CONDITION_SQL[filter]})`,
);

/** Aggregates rows of `FLEET_GAUGES_SQL` into `driverCounts`. */
export const DRIVER_COUNTS_SQL = `json_build_object(${countArguments.join(', ')})`;
