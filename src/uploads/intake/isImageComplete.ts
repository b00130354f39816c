import type { DetectedMimeType } from '@vigenta/core';

type RangeReader = (start: number, end: number) => Promise<Uint8Array>;

const CHUNK_BYTES = 64 * 1024;
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_MARKER = [0xff, 0xd9];
const PNG_END_MARKER = [0x49, 0x45, 0x4e, 0x44];

/** Skips the header segments, because an EXIF thumbnail has an end marker of its own. */
async function findJpegScanOffset(readRange: RangeReader, sizeBytes: number): Promise<number> {
  let offset = 2;
  while (offset + 4 <= sizeBytes) {
    const [prefix, marker, lengthHigh = 0, lengthLow = 0] = await readRange(offset, offset + 4);
    if (prefix !== JPEG_MARKER_PREFIX || marker === JPEG_START_OF_SCAN) break;
    const isFillByte = marker === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + lengthHigh * 256 + lengthLow;
  }
  return offset;
}

/** Searches backwards. The marker is usually last, but a motion photo appends a video after it. */
async function containsMarker(
  readRange: RangeReader,
  marker: number[],
  start: number,
  end: number,
): Promise<boolean> {
  for (let chunkEnd = end; chunkEnd > start; chunkEnd -= CHUNK_BYTES) {
    const chunk = await readRange(
      Math.max(start, chunkEnd - CHUNK_BYTES - marker.length),
      chunkEnd,
    );
    for (let index = chunk.length - marker.length; index >= 0; index -= 1) {
      if (marker.every((byte, markerIndex) => chunk[index + markerIndex] === byte)) return true;
    }
  }
  return false;
}

/**
 * Detects a truncated file. Phone decoders fill the missing rows in silently, and after re-encoding
 * the server could no longer tell. A truncated HEIC fails to decode.
 */
export async function isImageComplete(
  readRange: RangeReader,
  mime: DetectedMimeType,
  sizeBytes: number,
): Promise<boolean> {
  if (mime === 'image/png') return containsMarker(readRange, PNG_END_MARKER, 0, sizeBytes);
  if (mime !== 'image/jpeg') return true;
  const scanOffset = await findJpegScanOffset(readRange, sizeBytes);
  return containsMarker(readRange, JPEG_END_MARKER, scanOffset, sizeBytes);
}
