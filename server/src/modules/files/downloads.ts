import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/errors';
import type { BinaryBody } from '../../platform/http/route';
import { requireReviewerAccess } from '../companies/activeLinks';
import { FileEntity, type FileRow } from './entities';
import { resizeImage } from './images';
import { renderPdfPage } from './pdfs';

const THUMBNAIL_EDGE_PIXELS = 480;
const PDF_PAGE_EDGE_PIXELS = 2000;

/** A reviewer may read a linked driver's pages and selfie, but not an unattached upload. */
async function getReadableFile(
  { database: { manager } }: Context,
  userId: string,
  fileId: string,
): Promise<FileRow> {
  const file = await manager.findOneBy(FileEntity, { id: fileId });
  if (file?.ownerId === userId) return file;
  if (file === null || file.ownerId === null || file.expiresAt !== null)
    throw createNotFoundError();
  await requireReviewerAccess(manager, userId, file.ownerId);
  return file;
}

function toJpegBody(bytes: Buffer): BinaryBody {
  return { mime: 'image/jpeg', sizeBytes: bytes.length, stream: Readable.from(bytes) };
}

export async function getFileContent(
  context: Context,
  userId: string,
  fileId: string,
): Promise<BinaryBody> {
  const { mime, sizeBytes } = await getReadableFile(context, userId, fileId);
  const handle = await open(context.fileStore.getPath(fileId));
  return { mime, sizeBytes, stream: handle.createReadStream() };
}

export async function getThumbnail(
  context: Context,
  userId: string,
  fileId: string,
): Promise<BinaryBody> {
  const { mime } = await getReadableFile(context, userId, fileId);
  const filePath = context.fileStore.getPath(fileId);
  const longEdgePixels = THUMBNAIL_EDGE_PIXELS;
  return toJpegBody(
    mime === 'application/pdf'
      ? await renderPdfPage(context, { filePath, pageIndex: 0, longEdgePixels })
      : await resizeImage(filePath, longEdgePixels),
  );
}

/** `pageNumber` is 1-based. */
export async function getPdfPage(
  context: Context,
  userId: string,
  fileId: string,
  pageNumber: number,
): Promise<BinaryBody> {
  const { pdfPageCount } = await getReadableFile(context, userId, fileId);
  if (pdfPageCount === null || pageNumber > pdfPageCount) throw createNotFoundError();
  return toJpegBody(
    await renderPdfPage(context, {
      filePath: context.fileStore.getPath(fileId),
      pageIndex: pageNumber - 1,
      longEdgePixels: PDF_PAGE_EDGE_PIXELS,
    }),
  );
}
