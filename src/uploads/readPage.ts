import type { CardType, PageReading } from '@vigenta/core';
import type { StoredFile } from '../api/backend';
import type { Services } from '../services';
import { limitLongEdge } from './intake/imageGeometry';
import { createPageFileName } from './pageFiles';

// A larger or sharper copy takes longer to upload and reads no better.
const READING_LONG_EDGE_PIXELS = 1600;
const READING_JPEG_QUALITY = 0.7;

interface ReadPageRequest {
  accountId: string;
  type: CardType;
  file: StoredFile;
  signal: AbortSignal;
}

/** Sends a PDF, or a small copy of a photo, to the server's card reader. */
export async function readPage(
  { backend, fileStorage, imageEditor }: Services,
  { accountId, type, file, signal }: ReadPageRequest,
): Promise<PageReading> {
  if (file.mime === 'application/pdf') return backend.reading.readPage(type, file, { signal });

  const uri = fileStorage.getUri(file.fileName);
  const size = await imageEditor.getUprightSize(uri);
  const copyUri = await imageEditor.exportJpeg(uri, {
    crop: { x: 0, y: 0, ...size },
    outputSize: limitLongEdge(size, READING_LONG_EDGE_PIXELS),
    quality: READING_JPEG_QUALITY,
  });
  const copy: StoredFile = {
    fileName: createPageFileName(accountId, 'image/jpeg'),
    mime: 'image/jpeg',
  };
  await fileStorage.importFile(copyUri, copy.fileName);
  try {
    return await backend.reading.readPage(type, copy, { signal });
  } finally {
    await fileStorage.deleteFile(copy.fileName);
  }
}
