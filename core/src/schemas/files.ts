import * as v from 'valibot';
import { FILE_MIME_TYPES } from '../fileTypes';
import { idSchema, integerSchema } from './fields';

export const uploadedFileSchema = v.object({
  id: idSchema,
  mime: v.picklist(FILE_MIME_TYPES),
  sizeBytes: integerSchema,
  /** The number of pages inside a PDF; null for an image. */
  pdfPageCount: v.nullable(integerSchema),
});
export type UploadedFile = v.InferOutput<typeof uploadedFileSchema>;

export const documentFileSchema = v.object({
  ...uploadedFileSchema.entries,
  /** The 1-based position of the file in its document. */
  page: integerSchema,
  /** Relative to the API's base URL. */
  url: v.string(),
});
export type DocumentFile = v.InferOutput<typeof documentFileSchema>;
