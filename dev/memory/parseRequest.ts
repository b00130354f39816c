import { getFieldErrors } from '@vigenta/core';
import * as v from 'valibot';
import { ApiError } from '../../src/api/apiError';

export function parseRequest<T>(schema: v.GenericSchema<unknown, T>, request: unknown): T {
  const result = v.safeParse(schema, request);
  if (result.success) return result.output;
  throw new ApiError('invalid_request', 'The request has invalid fields', {
    fields: getFieldErrors(result.issues),
  });
}
