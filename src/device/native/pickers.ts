import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import { PermissionDeniedError } from '../permissions';
import type { Pickers } from '../pickers';
import { rethrowStorageError } from './storageErrors';
import { createEmptyFile, deleteIfExists } from './temporaryFiles';

/** Each copy gets its own directory. The picked name can be null or contain URI delimiters. */
const LOCAL_COPY_NAME = 'picked.tmp';
const PHOTO_COPY_PREFIX = 'rn_image_picker_lib_temp_';

let wasPhotoAccessRefused = false;

/** The system photo picker has no permission status to query: it only reports a refusal. */
export function isPhotoAccessRefused(): boolean {
  return wasPhotoAccessRefused;
}

/** On Android, image-picker makes a second copy of each photo, whose URI it does not return. */
async function deleteExtraPhotoCopies(pickedUris: string[]): Promise<void> {
  const cacheDirectory = BlobUtil.fs.dirs.CacheDir;
  const extraFileNames = (await BlobUtil.fs.ls(cacheDirectory)).filter(
    (name) => name.startsWith(PHOTO_COPY_PREFIX) && !pickedUris.some((uri) => uri.endsWith(name)),
  );
  await Promise.all(extraFileNames.map((name) => deleteIfExists(`${cacheDirectory}/${name}`)));
}

async function copyToCache({ uri, size }: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') return copy.localUri;
  // Android fails to copy an empty file, which the caller needs in order to report it as empty.
  if (size === 0) return createEmptyFile();
  return rethrowStorageError(new Error(`keepLocalCopy failed: ${copy.copyError}`));
}

export const pickers: Pickers = {
  async pickPhotos(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Any other mode converts HEIC at full resolution in memory on Android.
      assetRepresentationMode: 'current',
    });
    wasPhotoAccessRefused = errorCode === 'permission';
    if (wasPhotoAccessRefused) throw new PermissionDeniedError('Photo library access is denied');
    if (errorCode) throw new Error(`launchImageLibrary failed: ${errorMessage ?? errorCode}`);
    const pickedUris = assets.flatMap(({ uri }) => uri ?? []);
    await deleteExtraPhotoCopies(pickedUris);
    return pickedUris;
  },

  async pickFiles(allowMultiple) {
    try {
      const files = await pick({
        type: [types.pdf, types.images],
        allowMultiSelection: allowMultiple,
      });
      return await Promise.all(files.map(copyToCache));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
