import {
  hasReviewedContentChanged,
  type AddDocumentRequest,
  type DeleteScope,
  type DocumentRecord,
  type EditDocumentRequest,
} from '@vigenta/core';
import { In, Not, type EntityManager } from 'typeorm';
import type { Context } from '../../platform/context';
import { definePreparedQuery } from '../../platform/database/preparedQuery';
import { createNotFoundError, RequestError } from '../../platform/errors';
import { runWithUserLock } from '../accounts/users';
import { attachPages } from '../files/attachment';
import { markFilesDeleted, purgeDeletedFiles } from '../files/deletion';
import { getReviewCollapseKey } from '../notifications/collapseKeys';
import { cancelReminders, scheduleReminders } from '../reminders/schedule';
import {
  DocumentEntity,
  DocumentReviewEntity,
  DocumentTombstoneEntity,
  type DocumentRow,
} from './entities';
import { getDocumentRecord } from './queries';

/** Counts current and archived versions. */
export const MAX_DOCUMENT_COUNT = 1000;

const selectAddPreconditions = definePreparedQuery<{
  ownerId: string | null;
  wasDeleted: boolean;
  documentCount: number;
}>(
  'select_add_preconditions',
  `SELECT (SELECT driver_id FROM documents WHERE id = $1) AS "ownerId",
     EXISTS (SELECT FROM document_tombstones WHERE document_id = $1 AND driver_id = $2) AS "wasDeleted",
     (SELECT count(*)::integer FROM documents WHERE driver_id = $2) AS "documentCount"`,
);

async function getOwnDocument(
  manager: EntityManager,
  driverId: string,
  documentId: string,
): Promise<DocumentRow> {
  const document = await manager.findOneBy(DocumentEntity, { id: documentId, driverId });
  if (document === null) throw createNotFoundError();
  return document;
}

function assertIsCurrent({ id, isCurrent }: DocumentRow): void {
  if (!isCurrent) throw new RequestError('already_renewed', `Document ${id} has a newer version.`);
}

async function cancelNotices(
  context: Context,
  manager: EntityManager,
  document: DocumentRow,
): Promise<void> {
  await cancelReminders(context, manager, document);
  await context.pushSender.cancel(manager, document.driverId, getReviewCollapseKey(document.id));
}

async function archiveVersion(
  context: Context,
  manager: EntityManager,
  document: DocumentRow,
): Promise<void> {
  assertIsCurrent(document);
  await cancelNotices(context, manager, document);
  await manager.update(DocumentEntity, { id: document.id }, { isCurrent: false });
}

async function restoreNewestVersion(
  manager: EntityManager,
  { driverId, chainId }: DocumentRow,
): Promise<void> {
  const newest = await manager.findOne(DocumentEntity, {
    where: { driverId, chainId },
    order: { version: 'DESC' },
  });
  if (newest === null || newest.isCurrent) return;
  await manager.update(DocumentEntity, { id: newest.id }, { isCurrent: true });
  await scheduleReminders(manager, newest.id);
}

async function resetReview(
  { clock, pushSender }: Context,
  manager: EntityManager,
  { id, driverId }: DocumentRow,
): Promise<void> {
  await manager.update(DocumentEntity, { id }, { submittedAt: clock.now() });
  await manager.update(DocumentReviewEntity, { documentId: id }, { isEffective: false });
  await pushSender.cancel(manager, driverId, getReviewCollapseKey(id));
}

async function resetReminders(
  context: Context,
  manager: EntityManager,
  document: DocumentRow,
): Promise<void> {
  await cancelReminders(context, manager, document);
  await manager.update(DocumentEntity, { id: document.id }, { expirySetAt: context.clock.now() });
  await scheduleReminders(manager, document.id);
}

