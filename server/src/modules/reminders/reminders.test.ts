import { addDays } from '@vigenta/core';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  collectNotices,
  createDriver,
  listNotices,
  postDocument,
  putChanges,
  putDocument,
  registerDevice,
  waitForBlockedQuery,
  type TestUser,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { mailJob } from '../../platform/mail/outbox';

const EXPIRY_DATE = '2027-07-20';
let driver: TestUser;
const server = setUpSuiteServer();

beforeEach(async () => {
  setClock(-100);
  driver = await createDriver(server);
  await registerDevice(driver);
  return () => driver.request('DELETE /account');
});

/** `dayOffset` counts from the expiry date, and `time` is Madrid's summer time. */
function setClock(dayOffset: number, time = '08:00') {
  server.clock.set(`${addDays(EXPIRY_DATE, dayOffset)}T${time}+02:00`);
}

async function runJobAt(dayOffset: number, time?: string) {
  setClock(dayOffset, time);
  await server.runReminderJob();
}

const postExpiringDocument = () => postDocument(driver, { type: 'cap', expiryDate: EXPIRY_DATE });
const savePrefs = (changes: Record<string, unknown>) =>
  putChanges(driver, '/notification-prefs', changes);

/** Waits until the outbox is empty, so that an empty result means that no mail was queued. */
async function listDeliveredMail() {
  await vi.waitFor(async () => {
    await mailJob.run(server.context);
    expect(await server.context.database.query('SELECT id FROM outgoing_mails')).toEqual([]);
  }, 10_000);
  return server.mailbox.listMessages(driver.email);
}

describe('the reminder job', () => {
  it('sends one notice at 7 days with lead days [7], and nothing on a second run', async () => {
    await savePrefs({ leadDays: [7] });
    const { id } = await postExpiringDocument();
    await runJobAt(-7);
    expect(await collectNotices(driver)).toMatchObject([
      { kind: 'reminder', documentId: id, leadDay: 7, key: `${id}:${EXPIRY_DATE}:7` },
    ]);
    await runJobAt(-7, '08:05');
    expect(await collectNotices(driver)).toEqual([]);
  });

  it("waits for 08:00 in the driver's time zone", async () => {
    await savePrefs({ timeZone: 'Atlantic/Canary' });
    await postExpiringDocument();
    await runJobAt(-7, '08:59');
    expect(await listNotices(driver)).toHaveLength(0);
    await runJobAt(-7, '09:00');
    expect(await listNotices(driver)).toHaveLength(1);
  });

  it('sends two reminders and one expired notice for leads 30 and 7, run daily', async () => {
    await savePrefs({ leadDays: [30, 7] });
    await postExpiringDocument();
    const received = [];
    for (let dayOffset = -31; dayOffset <= 3; dayOffset++) {
      await runJobAt(dayOffset);
      for (const notice of await collectNotices(driver)) received.push({ dayOffset, ...notice });
    }
    expect(received).toMatchObject([
      { dayOffset: -30, leadDay: 30 },
      { dayOffset: -7, leadDay: 7 },
      { dayOffset: 1, leadDay: -1 },
    ]);
  });

  it('sends one notice when several runs overlap', async () => {
    const sendSpy = vi.spyOn(server.context.pushSender, 'send');
    onTestFinished(() => sendSpy.mockRestore());
    await postExpiringDocument();
    await Promise.all([runJobAt(-7), runJobAt(-7), runJobAt(-7)]);
    expect(sendSpy.mock.calls.flatMap(([, messages]) => messages)).toHaveLength(1);
  });

  it('logs no reminder whose notice could not be written', async () => {
    await postExpiringDocument();
    const sendSpy = vi
      .spyOn(server.context.pushSender, 'send')
      .mockRejectedValueOnce(new Error('failed'));
    onTestFinished(() => sendSpy.mockRestore());
    await expect(runJobAt(-7)).rejects.toThrow('failed');
    await runJobAt(-7, '08:05');
    expect(await listNotices(driver)).toHaveLength(1);
  });

  it("does not deadlock with the deletion of the driver's account", async () => {
    await postExpiringDocument();
    const { pushSender } = server.context;
    const sendMessages = pushSender.send;
    let deletion: Promise<{ status: number }> | undefined;
    vi.spyOn(pushSender, 'send').mockImplementationOnce(async (manager, messages) => {
      deletion = driver.request('DELETE /account');
      await waitForBlockedQuery(server);
      await sendMessages(manager, messages);
    });
    await runJobAt(-7);
    expect(await deletion).toMatchObject({ status: 204 });
  });

  it('keeps only the latest reminder for a phone that stayed closed', async () => {
    await postExpiringDocument();
    for (const dayOffset of [-30, -15, -7]) await runJobAt(dayOffset);
    expect(await listNotices(driver)).toMatchObject([{ leadDay: 7 }]);
  });

  it('applies a lead day that is enabled after the document was checked', async () => {
    await postExpiringDocument();
    await runJobAt(-80);
    await savePrefs({ leadDays: [90, 30] });
    await runJobAt(-80, '09:00');
    expect(await listNotices(driver)).toMatchObject([{ leadDay: 90 }]);
  });

  it('does not repeat a reminder after the preferences are saved', async () => {
    await postExpiringDocument();
    await runJobAt(-7);
    await collectNotices(driver);
    await savePrefs({ language: 'en' });
    await runJobAt(-7, '09:00');
    expect(await listNotices(driver)).toEqual([]);
  });

  it('sends nothing for a document that was added after it expired', async () => {
    setClock(1);
    await postExpiringDocument();
    await runJobAt(1, '09:00');
    expect(await listNotices(driver)).toEqual([]);
  });

  it('sends nothing for a document without an expiry date', async () => {
    await postDocument(driver, { type: 'other', expiryDate: null });
    await runJobAt(0);
    expect(await listNotices(driver)).toEqual([]);
  });

  it('sends the reminder again for a corrected expiry date', async () => {
    const document = await postExpiringDocument();
    await runJobAt(-7);
    await collectNotices(driver);
    await putDocument(driver, document, { expiryDate: '2027-07-19' });
    await runJobAt(-7, '09:00');
    expect(await listNotices(driver)).toMatchObject([{ leadDay: 7, expiryDate: '2027-07-19' }]);
  });

  it('resumes the reminders of a version that a deletion restores', async () => {
    const { id } = await postExpiringDocument();
    const renewal = await postDocument(driver, { replacesId: id });
    await driver.request(`DELETE /documents/${renewal.id}`);
    await runJobAt(-7);
    expect(await listNotices(driver)).toMatchObject([{ documentId: id }]);
  });

  it.each([
    ['a renewal', (document) => postDocument(driver, { replacesId: document.id })],
    ['a deletion', (document) => driver.request(`DELETE /documents/${document.id}`)],
    ['a corrected date', (document) => putDocument(driver, document, { expiryDate: '2032-07-20' })],
  ])('withdraws the undelivered notice and mail after %s', async (_name, changeDocument) => {
    const document = await postExpiringDocument();
    await server.mailbox.stop();
    await runJobAt(-7);
    await runJobAt(-7, '14:01');
    await changeDocument(document);
    await server.mailbox.restart();
    await runJobAt(-1);
    expect(await listNotices(driver)).toEqual([]);
    expect(await listDeliveredMail()).toEqual([]);
  });
});

