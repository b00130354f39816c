import * as v from 'valibot';
import type { IsoDate } from '../dates';
import { DOCUMENT_TYPES, LICENCE_CATEGORIES, requiresExpiryDate } from '../documentTypes';
import { MAX_DOCUMENT_NUMBER_LENGTH, MAX_NOTES_LENGTH, MAX_PAGE_COUNT } from '../limits';
import {
  createLineSchema,
  createOptionalSchema,
  createTextSchema,
  idSchema,
  integerSchema,
  isoDateSchema,
  optionalDateSchema,
  revisionSchema,
  timestampSchema,
} from './fields';
import { documentFileSchema } from './files';
import { documentReviewSchema } from './reviews';

/** Spain also writes CE as C+E. */
const categorySchema = v.pipe(
  v.string(),
  v.transform((text) => text.toUpperCase().replace(/[\s+]/g, '')),
  v.picklist(LICENCE_CATEGORIES),
);

const categoriesSchema = v.nullish(
  v.pipe(
    v.array(categorySchema),
    v.transform((categories) =>
      LICENCE_CATEGORIES.filter((category) => categories.includes(category)),
    ),
  ),
  [],
);

const fileIdsSchema = v.pipe(
  v.array(idSchema, 'page_count'),
  v.minLength(1, 'page_count'),
  v.maxLength(MAX_PAGE_COUNT, 'page_count'),
  v.check((ids) => new Set(ids).size === ids.length, 'invalid'),
);

const fieldsSchema = v.object({
  type: v.picklist(DOCUMENT_TYPES),
  number: createLineSchema(MAX_DOCUMENT_NUMBER_LENGTH),
  issueDate: optionalDateSchema,
  expiryDate: optionalDateSchema,
  categories: categoriesSchema,
  notes: createOptionalSchema(createTextSchema(MAX_NOTES_LENGTH)),
});
export type DocumentFields = v.InferOutput<typeof fieldsSchema>;

const addReferencesSchema = v.object({
  id: idSchema,
  fileIds: fileIdsSchema,
  replacesId: v.nullish(idSchema),
});
export type AddDocumentRequest = DocumentFields & v.InferOutput<typeof addReferencesSchema>;

const editReferencesSchema = v.object({ revision: revisionSchema, fileIds: fileIdsSchema });
export type EditDocumentRequest = DocumentFields & v.InferOutput<typeof editReferencesSchema>;

export function createDocumentFieldsSchema(
  today: IsoDate,
): v.GenericSchema<v.InferInput<typeof fieldsSchema>, DocumentFields> {
  const hasRequiredExpiry = ({ type, expiryDate }: DocumentFields): boolean =>
    expiryDate !== null || !requiresExpiryDate(type);
  const isIssuedByToday = ({ issueDate }: DocumentFields): boolean =>
    issueDate === null || issueDate <= today;
  const isExpiryAfterIssue = ({ issueDate, expiryDate }: DocumentFields): boolean =>
    issueDate === null || expiryDate === null || expiryDate > issueDate;

  return v.pipe(
    fieldsSchema,
    v.forward(v.check(hasRequiredExpiry, 'required'), ['expiryDate']),
    v.forward(v.check(isIssuedByToday, 'issue_date_in_future'), ['issueDate']),
    v.forward(v.check(isExpiryAfterIssue, 'expiry_not_after_issue'), ['expiryDate']),
  );
}

export function createAddDocumentRequestSchema(
  today: IsoDate,
): v.GenericSchema<unknown, AddDocumentRequest> {
  return v.intersect([createDocumentFieldsSchema(today), addReferencesSchema]);
}

export function createEditDocumentRequestSchema(
  today: IsoDate,
): v.GenericSchema<unknown, EditDocumentRequest> {
  return v.intersect([createDocumentFieldsSchema(today), editReferencesSchema]);
}

/** `version` deletes one version and makes the newest remaining one current; `all` deletes the chain. */
export const deleteDocumentQuerySchema = v.object({
  scope: v.optional(v.picklist(['version', 'all']), 'version'),
});
export type DeleteScope = v.InferOutput<typeof deleteDocumentQuerySchema>['scope'];

export const documentSchema = v.object({
  id: idSchema,
  /** Shared by every version of a document. It equals the `id` of version 1. */
  chainId: idSchema,
  type: v.picklist(DOCUMENT_TYPES),
  number: v.string(),
  issueDate: v.nullable(isoDateSchema),
  expiryDate: v.nullable(isoDateSchema),
  categories: v.array(v.picklist(LICENCE_CATEGORIES)),
  notes: v.nullable(v.string()),
  version: integerSchema,
  isCurrent: v.boolean(),
  /** Starts at 1 and increases with each edit by the driver. A review does not change it. */
  revision: integerSchema,
  /** The decision of the actively linked company; `unreviewed` without an active link. */
  reviewStatus: v.picklist(['unreviewed', 'approved', 'rejected']),
  reviewReason: v.nullable(v.string()),
  /** Every decision on this version that the caller may see, newest first. */
  reviews: v.array(documentReviewSchema),
  files: v.array(documentFileSchema),
  /** When `expiryDate` was entered or last corrected. Reminders apply from then on. */
  expirySetAt: timestampSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type DocumentRecord = v.InferOutput<typeof documentSchema>;

/** Holds current and archived versions, so that the history is available offline. */
export const documentListSchema = v.object({ documents: v.array(documentSchema) });
