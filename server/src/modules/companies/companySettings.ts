import type { Company } from '@vigenta/core';
import type { Context } from '../../platform/context';
import { createNotFoundError } from '../../platform/errors';
import { CompanyEntity, CompanyMemberEntity } from './entities';

export async function getReviewerCompany(
  { database: { manager } }: Context,
  reviewerId: string,
): Promise<Company> {
  const member = await manager.findOneBy(CompanyMemberEntity, { userId: reviewerId });
  if (member === null) throw createNotFoundError();
  return manager.findOneByOrFail(CompanyEntity, { id: member.companyId });
}

export async function updateCompany(
  context: Context,
  reviewerId: string,
  changes: Pick<Company, 'mandatoryTypes'> | Pick<Company, 'inviteCode'>,
): Promise<Company> {
  const company = await getReviewerCompany(context, reviewerId);
  await context.database.manager.update(CompanyEntity, { id: company.id }, changes);
  return { ...company, ...changes };
}
