import { randomUUID } from 'node:crypto';
import type { CompanyLink, DocumentRecord, ReviewRequest } from '@vigenta/core';
import type { EntityManager } from 'typeorm';
import type { Context } from '../../platform/context';
import { createNotFoundError, RequestError } from '../../platform/errors';
import { runWithUserLock } from '../accounts/users';
import { endLink, requireReviewerAccess } from '../companies/activeLinks';
import { getLink } from '../companies/driverLink';
import { CompanyEntity, CompanyLinkEntity, type CompanyLinkRow } from '../companies/entities';
import { DocumentEntity, DocumentReviewEntity } from '../documents/entities';
import { getDocumentRecord } from '../documents/queries';
import { purgeDeletedFiles } from '../files/deletion';
import { getReviewCollapseKey, LINK_COLLAPSE_KEY } from '../notifications/collapseKeys';

function createStaleDecisionError({ revision }: ReviewRequest): RequestError {
  return new RequestError(
    'revision_conflict',
    `The driver made a change after revision ${revision}.`,
  );
}

function getRejectionReason({ decision, reason }: ReviewRequest): string | null {
  return decision === 'rejected' ? reason : null;
}

async function getCompanyName(
  manager: EntityManager,
  { companyId }: CompanyLinkRow,
): Promise<string> {
  return (await manager.findOneByOrFail(CompanyEntity, { id: companyId })).name;
}

async function sendLinkNotice(
  { pushSender }: Context,
  manager: EntityManager,
  link: CompanyLinkRow,
  kind: 'link_approved' | 'link_rejected' | 'link_removed',
): Promise<void> {
  const companyName = await getCompanyName(manager, link);
  const payload = { kind, key: randomUUID(), documentId: null, companyName };
  await pushSender.send(manager, [
    { userId: link.driverId, collapseKey: LINK_COLLAPSE_KEY, payload },
  ]);
}

export async function reviewDocument(
  { database, clock, pushSender }: Context,
  reviewerId: string,
  documentId: string,
  request: ReviewRequest,
): Promise<DocumentRecord> {
  const document = await database.manager.findOneBy(DocumentEntity, { id: documentId });
  if (document === null) throw createNotFoundError();
  const { decision } = request;
  const reason = getRejectionReason(request);

  return runWithUserLock(database, document.driverId, async (manager) => {
    const link = await requireReviewerAccess(manager, reviewerId, document.driverId);
    const { companyId } = link;
    const record = await getDocumentRecord(manager, documentId, companyId);
    if (!record.isCurrent || record.revision !== request.revision)
      throw createStaleDecisionError(request);
    if (record.reviewStatus === decision && record.reviewReason === reason) return record;

    await manager.update(DocumentReviewEntity, { documentId, companyId }, { isEffective: false });
    await manager.insert(DocumentReviewEntity, {
      documentId,
      companyId,
      reviewerId,
      decision,
      reason,
      isEffective: true,
      decidedAt: clock.now(),
    });
    const payload = {
      kind: `document_${decision}` as const,
      key: randomUUID(),
      documentId,
      documentType: record.type,
      companyName: await getCompanyName(manager, link),
    };
    const collapseKey = getReviewCollapseKey(documentId);
    await pushSender.send(manager, [{ userId: link.driverId, collapseKey, payload }]);
    return getDocumentRecord(manager, documentId, companyId);
  });
}

export async function reviewLink(
  context: Context,
  reviewerId: string,
  driverId: string,
  request: ReviewRequest,
): Promise<CompanyLink> {
  const { decision } = request;
  const decidedLink = await runWithUserLock(context.database, driverId, async (manager) => {
    const link = await requireReviewerAccess(manager, reviewerId, driverId);
    if (link.revision !== request.revision) throw createStaleDecisionError(request);
    if (link.status === decision) return getLink(manager, driverId);

    await manager.update(
      CompanyLinkEntity,
      { driverId },
      {
        status: decision,
        reason: getRejectionReason(request),
        decidedAt: context.clock.now(),
        decidedBy: reviewerId,
      },
    );
    if (decision === 'rejected') await endLink(manager, link, 'rejected');
    await sendLinkNotice(context, manager, link, `link_${decision}`);
    return getLink(manager, driverId);
  });
  await purgeDeletedFiles(context);
  return decidedLink;
}

export async function removeDriver(
  context: Context,
  reviewerId: string,
  driverId: string,
): Promise<void> {
  await runWithUserLock(context.database, driverId, async (manager) => {
    const link = await requireReviewerAccess(manager, reviewerId, driverId);
    await endLink(manager, link, 'unlinked');
    await sendLinkNotice(context, manager, link, 'link_removed');
  });
  await purgeDeletedFiles(context);
}
