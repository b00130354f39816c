import { createDocument, createDriver, createEmail } from '../test/support/factories';
import { createPdf, saveForm, startAdding, waitForDocuments } from './support/documents';
import { expect, test } from './support/fixtures';

async function openSettings(phone) {
  await phone.openTab('Profile');
  await phone.tapControl('Settings');
}

async function signOut(phone) {
  await openSettings(phone);
  await phone.tapControl('Sign out');
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await phone.getField('E-mail').waitFor();
}

test('a new driver signs up and saves a profile as typed', async ({ phone, server }) => {
  const email = createEmail();
  await phone.tapControl('Create account');
  await phone.fillFields({ 'E-mail': ` ${email.toUpperCase()} `, Password: 'a long password' });
  await phone.tapControl('Continue');
  const code = await server.mailbox.waitForCode(email);
  await phone.fillFields({ Code: `${code.slice(0, 3)} ${code.slice(3)}` });
  await phone.fillFields({
    'Full name': "<b>Ionuț</b> O'Brien-Núñez",
    'National ID number': '12.345.678-z',
    'Tax address': 'Calle Mayor 1',
  });
  await phone.getField('Date of birth').pressSequentially('4/5/65');
  await phone.getField('Phone').pressSequentially('+351912345678');
  await phone.tapControl('Self-employed', 'radio');
  await phone.tapControl('Save');

  await phone.openTab('Profile');
  await expect(phone.getByText("<b>Ionuț</b> O'Brien-Núñez")).toBeVisible();
  await expect(phone.getByText('12345678Z')).toHaveCount(2);
  await expect(phone.getByText('4 May 1965')).toBeVisible();
  await expect(phone.getByText('+351 912 345 678')).toBeVisible();
});

test('a driver signs in with a mailed code after a wrong one', async ({
  phone,
  server,
  driver,
}) => {
  await phone.fillFields({ 'E-mail': driver.email });
  await phone.tapControl('E-mail me a code');
  const code = await server.mailbox.waitForCode(driver.email);
  await phone.fillFields({ Code: code === '000000' ? '111111' : '000000' });
  await expect(phone.getByText(/^That code is wrong/)).toBeVisible();
  await phone.getField('Code').pressSequentially(code);
  await expect(phone.getGauge()).toBeVisible();
});

test('a reset password signs in', async ({ phone, server, driver }) => {
  await phone.tapControl('Forgot password?');
  await phone.fillFields({ 'E-mail': driver.email, 'New password': 'another password' });
  await phone.tapControl('Continue');
  await phone.fillFields({ Code: await server.mailbox.waitForCode(driver.email) });
  await signOut(phone);
  await phone.signIn({ email: driver.email, password: 'another password' });
  await expect(phone.getGauge()).toBeVisible();
});

test('an expired access token is refreshed silently', async ({ phone, server, driver }) => {
  await phone.signIn(driver);
  await phone.waitUntilStable();
  server.clock.advance(3_600_000);
  await createDocument(server, driver);
  await phone.returnToForeground();
  await expect(phone.getGauge()).toHaveAccessibleName(/^1 of 3/);
});

test('a draft survives an expired sign-in', async ({ phone, server, driver }) => {
  await phone.signIn(driver);
  await startAdding(phone, 'Insurance');
  await phone.chooseFiles('File', await createPdf());
  await phone.fillFields({ 'Document number': 'POL-77' });
  server.clock.set('2028-06-01T09:00:00Z');
  await phone.returnToForeground();
  await expect(phone.getByText(/^Please sign in again/)).toBeVisible();

  await phone.signIn(driver);
  await phone.tapControl(/Not saved yet/);
  await expect(phone.getField('Document number')).toHaveValue('POL-77');
});

test('unsent work belongs to the account that saved it', async ({ phone, server, driver }) => {
  const otherDriver = await createDriver(server);
  await phone.signIn(driver);
  await phone.setApiReachable(false);
  await startAdding(phone, 'Insurance');
  await phone.chooseFiles('File', await createPdf());
  await saveForm(phone);
  await signOut(phone);
  await phone.setApiReachable(true);

  await phone.signIn(otherDriver);
  await expect(phone.getByText('No documents yet')).toBeVisible();
  await signOut(phone);
  await phone.signIn(driver);
  await waitForDocuments(driver, 1);
  await waitForDocuments(otherDriver, 0);
});

test('sign-out removes the cache, the pages and the reminders', async ({
  phone,
  server,
  driver,
}) => {
  const document = await createDocument(server, driver);
  await phone.signIn(driver);
  await phone.waitUntilStable();
  expect(await phone.readStorage()).toContain(document.id);
  await signOut(phone);
  await expect
    .poll(() => phone.readStorage())
    .not.toMatch(new RegExp(`${document.id}|Carmen|\\.jpg|refreshToken`));
});

test('deleting the account ends access and empties the phone', async ({
  phone,
  server,
  driver,
}) => {
  await createDocument(server, driver);
  await phone.signIn(driver);
  await openSettings(phone);
  await phone.tapControl('Delete account');
  await phone.tapControl('Delete for good');
  await phone.submitCredentials(driver);
  await expect(phone.getByText('The e-mail or the password is wrong.')).toBeVisible();
  expect(await phone.readStorage()).not.toContain(driver.id);
});

test('the chosen language persists and reaches the server', async ({ phone, driver }) => {
  const getServerLanguage = async () =>
    (await driver.request('GET /notification-prefs')).body.language;
  await phone.signIn(driver);
  await expect.poll(getServerLanguage).toBe('en');
  await openSettings(phone);
  await phone.tapControl('Español', 'radio');
  await expect.poll(getServerLanguage).toBe('es');
  await phone.restartApp();
  await expect(phone.getByText('Aún no hay documentos')).toBeVisible();
});

test('the chosen appearance overrides the system one', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await openSettings(phone);
  await phone.tapControl('Dark', 'radio');
  await expect(phone.getByRole('heading', 'Settings')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a profile edit that cannot be sent keeps the form', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await phone.openTab('Profile');
  await phone.tapControl('Edit profile');
  await phone.setOffline(true);
  await phone.fillFields({ 'Tax address': 'Calle Nueva 5' });
  await phone.tapControl('Save');
  await expect(phone.getByText(/needs a connection/)).toBeVisible();
  await expect(phone.getField('Tax address')).toHaveValue('Calle Nueva 5');
});

test('a missing employment type is reported without scrolling', async ({ phone, server }) => {
  await phone.submitCredentials(await createDriver(server, { profile: null }));
  await phone.fillFields({
    'Full name': 'Ana Gil',
    'National ID number': '12345678Z',
    'Date of birth': '01/01/1980',
    'Tax address': 'Calle Mayor 1',
    Phone: '612345678',
  });
  await phone.tapControl('Save');
  await expect(phone.getByText(/^Choose your employment type/)).toBeInViewport();
});

test('a profile save that finishes late leaves the next screen open', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await phone.openTab('Profile');
  await phone.tapControl('Edit profile');
  await phone.fillFields({ 'Tax address': 'Calle Nueva 2' });
  const resumeRequests = await phone.pauseRequests('**/api/profile');
  for (const label of ['Save', 'Back', 'Discard', 'Settings']) await phone.tapControl(label);

  resumeRequests();
  await phone.dismissToast('Profile saved');
  await phone.waitUntilStable();
  await expect(phone.getByRole('heading', 'Settings')).toBeVisible();
});
