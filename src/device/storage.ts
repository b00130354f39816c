/** Thrown by `KeyValueStorage` and `FileStorage` writes when the device has no free space. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}

/** A write is atomic, and durable once its promise resolves. Never holds tokens or file bytes. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One secret in the platform's keystore. `readSecret` rejects while the keystore is locked. */
export interface Keystore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

/**
 * A private, flat directory outside caches and cloud backups. Callers persist file names and never
 * URIs, because iOS moves the app's container on update.
 */
export interface FileStorage {
  getUri(fileName: string): string;
  hasFile(fileName: string): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  /** Moves a temporary file into the directory. */
  importFile(temporaryUri: string, fileName: string): Promise<void>;
  /** Atomic: `fileName` never refers to a partial file. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

/** Access by URI to the files that the camera, the pickers and the image editor produce. */
export interface TemporaryFiles {
  getSizeBytes(uri: string): Promise<number>;
  /** Reads the range [start, end) without loading the rest of the file. */
  readRange(uri: string, start: number, end: number): Promise<Uint8Array>;
  /** Succeeds when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
}
