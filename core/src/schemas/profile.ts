import * as v from 'valibot';
import { parseBirthDate, type IsoDate } from '../dates';
import {
  hasSpanishIdFormat,
  isValidSpanishId,
  normalizeIdentifier,
  parsePhoneNumber,
} from '../identifiers';
import { MAX_ADDRESS_LENGTH, MAX_ID_LENGTH, MAX_NAME_LENGTH, MIN_ID_LENGTH } from '../limits';
import { createLineSchema, emailSchema, isoDateSchema, isStorableText } from './fields';

export const EMPLOYMENT_TYPES = ['self_employed', 'fleet'] as const;

export const profileSchema = v.object({
  fullName: v.string(),
  nationalId: v.string(),
  birthDate: isoDateSchema,
  taxId: v.string(),
  taxAddress: v.string(),
  phone: v.string(),
  contactEmail: v.string(),
  employment: v.picklist(EMPLOYMENT_TYPES),
});
export type Profile = v.InferOutput<typeof profileSchema>;

export const taxIdSchema = v.pipe(
  v.string('required'),
  v.transform(normalizeIdentifier),
  v.nonEmpty('required'),
  v.minLength(MIN_ID_LENGTH, 'id_length'),
  v.maxLength(MAX_ID_LENGTH, 'id_length'),
  v.check(isStorableText, 'invalid_characters'),
);

const nationalIdSchema = v.pipe(
  taxIdSchema,
  v.check((id) => !hasSpanishIdFormat(id) || isValidSpanishId(id), 'id_check_letter'),
);

const phoneSchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.nonEmpty('required'),
  v.transform(parsePhoneNumber),
  v.string('invalid_phone'),
);

export function createProfileRequestSchema(today: IsoDate): v.GenericSchema<Profile> {
  return v.object({
    fullName: createLineSchema(MAX_NAME_LENGTH),
    nationalId: nationalIdSchema,
    birthDate: v.pipe(
      v.string('required'),
      v.trim(),
      v.nonEmpty('required'),
      v.transform((text) => parseBirthDate(text, today)),
      v.string('invalid_date'),
      v.check((date) => date < today, 'birth_date_not_past'),
    ),
    taxId: taxIdSchema,
    taxAddress: createLineSchema(MAX_ADDRESS_LENGTH),
    phone: phoneSchema,
    contactEmail: emailSchema,
    employment: v.picklist(EMPLOYMENT_TYPES, 'required'),
  });
}

type Identity = Pick<Profile, 'fullName' | 'nationalId'>;

/** A company approves a name and an ID, so a change to either requires a new review. */
export function hasIdentityChanged(previous: Identity, next: Identity): boolean {
  return previous.fullName !== next.fullName || previous.nationalId !== next.nationalId;
}
