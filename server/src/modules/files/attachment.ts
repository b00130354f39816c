import { IsNull, Not, type EntityManager } from 'typeorm';
import { definePreparedQuery } from '../../platform/database/preparedQuery';
import { RequestError } from '../../platform/errors';
import { FileEntity } from './entities';

/** One conditional update, so the orphan clean-up cannot delete a file between check and write. */
const updatePages = definePreparedQuery<{ id: string }>(
  'update_pages',
  `UPDATE files SET document_id = $2, page = array_position($3, id), expires_at = NULL
   WHERE id = ANY($3) AND owner_id = $1 AND (expires_at IS NOT NULL OR document_id = $2)
   RETURNING id`,
);

function createFilesMissingError(missingFileIds: string[]): RequestError {
  return new RequestError(
    'files_missing',
    'The files in missingFileIds are unknown, expired or attached elsewhere. Upload them again.',
    { missingFileIds },
  );
}

/** Makes `fileIds` the document's pages, in order. Each is a new upload or already its page. */
export async function attachPages(
  manager: EntityManager,
  document: { id: string; driverId: string },
  fileIds: string[],
): Promise<void> {
  const attachedFiles = await updatePages(manager, [document.driverId, document.id, fileIds]);
  const missingFileIds = fileIds.filter((fileId) => !attachedFiles.some(({ id }) => id === fileId));
  if (missingFileIds.length > 0) throw createFilesMissingError(missingFileIds);
}

export async function attachSelfie(
  manager: EntityManager,
  ownerId: string,
  fileId: string,
): Promise<void> {
  const { affected } = await manager.update(
    FileEntity,
    { id: fileId, ownerId, expiresAt: Not(IsNull()) },
    { expiresAt: null },
  );
  if (affected === 0) throw createFilesMissingError([fileId]);
  if (await manager.existsBy(FileEntity, { id: fileId, mime: 'application/pdf' })) {
    throw new RequestError('invalid_request', 'selfieFileId must identify an image, not a PDF.', {
      fields: { selfieFileId: 'invalid' },
    });
  }
}
