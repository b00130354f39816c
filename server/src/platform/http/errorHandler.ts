import { ERROR_STATUS_BY_CODE, type ErrorBody } from '@vigenta/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';
import { createNotFoundError, getErrorCode, getErrorMessage, RequestError } from '../errors';
import { MAX_JSON_BODY_BYTES } from './router';

const TRANSIENT_SYSTEM_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN|NOSPC|DQUOT|FBIG)$/;
/** The SQLSTATE classes for a lost connection, a deadlock, exhausted resources and a shutdown. */
const TRANSIENT_SQL_STATE = /^(08|40|53|57)\w{3}$/;
/** pg reports these without a code. */
const TRANSIENT_PG_MESSAGE = /^Connection terminated|^timeout exceeded|is not queryable$/;
const FOREIGN_KEY_VIOLATION_SQL_STATE = '23503';

function isTransientError(error: unknown): boolean {
  const code = getErrorCode(error) ?? '';
  return (
    TRANSIENT_SYSTEM_CODE.test(code) ||
    TRANSIENT_SQL_STATE.test(code) ||
    TRANSIENT_PG_MESSAGE.test(getErrorMessage(error)) ||
    // TypeORM releases the query runner of a transaction whose connection is lost.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  );
}

/** Returns null unless the request is at fault. Express marks such errors with a 4xx `status`. */
function toRequestError(error: unknown): RequestError | null {
  if (error instanceof RequestError) return error;
  // The caller's account or session was deleted while the request was in flight.
  if (getErrorCode(error) === FOREIGN_KEY_VIOLATION_SQL_STATE) return createNotFoundError();
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new RequestError('body_too_large', `The body exceeds ${MAX_JSON_BODY_BYTES} bytes.`);
  }
  return status < 500
    ? new RequestError('invalid_request', 'The URL or the JSON body is malformed.')
    : null;
}

function reportServerError(logger: Logger, error: unknown): RequestError {
  logger.error({ error }, 'request failed');
  return isTransientError(error)
    ? new RequestError('service_unavailable', 'The database or the file store is unavailable.')
    : new RequestError('internal_error', 'Internal server error.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    if (response.headersSent || response.destroyed) {
      logger.info({ error }, 'response aborted');
      response.destroy();
      return;
    }
    const { code, message, details } = toRequestError(error) ?? reportServerError(logger, error);
    const { retryAfterSeconds, ...bodyDetails } = details;
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    const body: ErrorBody = { code, message, ...bodyDetails };
    response.status(ERROR_STATUS_BY_CODE[code]).json(body);
  };
}
