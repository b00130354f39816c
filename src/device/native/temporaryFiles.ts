import { toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type { TemporaryFiles } from '../storage';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { rethrowStorageError } from './storageErrors';

const { fs } = BlobUtil;

export function createTemporaryPath(): string {
  return `${fs.dirs.CacheDir}/${createUuid()}.tmp`;
}

/** Resolves to the URI of a new temporary file of zero bytes. */
export async function createEmptyFile(): Promise<string> {
  const path = createTemporaryPath();
  await fs.writeFile(path, '');
  return convertPathToUri(path);
}

/** On Android, `fs.unlink` rejects when `path` does not exist. */
export async function deleteIfExists(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) throw error;
  }
}

export const temporaryFiles: TemporaryFiles = {
  async getSizeBytes(uri) {
    const { size } = await fs.stat(convertUriToPath(uri));
    return size;
  },

  // blob-util has no ranged read, so the range is copied to a file of its own.
  async readRange(uri, start, end) {
    const slicePath = createTemporaryPath();
    try {
      await fs.slice(convertUriToPath(uri), slicePath, start, end).catch(rethrowStorageError);
      return toByteArray(await fs.readFile(slicePath, 'base64'));
    } finally {
      await deleteIfExists(slicePath);
    }
  },

  deleteFile: (uri) => deleteIfExists(convertUriToPath(uri)),
};
