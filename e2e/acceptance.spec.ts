import { DEFAULT_NOTIFICATION_PREFS } from '@vigenta/core';
import { createCompany, createDocument, createDriver, linkDriver } from '../test/support/factories';
import {
  captureBothSides,
  createJpeg,
  createPdf,
  downloadPages,
  getDateInput,
  saveForm,
  startAdding,
  waitForDocuments,
} from './support/documents';
import { expect, test } from './support/fixtures';

const MEGABYTE = 1024 * 1024;
const GREEN = '#34D399';
const AMBER = '#FBBF24';
const RED = '#F87171';

async function expectGauge(phone, ratio, color) {
  await expect(phone.getGauge()).toHaveAccessibleName(`${ratio} mandatory documents valid`);
  await expect(phone.getGauge().locator('circle').first()).toHaveAttribute('stroke', color);
}

test('check 1, empty start', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await expectGauge(phone, '0 of 3', RED);
  await expect(phone.getByText('No documents yet')).toBeVisible();
});

test('check 2, add licence by camera', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await startAdding(phone, 'Driving licence');
  await captureBothSides(phone);
  await saveForm(phone, { number: '12345678Z', daysLeft: 365 });

  await expect(phone.getByRole('button', /^12345678Z.*Valid$/)).toBeVisible();
  await phone.openTab('Home');
  await expectGauge(phone, '1 of 3', RED);
  const [document] = await waitForDocuments(driver, 1);
  expect(document.files).toHaveLength(2);
});

test('check 3, expiring soon', async ({ phone, server, driver }) => {
  await createDocument(server, driver, { type: 'licence' });
  await createDocument(server, driver, { type: 'tachograph' });
  await phone.signIn(driver);
  await phone.tapControl('CAP Missing Add');
  await phone.chooseFiles('Photo library', await createJpeg('blue'));
  await saveForm(phone, { daysLeft: 45 });

  await expect(phone.getByRole('button', 'CAP Expires 24 Apr 2027 45 days')).toBeVisible();
  await expectGauge(phone, '3 of 3', AMBER);
});

test('check 4, outside window', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await startAdding(phone, 'ADR');
  await phone.chooseFiles('Photo library', await createJpeg('orange'));
  await saveForm(phone, { daysLeft: 70 });
  await phone.openTab('Home');

  await expect(phone.getByText('Nothing in the next two months')).toBeVisible();
  await expect(phone.getByRole('button', /^ADR Expires/)).toHaveCount(0);
});

test('check 5, invalid dates', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await startAdding(phone, 'Insurance');
  await phone.chooseFiles('File', await createPdf());
  await phone.fillFields({
    'Document number': 'POL-1',
    'Issue date': getDateInput(-10),
    'Expiry date': getDateInput(-20),
  });
  await phone.tapControl('Save');

  await expect(phone.getByText('The expiry date must be after the issue date.')).toBeVisible();
  await expect(phone.getField('Document number')).toHaveValue('POL-1');
  await waitForDocuments(driver, 0);
});

test('check 6, attach PDF', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await startAdding(phone, 'Insurance');
  await phone.chooseFiles('File', await createPdf({ paddingBytes: 11 * MEGABYTE }));
  await expect(phone.getByText(/^Too large: a file can be up to 10 MB/)).toBeVisible();
  await phone.tapControl('OK');

  const pdf = await createPdf({ paddingBytes: 2 * MEGABYTE });
  await phone.tapControl('Insurance');
  await phone.chooseFiles('File', pdf);
  await saveForm(phone);
  const [document] = await waitForDocuments(driver, 1);
  const [storedBytes] = await downloadPages(driver, document);
  expect(storedBytes.equals(pdf.buffer)).toBe(true);
});

test('check 7, reminder', async ({ phone, server, driver }) => {
  await driver.request('PUT /notification-prefs', { ...DEFAULT_NOTIFICATION_PREFS, leadDays: [7] });
  await createDocument(server, driver, { type: 'cap', daysLeft: 7 });
  await phone.signIn(driver);
  await phone.waitUntilStable();
  await expect(phone.getNotifications()).toHaveCount(0);

  await server.runReminderJob();
  await phone.returnToForeground();
  await expect(phone.getNotifications()).toHaveText([/^CAP expires in 7 days/]);

  await server.runReminderJob();
  await phone.returnToForeground();
  await phone.waitUntilStable();
  await expect(phone.getNotifications()).toHaveCount(1);
});

