import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../storage';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { rethrowStorageError } from './storageErrors';
import { createTemporaryPath, deleteIfExists } from './temporaryFiles';

const { fs } = BlobUtil;
const PAGES_DIRECTORY = `${fs.dirs.DocumentDir}/pages`;

function getPath(fileName: string): string {
  return `${PAGES_DIRECTORY}/${fileName}`;
}

async function ensureDirectory(): Promise<void> {
  try {
    await fs.mkdir(PAGES_DIRECTORY);
  } catch (error) {
    if (!(await fs.exists(PAGES_DIRECTORY))) throw error;
  }
  // Android's manifest excludes all of the app's data from backups.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(PAGES_DIRECTORY);
}

/** An atomic rename, because the cache and `PAGES_DIRECTORY` are on one file system. */
async function moveIntoDirectory(sourcePath: string, fileName: string): Promise<void> {
  await ensureDirectory().catch(rethrowStorageError);
  // On iOS, `fs.mv` rejects when the destination exists.
  await deleteIfExists(getPath(fileName));
  await fs.mv(sourcePath, getPath(fileName)).catch(rethrowStorageError);
}

export const fileStorage: FileStorage = {
  getUri: (fileName) => convertPathToUri(getPath(fileName)),

  hasFile: (fileName) => fs.exists(getPath(fileName)),

  listFileNames: async () => ((await fs.exists(PAGES_DIRECTORY)) ? fs.ls(PAGES_DIRECTORY) : []),

  importFile: (temporaryUri, fileName) =>
    moveIntoDirectory(convertUriToPath(temporaryUri), fileName),

  async writeFile(fileName, bytes) {
    const temporaryPath = createTemporaryPath();
    try {
      await fs.writeFile(temporaryPath, fromByteArray(bytes), 'base64').catch(rethrowStorageError);
      await moveIntoDirectory(temporaryPath, fileName);
    } finally {
      await deleteIfExists(temporaryPath);
    }
  },

  deleteFile: (fileName) => deleteIfExists(getPath(fileName)),
};
