import type { ErrorBody, ErrorCode } from '@vigenta/core';

type ErrorDetails = Pick<ErrorBody, 'fields' | 'missingFileIds'> & { retryAfterSeconds?: number };

/** A refusal whose `code` and `message` are sent to the caller. */
export class RequestError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
    this.details = details;
  }
}

/** One message for absent and for forbidden resources, so that a caller cannot tell them apart. */
export function createNotFoundError(): RequestError {
  return new RequestError('not_found', 'Resource not found.');
}

/** Returns the `code` of a Node.js, PostgreSQL or SMTP error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

/** A failed connection to a dual-stack host is an `AggregateError` with a code and no message. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof Error && error.message) || getErrorCode(error) || String(error);
}
