import type { Session } from '@vigenta/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createCompany,
  createDocument,
  createDriver,
  createFileForm,
  createImage,
  dumpDatabase,
  linkDriver,
  listStoredFileIds,
  postDocumentReview,
  registerDevice,
  sendRequest,
  signInUser,
  uploadFile,
  waitForBlockedQuery,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../platform/clock';
import { deleteUser } from './users';

const server = setUpSuiteServer();

const refreshSession = ({ refreshToken }: Session) =>
  sendRequest(server.url, 'POST /auth/refresh', { refreshToken });
const signOut = ({ refreshToken }: Session) =>
  sendRequest(server.url, 'POST /auth/sign-out', { refreshToken });

async function getAccessStatus(accessToken: string) {
  return (await sendRequest(server.url, 'GET /documents', undefined, accessToken)).status;
}

describe('tokens', () => {
  it('expires an access token after 15 minutes, and a refresh yields a valid one', async () => {
    const { session } = await createDriver(server);
    server.clock.advance(15 * MINUTE_MS);
    expect(await getAccessStatus(session.accessToken)).toBe(401);
    expect(await getAccessStatus((await refreshSession(session)).body.accessToken)).toBe(200);
  });

  it('refuses a refresh token as an access token', async () => {
    const { session } = await createDriver(server);
    expect(await getAccessStatus(session.refreshToken)).toBe(401);
  });

  it('accepts a refresh token again after a lost reply, and either successor works', async () => {
    const { session } = await createDriver(server);
    const firstReply = await refreshSession(session);
    expect((await refreshSession(session)).status).toBe(200);
    expect((await refreshSession(firstReply.body)).status).toBe(200);
  });

  it('refuses a refresh token once its successor is used', async () => {
    const { session } = await createDriver(server);
    await refreshSession((await refreshSession(session)).body);
    expect(await refreshSession(session)).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it('extends a session with each use', async () => {
    const { session } = await createDriver(server);
    server.clock.advance(300 * DAY_MS);
    const { body: renewedSession } = await refreshSession(session);
    server.clock.advance(300 * DAY_MS);
    await server.runCleanupJob();
    expect((await refreshSession(renewedSession)).status).toBe(200);
  });

  it('ends a session a year after its last use', async () => {
    const { session } = await createDriver(server);
    server.clock.advance(365 * DAY_MS);
    expect((await refreshSession(session)).status).toBe(401);
  });
});

describe('sign-out', () => {
  it('revokes both tokens at once', async () => {
    const { session } = await createDriver(server);
    await signOut(session);
    expect(await getAccessStatus(session.accessToken)).toBe(401);
    expect((await refreshSession(session)).status).toBe(401);
  });

  it('is idempotent', async () => {
    const { session } = await createDriver(server);
    await signOut(session);
    expect((await signOut(session)).status).toBe(204);
  });

  it("keeps the driver's other sessions", async () => {
    const driver = await createDriver(server);
    const otherPhone = await signInUser(server, driver);
    await signOut(driver.session);
    expect(await getAccessStatus(otherPhone.session.accessToken)).toBe(200);
  });
});

describe('account deletion', () => {
  it('ends access at once', async () => {
    const driver = await createDriver(server);
    expect((await driver.request('DELETE /account')).status).toBe(204);
    expect(await getAccessStatus(driver.session.accessToken)).toBe(401);
  });

  it('answers 404 to an upload that was in flight', async () => {
    const driver = await createDriver(server);
    const form = createFileForm(await createImage().jpeg().toBuffer());
    let upload: Promise<{ status: number }> | undefined;
    await server.context.database.transaction(async (manager) => {
      await deleteUser(manager, driver);
      upload = driver.request('POST /files', form);
      await waitForBlockedQuery(server);
    });
    expect(await upload).toMatchObject({ status: 404 });
  });

  it('leaves no row, file or queued mail of the driver', async () => {
    await server.mailbox.stop();
    onTestFinished(server.mailbox.restart);
    const driver = await createDriver(server, { profile: { fullName: 'Deleted Driver' } });
    const company = await createCompany(server);
    await linkDriver(server, driver, company);
    await registerDevice(driver);
    await uploadFile(driver);
    const document = await createDocument(server, driver, { daysLeft: 7 });
    await postDocumentReview(company.reviewer, document, 'Blurred');
    await driver.request('POST /auth/otp/request', { email: driver.email });
    for (let index = 0; index < 3; index++) {
      await server.runReminderJob();
      server.clock.advance(12 * HOUR_MS);
    }
    expect(await server.context.database.query('SELECT id FROM outgoing_mails')).toHaveLength(2);

    await driver.request('DELETE /account');

    const dump = await dumpDatabase(server);
    for (const value of [
      driver.id,
      driver.email,
      'Deleted Driver',
      document.id,
      document.files[0].id,
    ]) {
      expect(dump).not.toContain(value);
    }
    expect(await listStoredFileIds(server)).toEqual([]);
  });
});
