import { rm } from 'node:fs/promises';
import path from 'node:path';
import { REQUIREMENT_STATUSES } from '@vigenta/core';
import { beforeAll, expect, it } from 'vitest';
import { createDriver, dumpDatabase, sendRequest } from '../../test/support';
import { setUpSuiteServer } from '../../test/support/suiteServer';
import { seedDatabase } from './seedDatabase';
import { TEST_EMAILS, TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const server = setUpSuiteServer();

beforeAll(() => seedDatabase(server.context));

async function requestAsReviewer(route: string) {
  const credentials = { email: TEST_EMAILS.reviewer, password: TEST_PASSWORD };
  const { body: session } = await sendRequest(server.url, 'POST /auth/sign-in', credentials);
  return (await sendRequest(server.url, route, undefined, session.accessToken)).body;
}

it.each(TEST_LOGINS)('signs in $label', async (login) => {
  expect((await sendRequest(server.url, 'POST /auth/sign-in', login)).status).toBe(200);
});

it('seeds a fleet with every state present', async () => {
  const { drivers, driverCounts } = await requestAsReviewer('GET /company/drivers');
  const statuses = drivers.flatMap(({ requirements }) => requirements.map(({ status }) => status));
  expect(new Set(statuses)).toEqual(new Set(REQUIREMENT_STATUSES));
  expect(Object.values(driverCounts)).not.toContain(0);
});

it('changes nothing on a second run', async () => {
  const dump = await dumpDatabase(server);
  await seedDatabase(server.context);
  expect(await dumpDatabase(server)).toBe(dump);
});

it('recreates only the sample accounts when the file directory is new', async () => {
  const driver = await createDriver(server);
  const { id: oldCompanyId } = await requestAsReviewer('GET /company');
  await rm(path.join(server.context.settings.filesDirectory, `seeded-${oldCompanyId}`));
  await seedDatabase(server.context);
  expect((await requestAsReviewer('GET /company')).id).not.toBe(oldCompanyId);
  expect((await driver.request('GET /profile')).status).toBe(200);
});
