import { ACTIVE_LINK_STATUSES, type ActiveLinkStatus } from '@vigenta/core';
import { In, type EntityManager } from 'typeorm';
import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/errors';
import { markFilesDeleted } from '../files/deletion';
import { LINK_COLLAPSE_KEY } from '../notifications/collapseKeys';
import { CompanyLinkEntity, CompanyMemberEntity, type CompanyLinkRow } from './entities';

type ActiveLinkRow = CompanyLinkRow & { status: ActiveLinkStatus; selfieFileId: string };

export async function findActiveLink(
  manager: EntityManager,
  driverId: string,
): Promise<ActiveLinkRow | null> {
  const status = In(ACTIVE_LINK_STATUSES);
  return (await manager.findOneBy(CompanyLinkEntity, { driverId, status })) as ActiveLinkRow | null;
}

/** The access check for all of one driver's data. Throws `not_found` without an active link. */
export async function requireReviewerAccess(
  manager: EntityManager,
  reviewerId: string,
  driverId: string,
): Promise<ActiveLinkRow> {
  const link = await findActiveLink(manager, driverId);
  const member = await manager.findOneBy(CompanyMemberEntity, { userId: reviewerId });
  if (link === null || link.companyId !== member?.companyId) throw createNotFoundError();
  return link;
}

export async function resetLinkToPending(
  { clock, pushSender }: Context,
  manager: EntityManager,
  driverId: string,
): Promise<void> {
  const link = await findActiveLink(manager, driverId);
  if (link === null) return;
  await manager.update(
    CompanyLinkEntity,
    { driverId },
    {
      status: 'pending',
      revision: link.revision + 1,
      requestedAt: clock.now(),
      decidedAt: null,
      decidedBy: null,
    },
  );
  await pushSender.cancel(manager, driverId, LINK_COLLAPSE_KEY);
}

/** Also deletes the selfie. Call `purgeDeletedFiles` after the commit. */
export async function endLink(
  manager: EntityManager,
  { driverId, selfieFileId }: CompanyLinkRow,
  status: 'rejected' | 'unlinked',
): Promise<void> {
  await manager.update(CompanyLinkEntity, { driverId }, { status, selfieFileId: null });
  if (selfieFileId !== null) await markFilesDeleted(manager, { id: selfieFileId });
}
