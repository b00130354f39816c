import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { getErrorCode, getErrorMessage } from './errors';

const OWNER_ONLY_MODE = 0o700;

/** Stores bytes by file ID. An upload is written to `incomingDirectory` under that ID first. */
export interface FileStore {
  incomingDirectory: string;
  getPath(fileId: string): string;
  /** Moves an incoming file into the store. Once this resolves, it survives a power failure. */
  commit(fileId: string): Promise<void>;
  /** Succeeds when the file is already absent. */
  remove(fileId: string): Promise<void>;
  /** Removes the incoming files that a killed process left behind. */
  removeStaleIncomingFiles(maxAgeMs: number): Promise<void>;
}

async function syncToDisk(targetPath: string): Promise<void> {
  const handle = await open(targetPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function openFileStore(rootDirectory: string): Promise<FileStore> {
  const incomingDirectory = path.join(rootDirectory, 'incoming');
  try {
    await mkdir(incomingDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  } catch (cause) {
    throw new Error(`FILES_DIR must be a writable directory: ${getErrorMessage(cause)}`, { cause });
  }

  // 256 subdirectories keep each directory small with millions of files.
  const getPath = (fileId: string): string => path.join(rootDirectory, fileId.slice(0, 2), fileId);
  const getIncomingPath = (fileId: string): string => path.join(incomingDirectory, fileId);

  return {
    incomingDirectory,
    getPath,
    async commit(fileId) {
      const directory = path.dirname(getPath(fileId));
      const createdDirectory = await mkdir(directory, { recursive: true, mode: OWNER_ONLY_MODE });
      if (createdDirectory !== undefined) await syncToDisk(rootDirectory);
      await rename(getIncomingPath(fileId), getPath(fileId));
      await Promise.all([syncToDisk(getPath(fileId)), syncToDisk(directory)]);
    },
    async remove(fileId) {
      // In this order, a concurrent commit either fails or has its result removed.
      await rm(getIncomingPath(fileId), { force: true });
      await rm(getPath(fileId), { force: true });
    },
    async removeStaleIncomingFiles(maxAgeMs) {
      for (const fileName of await readdir(incomingDirectory)) {
        try {
          const { mtimeMs } = await stat(getIncomingPath(fileName));
          if (Date.now() - mtimeMs > maxAgeMs) await rm(getIncomingPath(fileName));
        } catch (error) {
          // The upload finished after the directory was listed.
          if (getErrorCode(error) !== 'ENOENT') throw error;
        }
      }
    },
  };
}
