import { writeFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { RequestError } from '../../platform/errors';
import type { Upload } from '../../platform/http/upload';

const MAX_PIXEL_COUNT = 64_000_000;
/** Optimised coding buffers the whole image a second time, to save a few percent. */
const REENCODE_JPEG_OPTIONS = { quality: 85, optimiseCoding: false };
const DECODE_CHECK_EDGE_PIXELS = 64;

// Each image is read once, so libvips's operation cache would only hold memory and open files.
sharp.cache(false);

// Decoding shares libuv's four threads with token checks and file I/O.
const limitDecoding = pLimit(3);
// Rotating holds the whole bitmap in memory.
const limitReencoding = pLimit(1);

function openImage(filePath: string): Sharp {
  // The default level, `warning`, is reported to refuse valid photos from some Samsung phones.
  return sharp(filePath, { failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT });
}

function throwDamagedImageError(): never {
  throw new RequestError('file_damaged', 'file is a truncated or damaged image.');
}

function needsReencoding({ exif, xmp, iptc, comments, hasAlpha }: Metadata): boolean {
  return hasAlpha || [exif, xmp, iptc, comments].some((block) => block !== undefined);
}

/** sharp writes no metadata unless asked to, which removes the location. */
async function reencodeImage({ path, mime }: Upload): Promise<number> {
  const image = openImage(path).autoOrient().flatten({ background: 'white' });
  const encoder = mime === 'image/png' ? image.png() : image.jpeg(REENCODE_JPEG_OPTIONS);
  const bytes = await encoder.toBuffer().catch(throwDamagedImageError);
  await writeFile(path, bytes);
  return bytes.length;
}

/** The header of a truncated image is intact, so only decoding finds the damage. */
async function assertImageDecodes(filePath: string): Promise<void> {
  await openImage(filePath)
    .resize(DECODE_CHECK_EDGE_PIXELS, DECODE_CHECK_EDGE_PIXELS, { fit: 'fill' })
    .raw()
    .toBuffer()
    .catch(throwDamagedImageError);
}

/**
 * Checks that the upload decodes, and leaves it upright, opaque and without metadata. An image that
 * is already so keeps its bytes. Returns the resulting size in bytes.
 */
export async function sanitizeImage(upload: Upload): Promise<number> {
  const metadata = await sharp(upload.path, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(throwDamagedImageError);
  if (metadata.width * metadata.height > MAX_PIXEL_COUNT) {
    throw new RequestError(
      'image_too_large',
      `file has ${metadata.width} x ${metadata.height} pixels, and the limit is ${MAX_PIXEL_COUNT}.`,
    );
  }
  if (needsReencoding(metadata)) return limitReencoding(() => reencodeImage(upload));
  await limitDecoding(() => assertImageDecodes(upload.path));
  return upload.sizeBytes;
}

export function resizeImage(filePath: string, longEdgePixels: number): Promise<Buffer> {
  return limitDecoding(() =>
    openImage(filePath)
      .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer(),
  );
}
