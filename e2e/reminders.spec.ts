import { createDocument } from '../test/support/factories';
import { createPdf, saveForm, startAdding } from './support/documents';
import { expect, test } from './support/fixtures';

async function setClocks(server, phone, instant) {
  server.clock.set(instant);
  await phone.updateSimulator({ clockOffsetMs: server.clock.getOffsetMs() });
}

async function listTriggerTimes(phone) {
  const schedule = await phone.page.evaluate(() => JSON.parse(localStorage.scheduledNotifications));
  return schedule.map(({ triggerAt }) => new Date(triggerAt).toISOString());
}

async function signInWithCap(phone, server, driver) {
  const document = await createDocument(server, driver, { type: 'cap', expiryDate: '2027-04-20' });
  await phone.signIn(driver);
  await expect.poll(() => listTriggerTimes(phone)).toHaveLength(5);
  await phone.waitUntilStable();
  return document;
}

test('the phone reminds without the server, and stays silent for the server’s notice', async ({
  phone,
  server,
  driver,
}) => {
  await signInWithCap(phone, server, driver);
  await phone.setApiReachable(false);
  await setClocks(server, phone, '2027-03-21T07:05:00Z');
  await expect(phone.getNotifications()).toHaveText([/^CAP expires in 30 days.*35-hour course/]);

  await server.runReminderJob();
  await phone.setApiReachable(true);
  await Promise.all([phone.page.waitForResponse('**/ack'), phone.returnToForeground()]);
  await expect(phone.getNotifications()).toHaveCount(1);
});

test('a pressed reminder opens its document, and back leads Home', async ({
  phone,
  server,
  driver,
}) => {
  await signInWithCap(phone, server, driver);
  await phone.openTab('Profile');
  await setClocks(server, phone, '2027-03-21T07:05:00Z');
  await phone.getNotifications().click();
  await expect(phone.getByText('30 days left')).toBeVisible();
  await phone.tapControl('Back');
  await expect(phone.getGauge()).toBeVisible();
});

test('a reminder that starts the app opens its document, and back leads Home', async ({
  phone,
  server,
  driver,
}) => {
  const document = await signInWithCap(phone, server, driver);
  await phone.page.goto(`${server.phoneUrl}?pressedDocumentId=${document.id}`);
  await expect(phone.getByText('41 days left')).toBeVisible();
  await phone.tapControl('Back');
  await expect(phone.getGauge()).toBeVisible();
});

test('a corrected expiry date moves the schedule', async ({ phone, server, driver }) => {
  await signInWithCap(phone, server, driver);
  await phone.tapControl(/^CAP Expires/);
  await phone.tapControl('Edit');
  await phone.fillFields({ 'Expiry date': '31/07/2027' });
  await phone.tapControl('Save');
  await expect
    .poll(async () => (await listTriggerTimes(phone))[0])
    .toBe('2027-07-01T06:00:00.000Z');
});

test('deleting a document cancels its reminders', async ({ phone, server, driver }) => {
  await signInWithCap(phone, server, driver);
  await phone.tapControl(/^CAP Expires/);
  await phone.tapControl('Delete');
  await phone.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => listTriggerTimes(phone)).toEqual([]);
});

test('switching a lead day off updates the schedule and the next reminder', async ({
  phone,
  server,
  driver,
}) => {
  await signInWithCap(phone, server, driver);
  await phone.tapControl('Notifications');
  await phone.tapControl('30 days before', 'switch');
  await expect(phone.getByText('Monday 5 April 2027, 08:00')).toBeVisible();
  await expect
    .poll(async () => (await listTriggerTimes(phone))[0])
    .toBe('2027-04-05T06:00:00.000Z');
});

test('with push switched off the phone stays silent', async ({ phone, server, driver }) => {
  await signInWithCap(phone, server, driver);
  await phone.tapControl('Notifications');
  await phone.tapControl(/^Push notifications/, 'switch');
  await expect.poll(() => listTriggerTimes(phone)).toEqual([]);
  await setClocks(server, phone, '2027-03-21T07:05:00Z');
  await server.runReminderJob();
  await phone.returnToForeground();
  await phone.waitUntilStable();
  await expect(phone.getNotifications()).toHaveCount(0);
});

test('a switch that cannot be saved says so and does not move', async ({
  phone,
  server,
  driver,
}) => {
  await signInWithCap(phone, server, driver);
  await phone.tapControl('Notifications');
  await phone.setOffline(true);
  await phone.tapControl('90 days before', 'switch');
  await expect(phone.getByText(/needs a connection/)).toBeVisible();
  await expect(phone.getByRole('switch', '90 days before')).not.toBeChecked();
});

test('with notifications blocked a reminder shows inside the app', async ({
  openPhone,
  server,
  driver,
}) => {
  await createDocument(server, driver, { type: 'cap', daysLeft: 7 });
  await server.runReminderJob();
  const phone = await openPhone({ simulator: { notifications: 'denied' } });
  await phone.signIn(driver);
  await phone.getByText('CAP expires in 7 days').click();
  await expect(phone.getByText('7 days left')).toBeVisible();
});

test('the notification permission is requested after the first save, with the reason', async ({
  openPhone,
  driver,
}) => {
  const phone = await openPhone({ simulator: { notifications: 'undetermined' } });
  await phone.signIn(driver);
  await startAdding(phone, 'Insurance');
  await phone.chooseFiles('File', await createPdf());
  await saveForm(phone);
  await expect(phone.getByRole('dialog')).toContainText('warn you before a document expires');
  await phone.tapControl('Allow notifications');
  await expect.poll(() => listTriggerTimes(phone)).toHaveLength(5);
});

const PERMISSION_BANNERS = {
  notifications: 'Notifications are blocked',
  camera: 'The camera is blocked',
  photos: 'Photos are blocked',
};

for (const [permissionName, bannerTitle] of Object.entries(PERMISSION_BANNERS)) {
  test(`the ${permissionName} banner shows until the permission is granted`, async ({
    openPhone,
    driver,
  }) => {
    const phone = await openPhone({ simulator: { [permissionName]: 'denied' } });
    await phone.signIn(driver);
    await phone.openTab('Profile');
    await phone.tapControl('Settings');
    await expect(phone.getByText(/blocked$/)).toHaveText([bannerTitle]);
    await phone.updateSimulator({ [permissionName]: 'granted' });
    await expect(phone.getByText(bannerTitle)).toHaveCount(0);
  });
}

test('a pressed reminder closes the delete dialog of another document', async ({
  phone,
  server,
  driver,
}) => {
  await createDocument(server, driver, { type: 'cap', expiryDate: '2027-04-20' });
  await createDocument(server, driver, { type: 'licence' });
  await phone.signIn(driver);
  await phone.tapControl('Driving licence');
  await phone.tapControl('Delete');
  await phone.waitUntilStable();
  await setClocks(server, phone, '2027-03-21T07:05:00Z');
  await phone.getNotifications().click();
  await expect(phone.getByRole('heading', 'CAP')).toBeVisible();
  await expect(phone.getByRole('dialog')).toHaveCount(0);
});
