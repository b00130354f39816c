import { createDocument } from '../test/support/factories';
import {
  createJpeg,
  createPdf,
  getDateInput,
  startAdding,
  waitForDocuments,
} from './support/documents';
import { expect, test } from './support/fixtures';

async function openDocument(phone, driver, number) {
  await phone.signIn(driver);
  await phone.openTab('Documents');
  await phone.tapControl(new RegExp(number));
}

async function createRenewedCap(server, driver) {
  const { id } = await createDocument(server, driver, {
    type: 'cap',
    number: 'OLD-1',
    daysLeft: 100,
  });
  await createDocument(server, driver, { type: 'cap', number: 'NEW-2', replacesId: id });
}

test('adding a card that is already held renews it, with the old number and categories', async ({
  phone,
  server,
  driver,
}) => {
  await createDocument(server, driver, {
    type: 'cap',
    number: 'E-1',
    categories: ['D'],
    daysLeft: 100,
  });
  await phone.signIn(driver);
  await phone.getGauge().waitFor();
  await startAdding(phone, 'CAP');
  await phone.tapControl('Renew it');
  await phone.chooseFiles('Photo library', await createJpeg('blue'));
  await phone.fillFields({ 'Expiry date': getDateInput(1800) });
  await phone.tapControl('Save');

  const documents = await waitForDocuments(driver, 2);
  expect(documents.filter(({ isCurrent }) => isCurrent)).toMatchObject([
    { version: 2, number: 'E-1', categories: ['D'] },
  ]);
});

test('a renewal from the detail shows the new version, and the old one in its history', async ({
  phone,
  server,
  driver,
}) => {
  await createDocument(server, driver, {
    type: 'insurance',
    number: 'POL-1',
    expiryDate: '2027-07-01',
  });
  await openDocument(phone, driver, 'POL-1');
  await phone.tapControl('Renew');
  await phone.chooseFiles('File', await createPdf());
  await phone.fillFields({ 'Expiry date': '1.7.28' });
  await phone.tapControl('Save');
  await expect(phone.getByText('Until 1 Jul 2028')).toBeVisible();
  await phone.tapControl(/^Version 1/);
  await expect(phone.getByText('Until 1 Jul 2027')).toBeVisible();
});

test('deleting only the renewal restores the previous version', async ({
  phone,
  server,
  driver,
}) => {
  await createRenewedCap(server, driver);
  await openDocument(phone, driver, 'NEW-2');
  await phone.tapControl('Delete');
  await phone.tapControl('Only this renewal');
  await expect(phone.getByRole('button', /^OLD-1/)).toBeVisible();
  expect(await waitForDocuments(driver, 1)).toMatchObject([{ number: 'OLD-1', isCurrent: true }]);
});

test('deleting every version removes the pages from the phone', async ({
  phone,
  server,
  driver,
}) => {
  await createRenewedCap(server, driver);
  await openDocument(phone, driver, 'NEW-2');
  await expect.poll(() => phone.readStorage()).toContain('.jpg');
  await phone.tapControl('Delete');
  await phone.tapControl('Every version');
  await waitForDocuments(driver, 0);
  await expect.poll(() => phone.readStorage()).not.toContain('.jpg');
});

test('the filter follows the badge', async ({ phone, server, driver }) => {
  await createDocument(server, driver, { type: 'licence', number: 'DOC-VALID' });
  await createDocument(server, driver, { type: 'adr', number: 'DOC-EXPIRED', daysLeft: -3 });
  await phone.signIn(driver);
  await phone.openTab('Documents');
  await phone.tapControl('Expired 1', 'radio');
  await expect(phone.getByText(/^DOC-/)).toHaveText(['DOC-EXPIRED']);
});

test('a date is echoed in words however it is typed or picked', async ({
  phone,
  server,
  driver,
}) => {
  await createDocument(server, driver, { number: 'DOC-1' });
  await openDocument(phone, driver, 'DOC-1');
  await phone.tapControl('Edit');
  for (const text of ['5/3/2027', '05.03.27', '2027-03-05', '05032027']) {
    await phone.getField('Expiry date').clear();
    await phone.getField('Expiry date').pressSequentially(text);
    await expect(phone.getByText('5 March 2027')).toBeVisible();
  }
  await phone.tapControl('Open calendar: Expiry date');
  await phone.page.getByLabel('Calendar', { exact: true }).fill('2031-12-24');
  await phone.tapControl('OK');
  await expect(phone.getByText('24 December 2031')).toBeVisible();
});

for (const timezoneId of ['Europe/Madrid', 'America/Los_Angeles']) {
  test(`three edits of the notes in ${timezoneId} leave the dates unchanged`, async ({
    openPhone,
    server,
    driver,
  }) => {
    const { issueDate, expiryDate } = await createDocument(server, driver, { number: 'DOC-1' });
    const phone = await openPhone({ timezoneId });
    await openDocument(phone, driver, 'DOC-1');
    for (const notes of ['first', 'second', 'third']) {
      await phone.tapControl('Edit');
      await phone.fillFields({ Notes: notes });
      await phone.tapControl('Save');
    }
    await expect
      .poll(() => waitForDocuments(driver, 1))
      .toMatchObject([{ notes: 'third', issueDate, expiryDate }]);
  });
}

test('statuses advance when the app stays open past midnight', async ({
  openPhone,
  server,
  driver,
}) => {
  await createDocument(server, driver, { daysLeft: 0 });
  const phone = await openPhone();
  await phone.signIn(driver);
  await expect(phone.getGauge()).toHaveAccessibleName(/^1 of 3/);
  await phone.page.clock.setSystemTime(Date.now() + 15 * 3_600_000);
  await expect(phone.getGauge()).toHaveAccessibleName(/^0 of 3/);
});

test('the viewer swipes to the next page and zooms on a double tap', async ({
  phone,
  server,
  driver,
}) => {
  await createDocument(server, driver, { number: 'DOC-1' });
  await openDocument(phone, driver, 'DOC-1');
  await phone.tapControl('Enlarge page 1');
  await phone.waitUntilStable();
  const { mouse } = phone.page;
  await mouse.move(360, 420);
  await mouse.down();
  await mouse.move(20, 420, { steps: 10 });
  await mouse.up();
  await expect(phone.getByText('2 of 2')).toBeVisible();

  await expect(async () => {
    await mouse.dblclick(195, 420, { delay: 30 });
    await phone.waitUntilStable();
    expect((await phone.getByRole('img', 'Page 2').boundingBox()).width).toBeGreaterThan(700);
  }).toPass({ timeout: 20_000 });
});
