import * as z from 'zod/mini';
import { MANDATORY_TYPE_OPTIONS } from '../documentTypes';
import { normalizeIdentifier } from '../identifiers';
import { INVITE_CODE_LENGTH } from '../limits';
import { idSchema } from './fields';

export const inviteCodeRequestSchema = z.object({
  inviteCode: z
    .string('required')
    .check(
      z.overwrite(normalizeIdentifier),
      z.regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), 'invite_code_length'),
    ),
});

export const companyLinkRequestSchema = z.extend(inviteCodeRequestSchema, {
  selfieFileId: idSchema,
});
export type CompanyLinkRequest = z.output<typeof companyLinkRequestSchema>;

/** What a driver may know about a company. */
export const companySummarySchema = z.object({
  name: z.string(),
  mandatoryTypes: z.array(z.enum(MANDATORY_TYPE_OPTIONS)),
});
export type CompanySummary = z.output<typeof companySummarySchema>;

const existingLinkSchema = z.object({
  status: z.enum(['pending', 'approved', 'rejected']),
  reason: z.nullable(z.string()),
  company: companySummarySchema,
  requestedAt: z.iso.datetime(),
  decidedAt: z.nullable(z.iso.datetime()),
});
export type ExistingCompanyLink = z.output<typeof existingLinkSchema>;

/** A driver who never linked, unlinked or was removed has status `none`. */
export const companyLinkSchema = z.union([
  z.object({ status: z.literal('none'), reason: z.null() }),
  existingLinkSchema,
]);
export type CompanyLink = z.output<typeof companyLinkSchema>;

export const ACTIVE_LINK_STATUSES = ['pending', 'approved'] as const;
export type ActiveLinkStatus = (typeof ACTIVE_LINK_STATUSES)[number];

/** An active link gives the company access and applies its mandatory types. */
export function isActiveLink(
  link: CompanyLink | undefined,
): link is ExistingCompanyLink & { status: ActiveLinkStatus } {
  return link?.status === 'pending' || link?.status === 'approved';
}
