import * as v from 'valibot';
import { isIsoDate, parseDate } from '../dates';
import { MAX_EMAIL_LENGTH } from '../limits';

const MAX_INT32 = 2 ** 31 - 1;

/** PostgreSQL rejects NUL in text, and an unpaired surrogate in JSON. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

export type TextSchema = v.GenericSchema<string>;

export function createTextSchema(maxLength: number): TextSchema {
  return v.pipe(
    v.string('required'),
    v.trim(),
    v.normalize(),
    v.maxLength(maxLength, 'too_long'),
    v.check(isStorableText, 'invalid_characters'),
  );
}

/** A required single-line value. Each run of whitespace becomes one space. */
export function createLineSchema(maxLength: number): TextSchema {
  return v.pipe(
    createTextSchema(maxLength),
    v.transform((text) => text.replace(/\s+/g, ' ')),
    v.nonEmpty('required'),
  );
}

/** Accepts an absent, null or blank value, and outputs null for each. */
export function createOptionalSchema(schema: TextSchema) {
  return v.nullish(
    v.pipe(
      schema,
      v.transform((text) => text || null),
    ),
    '',
  );
}

export const integerSchema = v.pipe(v.number(), v.integer());
export const isoDateSchema = v.pipe(v.string(), v.isoDate());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const revisionSchema = v.pipe(integerSchema, v.minValue(1), v.maxValue(MAX_INT32));

/** A non-negative integer in a URL or an environment variable. */
export const integerTextSchema = v.pipe(v.string(), v.digits(), v.toNumber());

export const emailSchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('required'),
  v.maxLength(MAX_EMAIL_LENGTH, 'too_long'),
  v.rfcEmail('invalid_email'),
  // RFC 5322 allows a domain without a dot, which in practice is a typing error.
  v.regex(/\.[a-z0-9-]{2,63}$/, 'invalid_email'),
);

export const optionalDateSchema = createOptionalSchema(
  v.pipe(
    v.string('invalid_date'),
    v.trim(),
    v.transform((text) => parseDate(text) ?? text),
    v.check((text) => text === '' || isIsoDate(text), 'invalid_date'),
  ),
);
