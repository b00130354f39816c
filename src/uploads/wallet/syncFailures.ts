import { ApiError, type ApiErrorCode } from '../../api/apiError';
import type { SyncFailure } from '../walletTypes';

/** These codes describe the session or the server's condition, and not the request's content. */
const TRANSIENT_SERVER_CODES: ApiErrorCode[] = [
  'unauthorized',
  'https_required',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

const CONFLICT_CODES: SyncFailure['code'][] = [
  'changed_remotely',
  'deleted_remotely',
  'already_renewed',
];

export class LocalFileMissingError extends Error {
  override readonly name = 'LocalFileMissingError';
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns null for a transient error, after which the operation is retried unchanged. */
export function toSyncFailure(error: unknown, pageIndex: number | null): SyncFailure | null {
  if (error instanceof LocalFileMissingError) return { code: 'local_file_missing', pageIndex };
  if (!(error instanceof ApiError) || error.code === 'network_unavailable') return null;
  if (TRANSIENT_SERVER_CODES.includes(error.code)) return null;
  if (pageIndex !== null) return { code: error.code, pageIndex };
  if (error.code === 'revision_conflict') return { code: 'changed_remotely', pageIndex };
  if (error.code === 'not_found') return { code: 'deleted_remotely', pageIndex };
  return { code: error.code, pageIndex };
}

export function isConflict(failure: SyncFailure | null): boolean {
  return failure !== null && CONFLICT_CODES.includes(failure.code);
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The transfer was aborted');
}
