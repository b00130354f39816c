import type { RateLimit } from '../../platform/rateLimiter';

/** High enough for a depot, or a mobile carrier's NAT, whose drivers share one IP address. */
export const AUTH_REQUESTS_PER_IP: RateLimit = {
  name: 'auth_requests_per_ip',
  maxCount: 1000,
  windowSeconds: 10 * 60,
};

export const CODES_PER_EMAIL: RateLimit = {
  name: 'codes_per_email',
  maxCount: 10,
  windowSeconds: 60 * 60,
};

/** A successful sign-in, by password or by code, resets the count. */
export const PASSWORD_ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'password_attempts_per_email',
  maxCount: 10,
  windowSeconds: 15 * 60,
};
