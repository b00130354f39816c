import * as z from 'zod/mini';
import { isIsoDate, type IsoDate } from '../dates';
import { DOCUMENT_TYPES, LICENCE_CATEGORIES, requiresExpiryDate } from '../documentTypes';
import { MAX_DOCUMENT_NUMBER_LENGTH, MAX_NOTES_LENGTH, MAX_PAGE_COUNT } from '../limits';
import {
  createLineSchema,
  createOptionalSchema,
  createTextSchema,
  idSchema,
  optionalDateSchema,
  revisionSchema,
} from './fields';
import { documentFileSchema } from './files';
import { documentReviewSchema } from './reviews';

/** Spain also writes CE as C+E. */
const categorySchema = z.pipe(
  z.string().check(z.overwrite((text) => text.toUpperCase().replace(/[\s+]/g, ''))),
  z.enum(LICENCE_CATEGORIES),
);

const categoriesSchema = z.pipe(
  z.nullish(z.array(categorySchema)),
  z.transform((categories) =>
    LICENCE_CATEGORIES.filter((category) => categories?.includes(category)),
  ),
);

const fileIdsSchema = z.array(idSchema, 'page_count').check(
  z.minLength(1, 'page_count'),
  z.maxLength(MAX_PAGE_COUNT, 'page_count'),
  z.refine((ids) => new Set(ids).size === ids.length, 'invalid'),
);

const fieldsSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  number: createLineSchema(MAX_DOCUMENT_NUMBER_LENGTH),
  issueDate: optionalDateSchema,
  expiryDate: optionalDateSchema,
  categories: categoriesSchema,
  notes: createOptionalSchema(createTextSchema(MAX_NOTES_LENGTH)),
});
export type DocumentFields = z.output<typeof fieldsSchema>;

const addRequestSchema = z.extend(fieldsSchema, {
  id: idSchema,
  fileIds: fileIdsSchema,
  replacesId: z.nullish(idSchema),
});
export type AddDocumentRequest = z.output<typeof addRequestSchema>;

const editRequestSchema = z.extend(fieldsSchema, {
  revision: revisionSchema,
  fileIds: fileIdsSchema,
});
export type EditDocumentRequest = z.output<typeof editRequestSchema>;

function isExpiryAfterIssue({ issueDate, expiryDate }: DocumentFields): boolean {
  return (
    issueDate === null || expiryDate === null || expiryDate > issueDate || !isIsoDate(issueDate)
  );
}

function createDateChecks(today: IsoDate): z.core.$ZodCheck<DocumentFields>[] {
  return [
    z.refine<DocumentFields>(
      ({ type, expiryDate }) => expiryDate !== null || !requiresExpiryDate(type),
      { path: ['expiryDate'], error: 'required' },
    ),
    z.refine<DocumentFields>(({ issueDate }) => issueDate === null || issueDate <= today, {
      path: ['issueDate'],
      error: 'issue_date_in_future',
    }),
    z.refine<DocumentFields>(isExpiryAfterIssue, {
      path: ['expiryDate'],
      error: 'expiry_not_after_issue',
    }),
  ];
}

export function createDocumentFieldsSchema(today: IsoDate): typeof fieldsSchema {
  return fieldsSchema.check(...createDateChecks(today));
}

export function createAddDocumentRequestSchema(today: IsoDate): typeof addRequestSchema {
  return addRequestSchema.check(...createDateChecks(today));
}

export function createEditDocumentRequestSchema(today: IsoDate): typeof editRequestSchema {
  return editRequestSchema.check(...createDateChecks(today));
}

/** `version` deletes one version and makes the newest remaining one current; `all` deletes the chain. */
export const deleteDocumentQuerySchema = z.object({
  scope: z._default(z.enum(['version', 'all']), 'version'),
});
export type DeleteScope = z.output<typeof deleteDocumentQuerySchema>['scope'];

export const documentSchema = z.object({
  id: z.uuid(),
  /** Shared by every version of a document. It equals the `id` of version 1. */
  chainId: z.uuid(),
  type: z.enum(DOCUMENT_TYPES),
  number: z.string(),
  issueDate: z.nullable(z.iso.date()),
  expiryDate: z.nullable(z.iso.date()),
  categories: z.array(z.enum(LICENCE_CATEGORIES)),
  notes: z.nullable(z.string()),
  version: z.int(),
  isCurrent: z.boolean(),
  /** Starts at 1 and increases with each edit by the driver. A review does not change it. */
  revision: z.int(),
  /** The decision of the actively linked company; `unreviewed` without an active link. */
  reviewStatus: z.enum(['unreviewed', 'approved', 'rejected']),
  reviewReason: z.nullable(z.string()),
  /** Every decision on this version that the caller may see, newest first. */
  reviews: z.array(documentReviewSchema),
  files: z.array(documentFileSchema),
  /** When `expiryDate` was entered or last corrected. Reminders apply from then on. */
  expirySetAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type DocumentRecord = z.output<typeof documentSchema>;

/** Holds current and archived versions, so that the history is available offline. */
export const documentListSchema = z.object({ documents: z.array(documentSchema) });
