import { In, IsNull, LessThanOrEqual, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { DAY_MS } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { FileEntity, type FileRow } from './entities';

export const ORPHAN_LIFETIME_MS = DAY_MS;
const PURGE_BATCH_SIZE = 500;

/** Ends all access to the files. Call `purgeDeletedFiles` after the commit to remove their bytes. */
export async function markFilesDeleted(
  manager: EntityManager,
  where: FindOptionsWhere<FileRow>,
): Promise<void> {
  await manager.update(FileEntity, where, { ownerId: null, documentId: null, page: null });
}

/** Never throws: the deletion has already committed, and the clean-up job repeats the purge. */
export async function purgeDeletedFiles({ database, fileStore, logger }: Context): Promise<void> {
  try {
    let files: FileRow[];
    do {
      files = await database.manager.find(FileEntity, {
        where: { ownerId: IsNull() },
        take: PURGE_BATCH_SIZE,
      });
      for (const { id } of files) await fileStore.remove(id);
      await database.manager.delete(FileEntity, { id: In(files.map(({ id }) => id)) });
    } while (files.length === PURGE_BATCH_SIZE);
  } catch (error) {
    logger.error({ error }, 'purging deleted files failed');
  }
}

/** The row is marked conditionally before its bytes go, so a concurrent attach wins or fails whole. */
export async function deleteOrphanFiles(context: Context): Promise<void> {
  await markFilesDeleted(context.database.manager, {
    expiresAt: LessThanOrEqual(context.clock.now()),
  });
  await purgeDeletedFiles(context);
  await context.fileStore.removeStaleIncomingFiles(ORPHAN_LIFETIME_MS);
}
