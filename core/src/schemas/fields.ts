import * as z from 'zod/mini';
import { isIsoDate, parseDate } from '../dates';
import { MAX_EMAIL_LENGTH } from '../limits';

const MAX_INT32 = 2 ** 31 - 1;

/** PostgreSQL rejects NUL in text, and an unpaired surrogate in JSON. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

export function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z
    .string('required')
    .check(
      z.trim(),
      z.normalize(),
      z.maxLength(maxLength, 'too_long'),
      z.refine(isStorableText, 'invalid_characters'),
    );
}

/** A required single-line value. Each run of whitespace becomes one space. */
export function createLineSchema(maxLength: number): z.ZodMiniString<string> {
  return createTextSchema(maxLength).check(
    z.overwrite((text) => text.replace(/\s+/g, ' ')),
    z.minLength(1, 'required'),
  );
}

/** Accepts an absent, null or blank value, and outputs null for each. */
export function createOptionalSchema(schema: z.ZodMiniString<string>) {
  return z.pipe(
    z.nullish(schema),
    z.transform((text): string | null => text || null),
  );
}

export const idSchema = z.uuid().check(z.toLowerCase());

export const revisionSchema = z.int().check(z.gte(1), z.lte(MAX_INT32));

export const emailSchema = z
  .string('required')
  .check(
    z.trim(),
    z.toLowerCase(),
    z.minLength(1, 'required'),
    z.maxLength(MAX_EMAIL_LENGTH, { error: 'too_long', abort: true }),
    z.regex(z.regexes.email, 'invalid_email'),
  );

export const optionalDateSchema = createOptionalSchema(
  z.string('invalid_date').check(
    z.trim(),
    z.overwrite((text) => parseDate(text) ?? text),
    z.refine((text) => text === '' || isIsoDate(text), 'invalid_date'),
  ),
);
