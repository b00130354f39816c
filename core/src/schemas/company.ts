import * as z from 'zod/mini';
import { MANDATORY_TYPE_OPTIONS } from '../documentTypes';
import { companySummarySchema } from './companyLink';

export const companySchema = z.extend(companySummarySchema, {
  id: z.uuid(),
  taxId: z.string(),
  inviteCode: z.string(),
});
export type Company = z.output<typeof companySchema>;

export const mandatoryTypesRequestSchema = z.object({
  mandatoryTypes: z.array(z.enum(MANDATORY_TYPE_OPTIONS)).check(
    z.minLength(1, 'mandatory_types_empty'),
    z.overwrite((types) => MANDATORY_TYPE_OPTIONS.filter((type) => types.includes(type))),
  ),
});
