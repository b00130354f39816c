import type { UploadedFile } from '@vigenta/core';
import { addMilliseconds } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { definePreparedQuery } from '../../platform/database/preparedQuery';
import { RequestError } from '../../platform/errors';
import type { Upload } from '../../platform/http/upload';
import { ORPHAN_LIFETIME_MS } from './deletion';
import { sanitizeImage } from './images';
import { countPdfPages } from './pdfs';

export const MAX_STORAGE_BYTES = 2_000_000_000;
const MAX_FILE_COUNT = 5000;

const insertFileWithinQuota = definePreparedQuery(
  'insert_file_within_quota',
  `INSERT INTO files (id, owner_id, mime, size_bytes, pdf_page_count, expires_at)
   SELECT $1, $2, $3, $4::integer, $5, $6 FROM files WHERE owner_id = $2
   HAVING count(*) < ${MAX_FILE_COUNT} AND coalesce(sum(size_bytes), 0) + $4 <= ${MAX_STORAGE_BYTES}
   RETURNING id`,
);

async function validateUpload(context: Context, upload: Upload): Promise<UploadedFile> {
  const { id, mime, sizeBytes } = upload;
  return mime === 'application/pdf'
    ? { id, mime, sizeBytes, pdfPageCount: await countPdfPages(context, upload.path) }
    : { id, mime, sizeBytes: await sanitizeImage(upload), pdfPageCount: null };
}

export async function storeUpload(
  context: Context,
  ownerId: string,
  upload: Upload,
): Promise<UploadedFile> {
  const file = await validateUpload(context, upload);
  const expiresAt = addMilliseconds(context.clock.now(), ORPHAN_LIFETIME_MS);
  const insertedRows = await insertFileWithinQuota(context.database.manager, [
    file.id,
    ownerId,
    file.mime,
    file.sizeBytes,
    file.pdfPageCount,
    expiresAt,
  ]);
  if (insertedRows.length === 0) {
    throw new RequestError(
      'storage_limit_reached',
      `A driver can store at most ${MAX_STORAGE_BYTES} bytes in ${MAX_FILE_COUNT} files.`,
    );
  }
  await context.fileStore.commit(file.id);
  return file;
}
