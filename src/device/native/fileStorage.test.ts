import { readFile } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import BlobUtil from '../../../test/native/fakeBlobUtil';
import { StorageFullError } from '../storage';
import { fileStorage } from './fileStorage';
import { createEmptyFile, temporaryFiles } from './temporaryFiles';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('react-native-blob-util', () => ({ default: BlobUtil }));

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const SPECIAL_FILE_NAME = 'Póliza nº 1 #2 100% €.PDF';

describe('fileStorage', () => {
  it('lists no files before the first write', async () => {
    expect(await fileStorage.listFileNames()).toEqual([]);
  });

  it('returns a valid URI for a name with URI delimiters', async () => {
    await fileStorage.writeFile(SPECIAL_FILE_NAME, BYTES);

    expect(await readFile(new URL(fileStorage.getUri(SPECIAL_FILE_NAME)))).toEqual(
      Buffer.from(BYTES),
    );
  });

  it('replaces an existing file', async () => {
    await fileStorage.writeFile('page.jpg', BYTES);

    await fileStorage.importFile(await createEmptyFile(), 'page.jpg');

    expect(await temporaryFiles.getSizeBytes(fileStorage.getUri('page.jpg'))).toBe(0);
  });

  it('accepts concurrent first writes', async () => {
    await Promise.all([
      fileStorage.writeFile('a.jpg', BYTES),
      fileStorage.writeFile('b.jpg', BYTES),
    ]);

    expect(await fileStorage.listFileNames()).toEqual(['a.jpg', 'b.jpg']);
  });

  it('excludes its directory from iCloud backups', async () => {
    await fileStorage.writeFile('page.jpg', BYTES);

    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
      `${BlobUtil.fs.dirs.DocumentDir}/pages`,
    );
  });

  it('deletes a missing file without an error', async () => {
    await expect(fileStorage.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });

  it.each([
    'write failed: ENOSPC (No space left on device)',
    'File could not be written; error: Error Domain=NSCocoaErrorDomain Code=640',
  ])('rejects with StorageFullError for "%s"', async (message) => {
    vi.spyOn(BlobUtil.fs, 'writeFile').mockRejectedValueOnce(new Error(message));

    await expect(fileStorage.writeFile('page.jpg', BYTES)).rejects.toThrow(StorageFullError);
  });
});

describe('temporaryFiles', () => {
  it('reads a half-open range from a percent-encoded URI', async () => {
    await fileStorage.writeFile(SPECIAL_FILE_NAME, BYTES);

    const range = await temporaryFiles.readRange(fileStorage.getUri(SPECIAL_FILE_NAME), 1, 3);

    expect(range).toEqual(Uint8Array.of(2, 3));
  });
});
