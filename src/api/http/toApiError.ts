import { ERROR_STATUS_BY_CODE, errorBodySchema } from '@vigenta/core';
import { isAxiosError } from 'axios';
import * as v from 'valibot';
import { ApiError } from '../apiError';

/** The result omits the axios error, because its request config contains the tokens. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error) || error.response === undefined) {
    return new ApiError('network_unavailable', `The request got no response: ${String(error)}`);
  }
  const { status, data } = error.response;
  const errorBody = v.safeParse(errorBodySchema, data);
  if (errorBody.success) {
    const { code, message, ...details } = errorBody.output;
    return new ApiError(code, message, details);
  }
  if (status === ERROR_STATUS_BY_CODE.file_too_large) {
    return new ApiError('file_too_large', 'A proxy refused the request body with status 413');
  }
  return createUnexpectedResponseError(status);
}

/** For a response from a captive portal or a proxy, which means that the API was not reached. */
export function createUnexpectedResponseError(status: number): ApiError {
  return new ApiError(
    'network_unavailable',
    `The response with status ${status} does not have the API's format`,
  );
}
