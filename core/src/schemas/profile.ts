import * as z from 'zod/mini';
import { isIsoDate, parseBirthDate, type IsoDate } from '../dates';
import {
  hasSpanishIdFormat,
  isValidSpanishId,
  normalizeIdentifier,
  parsePhoneNumber,
} from '../identifiers';
import { MAX_ADDRESS_LENGTH, MAX_ID_LENGTH, MAX_NAME_LENGTH, MIN_ID_LENGTH } from '../limits';
import { createLineSchema, emailSchema, isStorableText } from './fields';

export const EMPLOYMENT_TYPES = ['self_employed', 'fleet'] as const;

export const profileSchema = z.object({
  fullName: z.string(),
  nationalId: z.string(),
  birthDate: z.iso.date(),
  taxId: z.string(),
  taxAddress: z.string(),
  phone: z.string(),
  contactEmail: z.string(),
  employment: z.enum(EMPLOYMENT_TYPES),
});
export type Profile = z.output<typeof profileSchema>;

export const taxIdSchema = z
  .string('required')
  .check(
    z.overwrite(normalizeIdentifier),
    z.minLength(1, 'required'),
    z.minLength(MIN_ID_LENGTH, 'id_length'),
    z.maxLength(MAX_ID_LENGTH, 'id_length'),
    z.refine(isStorableText, 'invalid_characters'),
  );

const nationalIdSchema = taxIdSchema.check(
  z.refine((id) => !hasSpanishIdFormat(id) || isValidSpanishId(id), 'id_check_letter'),
);

const phoneSchema = z.string('required').check(
  z.trim(),
  z.minLength(1, 'required'),
  z.overwrite((text) => parsePhoneNumber(text) ?? text),
  z.refine((text) => parsePhoneNumber(text) !== null, 'invalid_phone'),
);

export function createProfileRequestSchema(today: IsoDate): z.ZodMiniType<Profile, Profile> {
  return z.object({
    fullName: createLineSchema(MAX_NAME_LENGTH),
    nationalId: nationalIdSchema,
    birthDate: z.string('required').check(
      z.trim(),
      z.minLength(1, 'required'),
      z.overwrite((text) => parseBirthDate(text, today) ?? text),
      z.refine(isIsoDate, 'invalid_date'),
      z.refine((date) => date < today, 'birth_date_not_past'),
    ),
    taxId: taxIdSchema,
    taxAddress: createLineSchema(MAX_ADDRESS_LENGTH),
    phone: phoneSchema,
    contactEmail: emailSchema,
    employment: z.enum(EMPLOYMENT_TYPES, 'required'),
  });
}

type Identity = Pick<Profile, 'fullName' | 'nationalId'>;

/** A company approves a name and an ID, so a change to either requires a new review. */
export function hasIdentityChanged(previous: Identity, next: Identity): boolean {
  return previous.fullName !== next.fullName || previous.nationalId !== next.nationalId;
}
