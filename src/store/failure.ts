import type { FieldErrors } from '@vigenta/core';
import { ApiError, type ApiErrorCode } from '../api/apiError';
import { PermissionDeniedError } from '../device/permissions';
import { StorageFullError } from '../device/storage';
import { IntakeError } from '../uploads/intake/intakeError';

/** The serializable form of an error. Each `failureCode` has a translation. */
export interface Failure {
  failureCode: ApiErrorCode | 'device_storage_full' | 'photos_denied' | 'unexpected';
  fieldErrors?: FieldErrors;
}

function isFailure(value: unknown): value is Failure {
  return typeof value === 'object' && value !== null && 'failureCode' in value;
}

export function toFailure(error: unknown): Failure {
  if (isFailure(error)) return error;
  if (error instanceof ApiError)
    return { failureCode: error.code, fieldErrors: error.details.fields };
  if (error instanceof IntakeError) return { failureCode: error.code };
  if (error instanceof StorageFullError) return { failureCode: 'device_storage_full' };
  if (error instanceof PermissionDeniedError) return { failureCode: 'photos_denied' };
  return { failureCode: 'unexpected' };
}
