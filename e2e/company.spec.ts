import { createCompany, createDocument, linkDriver } from '../test/support/factories';
import { capturePage, waitForDocuments } from './support/documents';
import { expect, test } from './support/fixtures';

test('an unknown invite code is refused inline', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await phone.openTab('Company');
  await phone.fillFields({ 'Invite code': ' ab23-cd45 ' });
  await phone.tapControl('Continue');
  await expect(phone.getByText(/^No company has this code/)).toBeVisible();
  await expect(phone.getField('Invite code')).toHaveValue('AB23-CD45');
});

test('the company’s mandatory set applies while pending, and ends on unlink', async ({
  phone,
  server,
  driver,
}) => {
  await linkDriver(
    server,
    driver,
    await createCompany(server, { mandatoryTypes: ['licence', 'adr'] }),
    'pending',
  );
  await phone.signIn(driver);
  await expect(phone.getGauge()).toHaveAccessibleName(/^0 of 2/);
  await phone.openTab('Company');
  await phone.tapControl('Unlink company');
  await phone.tapControl('Unlink');
  await phone.openTab('Home');
  await expect(phone.getGauge()).toHaveAccessibleName(/^0 of 3/);
});

test('changing the name after approval warns, then sets the link to pending', async ({
  phone,
  server,
  driver,
}) => {
  await linkDriver(server, driver, await createCompany(server));
  await phone.signIn(driver);
  await phone.getByRole('button', 'Transportes Alba Approved').waitFor();
  await phone.openTab('Profile');
  await phone.tapControl('Edit profile');
  await phone.fillFields({ 'Full name': 'Carmen Ruiz Soto' });
  await phone.tapControl('Save');
  await phone.tapControl('Save and send for review');
  await phone.openTab('Home');
  await expect(phone.getByRole('button', 'Transportes Alba Pending')).toBeVisible();
});

test('a rejected driver sees the reason and applies again', async ({ phone, server, driver }) => {
  const company = await createCompany(server);
  await linkDriver(server, driver, company, 'pending');
  await company.reviewer.request(`POST /company/drivers/${driver.id}/review`, {
    decision: 'rejected',
    reason: 'Too dark',
    revision: 1,
  });
  await phone.signIn(driver);
  await phone.openTab('Company');
  await expect(phone.getByText('Too dark')).toBeVisible();
  await phone.fillFields({ 'Invite code': company.inviteCode });
  for (const label of ['Continue', 'Take the selfie', 'Take photo', 'Submit'])
    await phone.tapControl(label);
  await expect(phone.getByText('Pending')).toBeVisible();
});

test('retaking a rejected page shows the reason and returns the document to review', async ({
  phone,
  server,
  driver,
}) => {
  const company = await createCompany(server);
  await linkDriver(server, driver, company);
  const { id } = await createDocument(server, driver);
  await company.reviewer.request(`POST /documents/${id}/review`, {
    decision: 'rejected',
    reason: 'The back is blurred',
    revision: 1,
  });
  await phone.signIn(driver);
  for (const label of [
    'Driving licence Rejected Retake',
    'Back: options',
    'Retake or replace',
    'Camera',
  ])
    await phone.tapControl(label);
  await expect(phone.getByText('Rejected: The back is blurred')).toBeVisible();
  await capturePage(phone);
  await phone.tapControl('Save');
  await expect
    .poll(() => waitForDocuments(driver, 1))
    .toMatchObject([{ reviewStatus: 'unreviewed', revision: 2 }]);
});
