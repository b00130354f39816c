import { normalizeIdentifier } from '@vigenta/core';
import { formatWithMask } from 'react-native-mask-input';

const MASK_CHARACTERS: Record<string, RegExp> = { '9': /\d/, X: /[A-Z0-9]/ };

// A mask drops every character that does not fit, so each function masks only text that fits whole.
function applyMask(text: string, pattern: string): string {
  const mask = [...pattern].map((character) => MASK_CHARACTERS[character] ?? character);
  return formatWithMask({ text, mask }).masked;
}

/** Adds slashes while only digits are typed. Any other spelling is left for `parseDate`. */
export function maskDate(text: string): string {
  // "20/27-" is the start of a year-first date that the mask has split.
  if (/^(19|20)\/(1[3-9]|[2-9]\d)[-/.]$/.test(text)) return text.replace('/', '');
  return /^(\d{3,8}|\d\d\/\d{3,6})$/.test(text) ? applyMask(text, '99/99/9999') : text;
}

/** Groups the digits of a Spanish number, and leaves a foreign one as typed. */
export function maskPhoneNumber(text: string): string {
  const compactText = text.replace(/\s/g, '');
  if (/^[6-9]\d{0,8}$/.test(compactText)) return applyMask(compactText, '999 99 99 99');
  if (/^\+34\d{1,9}$/.test(compactText)) return applyMask(compactText, '+34 999 99 99 99');
  return text;
}

export function maskInviteCode(text: string): string {
  return applyMask(normalizeIdentifier(text), 'XXXX-XXXX');
}
