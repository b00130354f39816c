import * as v from 'valibot';
import { MANDATORY_TYPE_OPTIONS } from '../documentTypes';
import { normalizeIdentifier } from '../identifiers';
import { INVITE_CODE_LENGTH } from '../limits';
import { idSchema, timestampSchema } from './fields';

export const inviteCodeRequestSchema = v.object({
  inviteCode: v.pipe(
    v.string('required'),
    v.transform(normalizeIdentifier),
    v.regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), 'invite_code_length'),
  ),
});

export const companyLinkRequestSchema = v.object({
  ...inviteCodeRequestSchema.entries,
  selfieFileId: idSchema,
});
export type CompanyLinkRequest = v.InferOutput<typeof companyLinkRequestSchema>;

/** What a driver may know about a company. */
export const companySummarySchema = v.object({
  name: v.string(),
  mandatoryTypes: v.array(v.picklist(MANDATORY_TYPE_OPTIONS)),
});
export type CompanySummary = v.InferOutput<typeof companySummarySchema>;

const existingLinkSchema = v.object({
  status: v.picklist(['pending', 'approved', 'rejected']),
  reason: v.nullable(v.string()),
  company: companySummarySchema,
  requestedAt: timestampSchema,
  decidedAt: v.nullable(timestampSchema),
});
export type ExistingCompanyLink = v.InferOutput<typeof existingLinkSchema>;

/** A driver who never linked, unlinked or was removed has status `none`. */
export const companyLinkSchema = v.union([
  v.object({ status: v.literal('none'), reason: v.null() }),
  existingLinkSchema,
]);
export type CompanyLink = v.InferOutput<typeof companyLinkSchema>;

export const ACTIVE_LINK_STATUSES = ['pending', 'approved'] as const;
export type ActiveLinkStatus = (typeof ACTIVE_LINK_STATUSES)[number];

/** An active link gives the company access and applies its mandatory types. */
export function isActiveLink(
  link: CompanyLink | undefined,
): link is ExistingCompanyLink & { status: ActiveLinkStatus } {
  return link?.status === 'pending' || link?.status === 'approved';
}
