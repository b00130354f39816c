import * as z from 'zod/mini';
import { FILE_MIME_TYPES } from '../fileTypes';

export const uploadedFileSchema = z.object({
  id: z.uuid(),
  mime: z.enum(FILE_MIME_TYPES),
  sizeBytes: z.int(),
  /** The number of pages inside a PDF; null for an image. */
  pdfPageCount: z.nullable(z.int()),
});
export type UploadedFile = z.output<typeof uploadedFileSchema>;

export const documentFileSchema = z.extend(uploadedFileSchema, {
  /** The 1-based position of the file in its document. */
  page: z.int(),
  /** Relative to the API's base URL. */
  url: z.string(),
});
export type DocumentFile = z.output<typeof documentFileSchema>;
