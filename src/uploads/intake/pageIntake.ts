import {
  detectMimeType,
  FILE_HEADER_BYTES,
  MAX_FILE_BYTES,
  type FileMimeType,
} from '@vigenta/core';
import { StorageFullError } from '../../device/storage';
import type { PdfFailure } from '../../device/views';
import type { Services } from '../../services';
import { createPageFileName } from '../pageFiles';
import type { Page } from '../walletTypes';
import { getCropRect, limitLongEdge } from './imageGeometry';
import { IntakeError } from './intakeError';
import { isImageComplete } from './isImageComplete';

const MAX_LONG_EDGE_PIXELS = 2000;
/** Two pages of this size upload within 20 s at 400 kbit/s. */
const TARGET_PHOTO_BYTES = 420_000;
const JPEG_QUALITY = 0.8;
const REDUCED_JPEG_QUALITIES = [0.65, 0.5];

interface PageIntakeOptions extends Pick<
  Services,
  'fileStorage' | 'temporaryFiles' | 'imageEditor'
> {
  accountId: string;
  /** Opens the PDF in the platform's engine. Resolves to null when it opens. */
  findPdfFailure(uri: string): Promise<PdfFailure | null>;
}

/** Both import methods consume the temporary file, also when they reject. */
export interface PageIntake {
  importPickedFile(uri: string): Promise<Page>;
  /** Crops to the camera's guide when `guideAspectRatio` is given. */
  importCameraPhoto(uri: string, guideAspectRatio?: number): Promise<Page>;
  rotatePage(page: Page): Promise<Page>;
}

export function createPageIntake({
  accountId,
  fileStorage,
  temporaryFiles,
  imageEditor,
  findPdfFailure,
}: PageIntakeOptions): PageIntake {
  async function storePage(uri: string, mime: FileMimeType): Promise<Page> {
    const fileName = createPageFileName(accountId, mime);
    await fileStorage.importFile(uri, fileName);
    return { fileName, mime, fileId: null };
  }

  async function encodeJpeg(uri: string, guideAspectRatio?: number): Promise<string> {
    const size = await imageEditor.getUprightSize(uri);
    const crop = guideAspectRatio ? getCropRect(size, guideAspectRatio) : { x: 0, y: 0, ...size };
    const outputSize = limitLongEdge(crop, MAX_LONG_EDGE_PIXELS);
    let jpegUri = await imageEditor.exportJpeg(uri, { crop, outputSize, quality: JPEG_QUALITY });
    for (const quality of REDUCED_JPEG_QUALITIES) {
      if ((await temporaryFiles.getSizeBytes(jpegUri)) <= TARGET_PHOTO_BYTES) break;
      await temporaryFiles.deleteFile(jpegUri);
      jpegUri = await imageEditor.exportJpeg(uri, { crop, outputSize, quality });
    }
    return jpegUri;
  }

  async function importImage(uri: string, guideAspectRatio?: number): Promise<Page> {
    const jpegUri = await encodeJpeg(uri, guideAspectRatio).catch((error: unknown) => {
      throw error instanceof StorageFullError ? error : new IntakeError('file_damaged');
    });
    return storePage(jpegUri, 'image/jpeg');
  }

  async function importPdf(uri: string, sizeBytes: number): Promise<Page> {
    if (sizeBytes > MAX_FILE_BYTES) throw new IntakeError('file_too_large');
    const failure = await findPdfFailure(uri);
    if (failure !== null) throw new IntakeError(failure);
    return storePage(uri, 'application/pdf');
  }

  async function importByContent(uri: string): Promise<Page> {
    const sizeBytes = await temporaryFiles.getSizeBytes(uri);
    if (sizeBytes === 0) throw new IntakeError('file_empty');
    const readRange = (start: number, end: number): Promise<Uint8Array> =>
      temporaryFiles.readRange(uri, start, end);
    const mime = detectMimeType(await readRange(0, Math.min(sizeBytes, FILE_HEADER_BYTES)));
    if (mime === null) throw new IntakeError('file_type_unsupported');
    if (mime === 'application/pdf') return importPdf(uri, sizeBytes);
    if (!(await isImageComplete(readRange, mime, sizeBytes))) throw new IntakeError('file_damaged');
    return importImage(uri);
  }

  return {
    importPickedFile: (uri) => importByContent(uri).finally(() => temporaryFiles.deleteFile(uri)),
    importCameraPhoto: (uri, guideAspectRatio) =>
      importImage(uri, guideAspectRatio).finally(() => temporaryFiles.deleteFile(uri)),
    async rotatePage(page) {
      const rotatedUri = await imageEditor.rotateClockwise(
        fileStorage.getUri(page.fileName),
        JPEG_QUALITY,
      );
      return storePage(rotatedUri, 'image/jpeg');
    },
  };
}
