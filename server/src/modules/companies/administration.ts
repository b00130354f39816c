import { randomUUID } from 'node:crypto';
import { DEFAULT_MANDATORY_TYPES, type Company, type User } from '@vigenta/core';
import type { EntityManager } from 'typeorm';
import { UserEntity } from '../accounts/entities';
import { createUser, deleteUser } from '../accounts/users';
import { CompanyEntity, CompanyMemberEntity } from './entities';
import { generateInviteCode } from './inviteCodes';

export async function createCompany(
  manager: EntityManager,
  { name, taxId }: Pick<Company, 'name' | 'taxId'>,
): Promise<Company> {
  if (await manager.existsBy(CompanyEntity, { taxId })) {
    throw new Error(`A company with tax ID ${taxId} already exists.`);
  }
  const company = {
    id: randomUUID(),
    name,
    taxId,
    inviteCode: generateInviteCode(),
    mandatoryTypes: [...DEFAULT_MANDATORY_TYPES],
  };
  await manager.insert(CompanyEntity, company);
  return company;
}

export async function addReviewer(
  manager: EntityManager,
  { taxId, email, createdAt }: { taxId: string; email: string; createdAt: Date },
): Promise<User> {
  const company = await manager.findOneBy(CompanyEntity, { taxId });
  if (company === null) throw new Error(`No company has tax ID ${taxId}.`);
  const existingUser = await manager.findOneBy(UserEntity, { email });
  if (existingUser !== null)
    throw new Error(`${email} already has a ${existingUser.role} account.`);

  const reviewer = await createUser(manager, { email, role: 'reviewer', createdAt });
  await manager.insert(CompanyMemberEntity, { userId: reviewer.id, companyId: company.id });
  return reviewer;
}

/** Deletes the account. Its decisions remain, under the company's name. */
export async function removeReviewer(manager: EntityManager, email: string): Promise<void> {
  const reviewer = await manager.findOneBy(UserEntity, { email, role: 'reviewer' });
  if (reviewer === null) throw new Error(`No reviewer has the address ${email}.`);
  await deleteUser(manager, reviewer);
}
