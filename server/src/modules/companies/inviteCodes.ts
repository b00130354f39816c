import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@vigenta/core';
import type { RateLimit } from '../../platform/rateLimiter';

/** Omits the look-alike characters 0, O, 1, I and L. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const INVITE_CODE_ATTEMPTS_PER_USER: RateLimit = {
  name: 'invite_code_attempts_per_user',
  maxCount: 20,
  windowSeconds: 60 * 60,
};

export function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
}
