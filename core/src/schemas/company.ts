import * as v from 'valibot';
import { MANDATORY_TYPE_OPTIONS } from '../documentTypes';
import { companySummarySchema } from './companyLink';
import { idSchema } from './fields';

export const companySchema = v.object({
  ...companySummarySchema.entries,
  id: idSchema,
  taxId: v.string(),
  inviteCode: v.string(),
});
export type Company = v.InferOutput<typeof companySchema>;

export const mandatoryTypesRequestSchema = v.object({
  mandatoryTypes: v.pipe(
    v.array(v.picklist(MANDATORY_TYPE_OPTIONS)),
    v.minLength(1, 'mandatory_types_empty'),
    v.transform((types) => MANDATORY_TYPE_OPTIONS.filter((type) => types.includes(type))),
  ),
});
