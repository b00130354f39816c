import { DEFAULT_NOTIFICATION_PREFS } from '@vigenta/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  collectNotices,
  createCompany,
  createDriver,
  dumpDatabase,
  linkDriver,
  listNotices,
  postDocument,
  postDocumentReview,
  putChanges,
  registerDevice,
  signInUser,
  type TestUser,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { MINUTE_MS } from '../../platform/clock';

let driver: TestUser;
const server = setUpSuiteServer();

beforeEach(async () => {
  driver = await createDriver(server);
});

describe('preferences', () => {
  it('starts with the defaults', async () => {
    expect((await driver.request('GET /notification-prefs')).body).toEqual(
      DEFAULT_NOTIFICATION_PREFS,
    );
  });

  it.each([
    [{ timeZone: 'Europe/Atlantis' }, { timeZone: 'unknown_time_zone' }],
    [{ timeZone: 'constructor' }, { timeZone: 'unknown_time_zone' }],
    [{ leadDays: [30, 12] }, { leadDays: 'unknown_lead_day' }],
  ])('refuses %j by name', async (changes, fields) => {
    expect(await putChanges(driver, '/notification-prefs', changes)).toMatchObject({
      status: 400,
      body: { fields },
    });
  });
});

describe('notices', () => {
  let otherPhone: TestUser;

  beforeEach(async () => {
    otherPhone = await signInUser(server, driver);
    await registerDevice(driver);
    const company = await createCompany(server);
    await linkDriver(server, driver, company);
    await postDocumentReview(company.reviewer, await postDocument(driver));
  });

  it('lists a notice until the phone acknowledges it', async () => {
    expect(await listNotices(driver)).toHaveLength(1);
    expect(await collectNotices(driver)).toHaveLength(1);
    expect(await listNotices(driver)).toEqual([]);
  });

  it('delivers a notice to each registered phone', async () => {
    await registerDevice(otherPhone);
    await collectNotices(driver);
    expect(await listNotices(otherPhone)).toHaveLength(1);
  });

  it('gives a new phone the notices that no phone has shown', async () => {
    await registerDevice(otherPhone);
    expect(await listNotices(otherPhone)).toHaveLength(1);
  });

  it('does not give a new phone the notices that were already shown', async () => {
    await collectNotices(driver);
    server.clock.advance(MINUTE_MS);
    await registerDevice(otherPhone);
    expect(await listNotices(otherPhone)).toEqual([]);
  });

  it('lists nothing for an unregistered phone', async () => {
    await driver.request('DELETE /devices');
    expect(await listNotices(driver)).toEqual([]);
  });

  it('withdraws waiting notices when push is switched off', async () => {
    await putChanges(driver, '/notification-prefs', { pushEnabled: false });
    expect(await listNotices(driver)).toEqual([]);
  });

  it('deletes a registration with its session', async () => {
    await otherPhone.request('POST /devices', { pushToken: 'signed-out-phone', platform: 'ios' });
    await otherPhone.request('POST /auth/sign-out', otherPhone.session);
    expect(await dumpDatabase(server)).not.toContain('signed-out-phone');
  });
});