/** The app chooses `id`, so a repeated request returns the document that the first one stored. */
export function addDocument(
  context: Context,
  driverId: string,
  { id, fileIds, replacesId, ...fields }: AddDocumentRequest,
): Promise<DocumentRecord> {
  return runWithUserLock(context.database, driverId, async (manager) => {
    const [state] = await selectAddPreconditions(manager, [id, driverId]);
    if (state?.ownerId === driverId) return getDocumentRecord(manager, id, null);
    if (state?.ownerId !== null || state.wasDeleted) throw createNotFoundError();
    if (state.documentCount >= MAX_DOCUMENT_COUNT) {
      throw new RequestError(
        'document_limit_reached',
        `A driver can store at most ${MAX_DOCUMENT_COUNT} document versions.`,
      );
    }

    const previous = replacesId ? await getOwnDocument(manager, driverId, replacesId) : null;
    if (previous !== null) await archiveVersion(context, manager, previous);
    const now = context.clock.now();
    await manager.insert(DocumentEntity, {
      ...fields,
      id,
      driverId,
      chainId: previous?.chainId ?? id,
      version: (previous?.version ?? 0) + 1,
      isCurrent: true,
      revision: 1,
      expirySetAt: now,
      submittedAt: now,
      createdAt: now,
      updatedAt: now,
    });
    await attachPages(manager, { id, driverId }, fileIds);
    await scheduleReminders(manager, id);
    return getDocumentRecord(manager, id, null);
  });
}

export async function editDocument(
  context: Context,
  driverId: string,
  id: string,
  request: EditDocumentRequest,
): Promise<DocumentRecord> {
  const { revision, fileIds, ...fields } = request;
  const editedRecord = await runWithUserLock(context.database, driverId, async (manager) => {
    const document = await getOwnDocument(manager, driverId, id);
    const record = await getDocumentRecord(manager, id, null);
    const storedContent = { ...record, fileIds: record.files.map((file) => file.id) };
    const needsReview = hasReviewedContentChanged(storedContent, request);
    // The repeat of an edit whose reply was lost has a stale revision, and is not a conflict.
    if (!needsReview && document.notes === fields.notes) return record;
    if (document.revision !== revision) {
      throw new RequestError(
        'revision_conflict',
        `revision is ${revision}, and the stored revision is ${document.revision}.`,
      );
    }
    assertIsCurrent(document);

    if (fields.expiryDate !== document.expiryDate) await resetReminders(context, manager, document);
    if (needsReview) await resetReview(context, manager, document);
    await manager.update(
      DocumentEntity,
      { id },
      { ...fields, revision: revision + 1, updatedAt: context.clock.now() },
    );
    await attachPages(manager, document, fileIds);
    await markFilesDeleted(manager, { documentId: id, id: Not(In(fileIds)) });
    return getDocumentRecord(manager, id, null);
  });
  await purgeDeletedFiles(context);
  return editedRecord;
}

async function insertTombstone(
  manager: EntityManager,
  driverId: string,
  documentId: string,
): Promise<void> {
  await manager
    .createQueryBuilder()
    .insert()
    .into(DocumentTombstoneEntity)
    .values({ driverId, documentId })
    .orIgnore()
    .execute();
}

export async function deleteDocument(
  context: Context,
  driverId: string,
  id: string,
  scope: DeleteScope,
): Promise<void> {
  const wasFound = await runWithUserLock(context.database, driverId, async (manager) => {
    const document = await manager.findOneBy(DocumentEntity, { id, driverId });
    if (document === null) {
      // An add that timed out on the phone can still arrive after this deletion.
      await insertTombstone(manager, driverId, id);
      return false;
    }
    const versions =
      scope === 'all'
        ? await manager.findBy(DocumentEntity, { driverId, chainId: document.chainId })
        : [document];
    for (const version of versions) {
      await cancelNotices(context, manager, version);
      await markFilesDeleted(manager, { documentId: version.id });
      await manager.delete(DocumentEntity, { id: version.id });
      await insertTombstone(manager, driverId, version.id);
    }
    await restoreNewestVersion(manager, document);
    return true;
  });
  if (!wasFound) throw createNotFoundError();
  await purgeDeletedFiles(context);
}
