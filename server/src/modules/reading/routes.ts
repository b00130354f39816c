import { pageReadingSchema, readingRequestSchema } from '@vigenta/core';
import { defineRoute } from '../../platform/http/route';
import type { RateLimit } from '../../platform/rateLimiter';
import { readUpload } from './service';

export const READINGS_PER_USER: RateLimit = {
  name: 'readings_per_user',
  maxCount: 60,
  windowSeconds: 10 * 60,
};

export const readingRoutes = [
  defineRoute({
    method: 'post',
    path: '/readings',
    summary: 'Suggest the fields printed on one page of a card. Nothing is stored',
    access: 'driver',
    rateLimit: READINGS_PER_USER,
    hasUpload: true,
    body: readingRequestSchema,
    response: { status: 200, schema: pageReadingSchema },
    handle: (context, { caller, body, upload }) =>
      readUpload(context, caller.userId, body.type, upload),
  }),
];
