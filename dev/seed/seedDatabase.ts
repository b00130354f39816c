import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { In } from 'typeorm';
import { UserEntity } from '../../server/src/modules/accounts/entities';
import { hashPassword } from '../../server/src/modules/accounts/passwords';
import { addReviewer, createCompany } from '../../server/src/modules/companies/administration';
import { updateCompany } from '../../server/src/modules/companies/companySettings';
import { CompanyEntity } from '../../server/src/modules/companies/entities';
import { getUserToday } from '../../server/src/modules/notifications/prefs';
import type { Context } from '../../server/src/platform/context';
import { FLEET_DRIVERS, LOGIN_DRIVERS } from './sampleDrivers';
import { seedDriver } from './seedDriver';
import { SAMPLE_INVITE_CODE, TEST_EMAILS, TEST_PASSWORD } from './testLogins';

const SAMPLE_COMPANY = { name: 'Transportes Alba', taxId: 'B50123454' };
const SAMPLE_EMAILS = [
  TEST_EMAILS.reviewer,
  ...[...LOGIN_DRIVERS, ...FLEET_DRIVERS].map(({ email }) => email),
];

function getMarkerPath({ settings }: Context, companyId: string): string {
  return path.join(settings.filesDirectory, `seeded-${companyId}`);
}

/**
 * Seeds once. A marker among the files records a complete seed, so an interrupted one, or a new
 * clone that has the database but not its files, recreates the sample accounts and keeps all others.
 */
export async function seedDatabase(context: Context): Promise<void> {
  const { manager } = context.database;
  const { taxId } = SAMPLE_COMPANY;
  const existingCompany = await manager.findOneBy(CompanyEntity, { taxId });
  if (existingCompany !== null && existsSync(getMarkerPath(context, existingCompany.id))) return;
  await manager.delete(UserEntity, { email: In(SAMPLE_EMAILS) });
  await manager.delete(CompanyEntity, { taxId });

  const company = await createCompany(manager, SAMPLE_COMPANY);
  const reviewer = await addReviewer(manager, {
    taxId,
    email: TEST_EMAILS.reviewer,
    createdAt: context.clock.now(),
  });
  await updateCompany(context, reviewer.id, { inviteCode: SAMPLE_INVITE_CODE });
  const options = { reviewerId: reviewer.id, today: await getUserToday(context, reviewer.id) };
  await Promise.all([
    ...LOGIN_DRIVERS.map((driver) =>
      seedDriver(context, driver, { ...options, cardSides: ['front', 'back'] }),
    ),
    // Rendering dominates the seeding time, so the rest of the fleet gets fronts only.
    ...FLEET_DRIVERS.map((driver) =>
      seedDriver(context, driver, { ...options, cardSides: ['front'] }),
    ),
  ]);
  const passwordHash = await hashPassword(TEST_PASSWORD);
  await manager.update(UserEntity, { email: In(SAMPLE_EMAILS) }, { passwordHash });
  await writeFile(getMarkerPath(context, company.id), '');
}
