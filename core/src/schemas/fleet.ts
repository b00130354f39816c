import * as v from 'valibot';
import { DOCUMENT_TYPES, MANDATORY_TYPE_OPTIONS } from '../documentTypes';
import { GAUGE_COLORS, REQUIREMENT_STATUSES } from '../gauge';
import { MAX_NAME_LENGTH } from '../limits';
import { ACTIVE_LINK_STATUSES } from './companyLink';
import { documentSchema } from './documents';
import {
  createTextSchema,
  idSchema,
  integerSchema,
  integerTextSchema,
  isoDateSchema,
  timestampSchema,
} from './fields';
import { profileSchema } from './profile';

const MAX_OFFSET = 1_000_000;

/** `not_in_order`, `expiring` and `valid` select the drivers whose gauge is red, amber and green. */
export const DRIVER_FILTERS = ['all', 'pending', 'not_in_order', 'expiring', 'valid'] as const;
export type DriverFilter = (typeof DRIVER_FILTERS)[number];

const driverCountsSchema = v.object(v.entriesFromList(DRIVER_FILTERS, integerSchema));

export const paginationQuerySchema = v.object({
  offset: v.optional(v.pipe(integerTextSchema, v.maxValue(MAX_OFFSET)), '0'),
});

export const driverListQuerySchema = v.object({
  ...paginationQuerySchema.entries,
  filter: v.optional(v.picklist(DRIVER_FILTERS), 'all'),
  search: v.optional(createTextSchema(MAX_NAME_LENGTH), ''),
});
export type DriverListQuery = v.InferOutput<typeof driverListQuerySchema>;

const fleetDriverSchema = v.object({
  id: idSchema,
  fullName: v.string(),
  linkStatus: v.picklist(ACTIVE_LINK_STATUSES),
  validCount: integerSchema,
  totalCount: integerSchema,
  color: v.picklist(GAUGE_COLORS),
  requirements: v.array(
    v.object({
      type: v.picklist(MANDATORY_TYPE_OPTIONS),
      status: v.picklist(REQUIREMENT_STATUSES),
      expiryDate: v.nullable(isoDateSchema),
    }),
  ),
  unreviewedCount: integerSchema,
});
export type FleetDriver = v.InferOutput<typeof fleetDriverSchema>;

export const driverPageSchema = v.object({
  /** Worst gauge first. */
  drivers: v.array(fleetDriverSchema),
  /** For each filter, the number of drivers that match it and the search. */
  driverCounts: driverCountsSchema,
  nextOffset: v.nullable(integerSchema),
});
export type DriverPage = v.InferOutput<typeof driverPageSchema>;

export const driverDetailSchema = v.object({
  profile: profileSchema,
  link: v.object({
    status: v.picklist(ACTIVE_LINK_STATUSES),
    /** Changes when the driver applies again or edits the name or national ID. */
    revision: integerSchema,
    selfieFileId: idSchema,
    requestedAt: timestampSchema,
    decidedAt: v.nullable(timestampSchema),
  }),
  /** Current and archived versions. */
  documents: v.array(documentSchema),
});
export type DriverDetail = v.InferOutput<typeof driverDetailSchema>;

const fleetDocumentSchema = v.object({
  documentId: idSchema,
  type: v.picklist(DOCUMENT_TYPES),
  driverId: idSchema,
  driverName: v.string(),
});

export const fleetOverviewSchema = v.object({
  driverCounts: driverCountsSchema,
  unreviewedCount: integerSchema,
  /** The nearest expiries within the 60-day window, soonest first. */
  upcomingExpiries: v.array(
    v.object({ ...fleetDocumentSchema.entries, expiryDate: isoDateSchema }),
  ),
  /** For each type, the number of drivers who hold one that is neither expired nor rejected. */
  holderCounts: v.object(v.entriesFromList(MANDATORY_TYPE_OPTIONS, integerSchema)),
});
export type FleetOverview = v.InferOutput<typeof fleetOverviewSchema>;

export const reviewQueuePageSchema = v.object({
  /** Current unreviewed documents, oldest first. */
  items: v.array(v.object({ ...fleetDocumentSchema.entries, submittedAt: timestampSchema })),
  totalCount: integerSchema,
  nextOffset: v.nullable(integerSchema),
});
export type ReviewQueuePage = v.InferOutput<typeof reviewQueuePageSchema>;
