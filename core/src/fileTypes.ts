export const FILE_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type FileMimeType = (typeof FILE_MIME_TYPES)[number];

/** The app also accepts HEIC, which it converts to JPEG before upload. */
export type DetectedMimeType = FileMimeType | 'image/heic';

/** PDF readers accept a header anywhere in the first 1,024 bytes. */
export const FILE_HEADER_BYTES = 1024;

const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];

/** Detects the type from the first `FILE_HEADER_BYTES` bytes. Names and declared types are unreliable. */
export function detectMimeType(header: Uint8Array): DetectedMimeType | null {
  const text = String.fromCharCode(...header.subarray(0, FILE_HEADER_BYTES));
  if (text.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (text.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  if (text.startsWith('ftyp', 4) && HEIC_BRANDS.includes(text.slice(8, 12))) return 'image/heic';
  if (text.includes('%PDF-')) return 'application/pdf';
  return null;
}