describe('the backup mail', () => {
  beforeEach(async () => {
    await postExpiringDocument();
  });

  it('goes out when a reminder stays unacknowledged for 6 hours', async () => {
    await runJobAt(-7);
    await runJobAt(-7, '13:59');
    expect(await listDeliveredMail()).toEqual([]);
    await runJobAt(-7, '14:01');
    expect(await listDeliveredMail()).toMatchObject([{ subject: 'CAP caduca en 7 días' }]);
  });

  it("states the true days left, in the driver's language, after a day of downtime", async () => {
    await savePrefs({ language: 'en' });
    await runJobAt(-6);
    await runJobAt(-6, '14:01');
    expect(await listNotices(driver)).toMatchObject([{ leadDay: 7 }]);
    expect(await listDeliveredMail()).toMatchObject([
      { subject: 'CAP expires in 6 days', text: expect.stringContaining('35-hour course') },
    ]);
  });

  it('is not sent for an acknowledged reminder', async () => {
    await runJobAt(-7);
    await collectNotices(driver);
    await runJobAt(-7, '14:01');
    expect(await listDeliveredMail()).toEqual([]);
  });

  it('is not sent for a reminder whose successor was acknowledged', async () => {
    await savePrefs({ leadDays: [30] });
    await runJobAt(-7);
    await savePrefs({ leadDays: [30, 7] });
    await runJobAt(-7, '08:01');
    await collectNotices(driver);
    await runJobAt(-7, '14:02');
    expect(await listDeliveredMail()).toEqual([]);
  });

  it('is sent at most once before the expiry date and once after it', async () => {
    for (const dayOffset of [-30, -15, -7, -1, 1, 2]) {
      await runJobAt(dayOffset);
      await runJobAt(dayOffset, '14:01');
      await listDeliveredMail();
    }
    expect(await listDeliveredMail()).toMatchObject([
      { subject: 'CAP caduca en 30 días' },
      { subject: 'CAP ha caducado' },
    ]);
  });

  it.each([
    { pushEnabled: false, emailEnabled: true },
    { pushEnabled: true, emailEnabled: false },
    { pushEnabled: false, emailEnabled: false },
  ])('follows its own switch with %j', async (switches) => {
    await savePrefs(switches);
    await runJobAt(-7);
    await runJobAt(-7, '14:01');
    expect(await listNotices(driver)).toHaveLength(switches.pushEnabled ? 1 : 0);
    expect(await listDeliveredMail()).toHaveLength(switches.emailEnabled ? 1 : 0);
  });
});
