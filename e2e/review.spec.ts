import { createCompany, createDocument, createDriver, linkDriver } from '../test/support/factories';
import { createPdf, waitForDocuments } from './support/documents';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  company: async ({ server, driver }, use) => {
    const company = await createCompany(server);
    await linkDriver(server, driver, company, 'pending');
    await use(company);
  },
});

async function openDriver(phone, company) {
  await phone.signIn(company.reviewer);
  await phone.openTab('Drivers');
  await phone.tapControl(/Carmen Ruiz/);
  await phone.getByRole('button', 'Approve driver').waitFor();
}

test('the queue moves to the next document after each decision', async ({
  phone,
  server,
  driver,
  company,
}) => {
  await createDocument(server, driver, { type: 'adr' });
  await createDocument(server, driver, { type: 'cap' });
  await phone.signIn(company.reviewer);
  await phone.openTab('Documents');
  await phone.tapControl(/Carmen Ruiz/);
  await expect(phone.getByRole('heading', 'ADR')).toBeVisible();
  await phone.tapControl('Approve');
  await expect(phone.getByRole('heading', 'CAP')).toBeVisible();
  await phone.tapControl('Reject');
  await phone.tapControl('A page is missing', 'radio');
  await phone.tapControl('Reject');
  await expect(phone.getByText('Nothing to review')).toBeVisible();
});

test('a rejection needs a reason', async ({ phone, company }) => {
  await openDriver(phone, company);
  await phone.tapControl('Reject');
  await phone.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(phone.getByText('This is required.')).toBeVisible();
});

test('a decision without a signal fails with "needs a connection"', async ({ phone, company }) => {
  await openDriver(phone, company);
  await phone.setOffline(true);
  await phone.tapControl('Approve driver');
  await expect(phone.getByRole('alert')).toContainText('needs a connection');
});

test('a decision on a changed document is refused, and the new state is shown', async ({
  phone,
  server,
  driver,
  company,
}) => {
  const document = await createDocument(server, driver);
  await openDriver(phone, company);
  await driver.request(`PUT /documents/${document.id}`, {
    ...document,
    fileIds: document.files.map(({ id }) => id),
    expiryDate: '2031-01-15',
  });
  await phone.tapControl('Approve: Driving licence');
  await expect(phone.getByRole('alert')).toContainText('The driver changed this meanwhile');
  await expect(phone.getByText(/^Until 15 Jan 2031/)).toBeVisible();
  expect(await waitForDocuments(driver, 1)).toMatchObject([{ reviewStatus: 'unreviewed' }]);
});

test('every page of a PDF can be viewed', async ({ phone, server, driver, company }) => {
  await createDocument(server, driver, {
    type: 'insurance',
    pages: [(await createPdf({ pageCount: 3 })).buffer],
  });
  await openDriver(phone, company);
  for (const label of [/^Insurance/, 'Enlarge page 1', 'Next page', 'Next page'])
    await phone.tapControl(label);
  await expect(phone.getByRole('img', 'Page 3').locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});

test('nothing of a driver is stored on the reviewer’s phone', async ({
  phone,
  server,
  driver,
  company,
}) => {
  const document = await createDocument(server, driver);
  await openDriver(phone, company);
  await phone.tapControl(/^Driving licence/);
  await phone.waitUntilStable();
  const storage = await phone.readStorage();
  expect(storage).toContain(company.reviewer.email);
  expect(storage).not.toMatch(
    new RegExp(`Carmen|12345678Z|${driver.id}|${document.id}|data:image|\\.jpg`),
  );
});

test('the search ignores accents, and treats % as a character', async ({
  phone,
  server,
  company,
}) => {
  await linkDriver(
    server,
    await createDriver(server, { profile: { fullName: 'Ana Muñoz' } }),
    company,
  );
  await phone.signIn(company.reviewer);
  await phone.openTab('Drivers');
  await phone.fillFields({ 'Name or ID number': 'munoz' });
  await expect(phone.getByRole('button', /missing/)).toHaveText([/Ana Muñoz/]);
  await phone.fillFields({ 'Name or ID number': '100%' });
  await expect(phone.getByText('No drivers match')).toBeVisible();
});

test('a removed driver leaves the fleet', async ({ phone, company }) => {
  await openDriver(phone, company);
  await phone.tapControl('More options');
  await phone.tapControl('Remove from the fleet');
  await phone
    .getByRole('dialog', /^Remove Carmen/)
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(phone.getByText('No drivers yet')).toBeVisible();
});

test('saved mandatory types change every driver’s ratio', async ({ phone, company }) => {
  await phone.signIn(company.reviewer);
  await phone.tapControl('Mandatory documents');
  await phone.tapControl(/^ADR/, 'checkbox');
  await phone.tapControl('Save');
  await phone.openTab('Drivers');
  await expect(phone.getByRole('img', '0 of 4')).toBeVisible();
});

test('a replaced invite code is the one that is shared', async ({ phone, company }) => {
  await phone.signIn(company.reviewer);
  await phone.openTab('Profile');
  await phone.tapControl('Replace');
  await phone.getByRole('dialog').getByRole('button', { name: 'Replace' }).click();
  await phone.dismissToast('Invite code replaced');
  await phone.waitUntilStable();

  const sharedTexts = [];
  phone.page.once('dialog', (dialog) => {
    sharedTexts.push(dialog.defaultValue().replace('-', ''));
    return dialog.dismiss();
  });
  await phone.tapControl('Share');
  const { inviteCode } = (await company.reviewer.request('GET /company')).body;
  expect(inviteCode).not.toBe(company.inviteCode);
  expect(sharedTexts).toEqual([expect.stringContaining(inviteCode)]);
});

test('a document cannot be approved before its first page is shown', async ({
  phone,
  server,
  driver,
  company,
}) => {
  await createDocument(server, driver);
  const resumeRequests = await phone.pauseRequests('**/api/files/**');
  await phone.signIn(company.reviewer);
  await phone.openTab('Documents');
  await phone.tapControl(/Carmen Ruiz/);
  await expect(phone.getByRole('button', 'Approve')).toBeDisabled();
  resumeRequests();
  await expect(phone.getByRole('button', 'Approve')).toBeEnabled();
});

test('a driver cannot be approved before the selfie is shown', async ({ phone, company }) => {
  const resumeRequests = await phone.pauseRequests('**/api/files/**');
  await openDriver(phone, company);
  await expect(phone.getByRole('button', 'Approve driver')).toBeDisabled();
  resumeRequests();
  await expect(phone.getByRole('button', 'Approve driver')).toBeEnabled();
});

test('enlarging a selfie that failed to load requests it again', async ({ phone, company }) => {
  await phone.page.route('**/api/files/**', (route) => route.abort());
  await openDriver(phone, company);
  await phone.getByRole('img', 'We could not load this').waitFor();
  await phone.setApiReachable(true);
  await phone.tapControl('Enlarge the selfie');
  await phone.tapControl('Back');
  await expect(phone.getByRole('button', 'Approve driver')).toBeEnabled();
});
