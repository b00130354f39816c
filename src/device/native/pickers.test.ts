import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { describe, expect, it, vi } from 'vitest';
import BlobUtil from '../../../test/native/fakeBlobUtil';
import { PermissionDeniedError } from '../permissions';
import { StorageFullError } from '../storage';
import { pickers } from './pickers';
import { temporaryFiles } from './temporaryFiles';

vi.mock('react-native-blob-util', () => ({ default: BlobUtil }));
vi.mock('react-native-image-picker', () => ({ launchImageLibrary: vi.fn() }));
vi.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: vi.fn(),
  pick: vi.fn(),
  types: {},
}));

describe('pickPhotos', () => {
  it('resolves to no URIs on cancel', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await pickers.pickPhotos(4)).toEqual([]);
  });

  it('deletes the second copy that Android leaves in the cache', async () => {
    const { dirs, ls, writeFile } = BlobUtil.fs;
    const keptFileNames = ['download.tmp', 'rn_image_picker_lib_temp_1.jpg'];
    for (const name of [...keptFileNames, 'rn_image_picker_lib_temp_2.jpg']) {
      await writeFile(`${dirs.CacheDir}/${name}`, '');
    }
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: `file://${dirs.CacheDir}/${keptFileNames[1]}` }],
    });

    await pickers.pickPhotos(4);

    expect(await ls(dirs.CacheDir)).toEqual(keptFileNames);
  });

  it('rejects with PermissionDeniedError when access is refused', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await expect(pickers.pickPhotos(4)).rejects.toThrow(PermissionDeniedError);
  });

  it('rejects when the library resolves with another error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

    await expect(pickers.pickPhotos(4)).rejects.toThrow('Activity error');
  });
});

describe('pickFiles', () => {
  it('resolves to no URIs on cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickers.pickFiles(true)).toEqual([]);
  });

  it('copies a file that has no name, type or size', async () => {
    pick.mockResolvedValue([{ uri: 'content://files/1', name: null, type: null, size: null }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/1/picked.tmp' },
    ]);

    expect(await pickers.pickFiles(true)).toEqual(['file:///cache/1/picked.tmp']);
  });

  it('returns an empty file although Android fails to copy it', async () => {
    pick.mockResolvedValue([{ uri: 'content://files/1', size: 0 }]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);

    const [uri] = await pickers.pickFiles(true);

    expect(await temporaryFiles.getSizeBytes(uri)).toBe(0);
  });

  it('rejects with StorageFullError when the copy does not fit', async () => {
    pick.mockResolvedValue([{ uri: 'content://files/1', size: 100 }]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left on device' }]);

    await expect(pickers.pickFiles(true)).rejects.toThrow(StorageFullError);
  });
});
