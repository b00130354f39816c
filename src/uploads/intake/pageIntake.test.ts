import { expect, it, vi } from 'vitest';
import { createMemoryFileStorage } from '../../../dev/memory/storage';
import { createPageIntake } from './pageIntake';

function createIntake(sizesByUri, imageEditor = {}) {
  const fileStorage = { ...createMemoryFileStorage(), importFile: vi.fn() };
  const temporaryFiles = {
    getSizeBytes: async (uri) => sizesByUri[uri],
    readRange: vi.fn(async () => Buffer.from('%PDF-1.7')),
    deleteFile: vi.fn(),
  };
  const findPdfFailure = vi.fn();
  const intake = createPageIntake({
    accountId: 'account',
    fileStorage,
    temporaryFiles,
    imageEditor,
    findPdfFailure,
  });
  return { intake, fileStorage, temporaryFiles, findPdfFailure };
}

it('refuses an 80 MB PDF after reading only its header', async () => {
  const { intake, temporaryFiles, findPdfFailure } = createIntake({ picked: 80 * 1024 * 1024 });
  await expect(intake.importPickedFile('picked')).rejects.toMatchObject({ code: 'file_too_large' });
  expect(temporaryFiles.readRange.mock.calls).toEqual([['picked', 0, 1024]]);
  expect(findPdfFailure).not.toHaveBeenCalled();
});

it('deletes the temporary copy of a refused file', async () => {
  const { intake, temporaryFiles } = createIntake({ picked: 0 });
  await expect(intake.importPickedFile('picked')).rejects.toMatchObject({ code: 'file_empty' });
  expect(temporaryFiles.deleteFile).toHaveBeenCalledWith('picked');
});

it('lowers the JPEG quality until the photo is small enough', async () => {
  const imageEditor = {
    getUprightSize: async () => ({ width: 4000, height: 3000 }),
    exportJpeg: async (_uri, { quality }) => `quality-${quality}`,
  };
  const { intake, fileStorage } = createIntake(
    { 'quality-0.8': 600_000, 'quality-0.65': 400_000 },
    imageEditor,
  );
  await intake.importCameraPhoto('photo');
  expect(fileStorage.importFile).toHaveBeenCalledWith('quality-0.65', expect.any(String));
});
