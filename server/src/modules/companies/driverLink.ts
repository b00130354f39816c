import type { Company, CompanyLink, CompanyLinkRequest, CompanySummary } from '@vigenta/core';
import type { EntityManager } from 'typeorm';
import type { Context } from '../../platform/context';
import { RequestError } from '../../platform/errors';
import { runWithUserLock } from '../accounts/users';
import { attachSelfie } from '../files/attachment';
import { purgeDeletedFiles } from '../files/deletion';
import { LINK_COLLAPSE_KEY } from '../notifications/collapseKeys';
import { DriverProfileEntity } from '../profiles/entities';
import { endLink, findActiveLink } from './activeLinks';
import { CompanyEntity, CompanyLinkEntity } from './entities';

function toCompanySummary({ name, mandatoryTypes }: Company): CompanySummary {
  return { name, mandatoryTypes };
}

async function getCompanyByInviteCode(
  manager: EntityManager,
  inviteCode: string,
): Promise<Company> {
  const company = await manager.findOneBy(CompanyEntity, { inviteCode });
  if (company === null)
    throw new RequestError('invite_code_not_found', 'No company has this inviteCode.');
  return company;
}

export async function previewCompany(
  { database }: Context,
  inviteCode: string,
): Promise<CompanySummary> {
  return toCompanySummary(await getCompanyByInviteCode(database.manager, inviteCode));
}

export async function getLink(manager: EntityManager, driverId: string): Promise<CompanyLink> {
  const link = await manager.findOneBy(CompanyLinkEntity, { driverId });
  if (link === null || link.status === 'unlinked') return { status: 'none', reason: null };
  return {
    status: link.status,
    reason: link.reason,
    company: toCompanySummary(await manager.findOneByOrFail(CompanyEntity, { id: link.companyId })),
    requestedAt: link.requestedAt.toISOString(),
    decidedAt: link.decidedAt?.toISOString() ?? null,
  };
}

export function requestLink(
  { database, clock, pushSender }: Context,
  driverId: string,
  { inviteCode, selfieFileId }: CompanyLinkRequest,
): Promise<CompanyLink> {
  return runWithUserLock(database, driverId, async (manager) => {
    const company = await getCompanyByInviteCode(manager, inviteCode);
    const activeLink = await findActiveLink(manager, driverId);
    const isRepeatedRequest =
      activeLink?.companyId === company.id && activeLink.selfieFileId === selfieFileId;
    if (isRepeatedRequest) return getLink(manager, driverId);
    if (activeLink !== null) {
      throw new RequestError(
        'already_linked',
        'The driver already has a pending or approved link.',
      );
    }
    if (!(await manager.existsBy(DriverProfileEntity, { userId: driverId }))) {
      throw new RequestError('profile_required', 'Save the profile before requesting a link.');
    }

    await attachSelfie(manager, driverId, selfieFileId);
    const previousRevision = await manager.maximum(CompanyLinkEntity, 'revision', { driverId });
    await manager.upsert(
      CompanyLinkEntity,
      {
        driverId,
        companyId: company.id,
        status: 'pending',
        revision: (previousRevision ?? 0) + 1,
        selfieFileId,
        reason: null,
        requestedAt: clock.now(),
        decidedAt: null,
        decidedBy: null,
      },
      ['driverId'],
    );
    await pushSender.cancel(manager, driverId, LINK_COLLAPSE_KEY);
    return getLink(manager, driverId);
  });
}

/** Also dismisses a rejection. Succeeds when there is no link. */
export async function deleteLink(context: Context, driverId: string): Promise<void> {
  await runWithUserLock(context.database, driverId, async (manager) => {
    const link = await manager.findOneBy(CompanyLinkEntity, { driverId });
    if (link !== null) await endLink(manager, link, 'unlinked');
    await context.pushSender.cancel(manager, driverId, LINK_COLLAPSE_KEY);
  });
  await purgeDeletedFiles(context);
}
