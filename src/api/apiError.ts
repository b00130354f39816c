import type { ErrorBody, ErrorCode } from '@vigenta/core';

/** `network_unavailable` covers no connection, a timeout, and a response that is not from the API. */
export type ApiErrorCode = ErrorCode | 'network_unavailable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: Pick<ErrorBody, 'fields' | 'missingFileIds'>;

  constructor(code: ApiErrorCode, message: string, details: ApiError['details'] = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}
