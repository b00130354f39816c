import { StorageFullError } from '../storage';

/**
 * No storage library has an error code for a full disk, so this matches the texts of ENOSPC,
 * SQLITE_FULL and NSFileWriteOutOfSpaceError (640).
 */
const STORAGE_FULL_PATTERN = /No space left on device|disk is full|NSCocoaErrorDomain Code=640/;

export function rethrowStorageError(error: Error): never {
  throw STORAGE_FULL_PATTERN.test(error.message) ? new StorageFullError(error.message) : error;
}