test('check 8, company approval', async ({ phone, openPhone, server, driver }) => {
  const company = await createCompany(server);
  await phone.signIn(driver);
  await phone.openTab('Company');
  await phone.fillFields({ 'Invite code': ` ${company.inviteCode.toLowerCase()} ` });
  await phone.tapControl('Continue');
  await phone.tapControl('Take the selfie');
  await phone.tapControl('Take photo');
  await phone.tapControl('Submit');
  await phone.openTab('Home');
  await expect(phone.getByRole('button', 'Transportes Alba Pending')).toBeVisible();

  const reviewerPhone = await openPhone();
  await reviewerPhone.signIn(company.reviewer);
  await reviewerPhone.tapControl('1 Link request');
  await reviewerPhone.tapControl(/Carmen Ruiz/);
  await reviewerPhone.tapControl('Approve driver');
  await reviewerPhone.dismissToast('Driver approved');

  await phone.returnToForeground();
  await expect(phone.getByRole('button', 'Transportes Alba Approved')).toBeVisible();
  await expect(phone.getNotifications()).toHaveText([/^You are approved/]);
});

test('check 9, rejection', async ({ phone, openPhone, server, driver }) => {
  const company = await createCompany(server);
  await linkDriver(server, driver, company);
  for (const type of ['licence', 'cap', 'tachograph'])
    await createDocument(server, driver, { type });
  await phone.signIn(driver);
  await expectGauge(phone, '3 of 3', GREEN);

  const reviewerPhone = await openPhone();
  await reviewerPhone.signIn(company.reviewer);
  await reviewerPhone.openTab('Drivers');
  await reviewerPhone.tapControl(/Carmen Ruiz/);
  await reviewerPhone.tapControl('Reject: Tachograph card');
  await reviewerPhone.fillFields({ Reason: 'The back is blurred' });
  await reviewerPhone.tapControl('Reject');
  await reviewerPhone.dismissToast('Document rejected');

  await phone.returnToForeground();
  await expectGauge(phone, '2 of 3', RED);
  await phone.openTab('Documents');
  await expect(phone.getByRole('button', /Until.*Rejected$/)).toBeVisible();
  await expect(phone.getByRole('button', 'The back is blurred Retake')).toBeVisible();
});

test('check 10, isolation', async ({ phone, server, driver }) => {
  const document = await createDocument(server, driver);
  await phone.signIn(await createDriver(server));

  const response = await phone.page.evaluate(async (documentId) => {
    const { accessToken } = JSON.parse(localStorage.keystore);
    const result = await fetch(`/api/documents/${documentId}`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    return { status: result.status, body: await result.json() };
  }, document.id);
  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('check 11, offline add', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await phone.getGauge().waitFor();
  await phone.setOffline(true);
  await startAdding(phone, 'Driving licence');
  await captureBothSides(phone);
  await saveForm(phone);
  await expect(phone.getByText('Waiting to upload')).toBeVisible();

  await phone.setOffline(false);
  await waitForDocuments(driver, 1, 60_000);
  await expect(phone.getByText(/upload/i)).toHaveCount(0);
});

test('check 11, offline add, with the API unreachable and a restart', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await phone.getGauge().waitFor();
  await phone.setApiReachable(false);
  await startAdding(phone, 'Driving licence');
  await captureBothSides(phone);
  await saveForm(phone);
  await phone.restartApp();
  await expect(phone.getByText('Waiting to upload')).toBeVisible();

  await phone.setApiReachable(true);
  const [document] = await waitForDocuments(driver, 1, 60_000);
  expect(document.files).toHaveLength(2);
});

test('check 12, back consistency', async ({ phone, server, driver }) => {
  await createDocument(server, driver, { type: 'cap', daysLeft: 45 });
  await phone.signIn(driver);
  await phone.tapControl(/^CAP Expires/);
  await phone.tapControl('Edit');
  await phone.fillFields({ Notes: 'In the glovebox' });

  await phone.tapControl('Back');
  await phone.tapControl('Keep editing');
  await expect(phone.getField('Notes')).toHaveValue('In the glovebox');
  await phone.tapControl('Back');
  await phone.tapControl('Discard');
  await expect(phone.getByText('45 days left')).toBeVisible();

  await phone.tapControl('Back');
  await expect(phone.getByRole('tab', 'Home')).toHaveAttribute('aria-selected', 'true');
});
