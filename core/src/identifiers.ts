import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { validate as validateDni } from 'stdnum/lib/cjs/es/dni.js';
import { validate as validateNie } from 'stdnum/lib/cjs/es/nie.js';

const DNI_PATTERN = /^\d{8}[A-Z]$/;
const NIE_PATTERN = /^[XYZ]\d{7}[A-Z]$/;
/** Zero-width and direction marks, which text copied from a chat or a web page can contain. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Normalizes a national ID, tax ID or invite code. */
export function normalizeIdentifier(text: string): string {
  return text
    .toUpperCase()
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[\s.\u2010-\u2015-]/g, '');
}

export function hasSpanishIdFormat(identifier: string): boolean {
  return DNI_PATTERN.test(identifier) || NIE_PATTERN.test(identifier);
}

/** True for a DNI or NIE whose check letter is correct. */
export function isValidSpanishId(identifier: string): boolean {
  if (DNI_PATTERN.test(identifier)) return validateDni(identifier).isValid;
  return NIE_PATTERN.test(identifier) && validateNie(identifier).isValid;
}

/** Returns the number in E.164. A number without a country code is Spanish. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.replace(/\s/g, ' '), 'ES');
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}
