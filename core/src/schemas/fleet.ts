import * as z from 'zod/mini';
import { DOCUMENT_TYPES, MANDATORY_TYPE_OPTIONS } from '../documentTypes';
import { GAUGE_COLORS, REQUIREMENT_STATUSES } from '../gauge';
import { MAX_NAME_LENGTH } from '../limits';
import { ACTIVE_LINK_STATUSES } from './companyLink';
import { documentSchema } from './documents';
import { createTextSchema } from './fields';
import { profileSchema } from './profile';

const MAX_OFFSET = 1_000_000;

/** `not_in_order`, `expiring` and `valid` select the drivers whose gauge is red, amber and green. */
export const DRIVER_FILTERS = ['all', 'pending', 'not_in_order', 'expiring', 'valid'] as const;
export type DriverFilter = (typeof DRIVER_FILTERS)[number];

const driverCountsSchema = z.record(z.enum(DRIVER_FILTERS), z.int());

export const paginationQuerySchema = z.object({
  offset: z._default(z.coerce.number().check(z.int(), z.gte(0), z.lte(MAX_OFFSET)), 0),
});

export const driverListQuerySchema = z.extend(paginationQuerySchema, {
  filter: z._default(z.enum(DRIVER_FILTERS), 'all'),
  search: z._default(createTextSchema(MAX_NAME_LENGTH), ''),
});
export type DriverListQuery = z.output<typeof driverListQuerySchema>;

const fleetDriverSchema = z.object({
  id: z.uuid(),
  fullName: z.string(),
  linkStatus: z.enum(ACTIVE_LINK_STATUSES),
  validCount: z.int(),
  totalCount: z.int(),
  color: z.enum(GAUGE_COLORS),
  requirements: z.array(
    z.object({
      type: z.enum(MANDATORY_TYPE_OPTIONS),
      status: z.enum(REQUIREMENT_STATUSES),
      expiryDate: z.nullable(z.iso.date()),
    }),
  ),
  unreviewedCount: z.int(),
});
export type FleetDriver = z.output<typeof fleetDriverSchema>;

export const driverPageSchema = z.object({
  /** Worst gauge first. */
  drivers: z.array(fleetDriverSchema),
  /** For each filter, the number of drivers that match it and the search. */
  driverCounts: driverCountsSchema,
  nextOffset: z.nullable(z.int()),
});
export type DriverPage = z.output<typeof driverPageSchema>;

export const driverDetailSchema = z.object({
  profile: profileSchema,
  link: z.object({
    status: z.enum(ACTIVE_LINK_STATUSES),
    /** Changes when the driver applies again or edits the name or national ID. */
    revision: z.int(),
    selfieFileId: z.uuid(),
    requestedAt: z.iso.datetime(),
    decidedAt: z.nullable(z.iso.datetime()),
  }),
  /** Current and archived versions. */
  documents: z.array(documentSchema),
});
export type DriverDetail = z.output<typeof driverDetailSchema>;

const fleetDocumentSchema = z.object({
  documentId: z.uuid(),
  type: z.enum(DOCUMENT_TYPES),
  driverId: z.uuid(),
  driverName: z.string(),
});

export const fleetOverviewSchema = z.object({
  driverCounts: driverCountsSchema,
  unreviewedCount: z.int(),
  /** The nearest expiries within the 60-day window, soonest first. */
  upcomingExpiries: z.array(z.extend(fleetDocumentSchema, { expiryDate: z.iso.date() })),
  /** For each type, the number of drivers who hold one that is neither expired nor rejected. */
  holderCounts: z.record(z.enum(MANDATORY_TYPE_OPTIONS), z.int()),
});
export type FleetOverview = z.output<typeof fleetOverviewSchema>;

export const reviewQueuePageSchema = z.object({
  /** Current unreviewed documents, oldest first. */
  items: z.array(z.extend(fleetDocumentSchema, { submittedAt: z.iso.datetime() })),
  totalCount: z.int(),
  nextOffset: z.nullable(z.int()),
});
export type ReviewQueuePage = z.output<typeof reviewQueuePageSchema>;
