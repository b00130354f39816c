import { getFieldErrors } from '@vigenta/core';
import type * as z from 'zod/mini';
import { ApiError } from '../../src/api/apiError';

export function parseRequest<T>(schema: z.ZodMiniType<T>, request: unknown): T {
  const result = schema.safeParse(request);
  if (result.success) return result.data;
  throw new ApiError('invalid_request', 'The request has invalid fields', {
    fields: getFieldErrors(result.error),
  });
}
