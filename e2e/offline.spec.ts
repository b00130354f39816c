import { createDocument } from '../test/support/factories';
import {
  captureBothSides,
  createJpeg,
  createPdf,
  getDateInput,
  saveForm,
  startAdding,
  waitForDocuments,
} from './support/documents';
import { expect, test } from './support/fixtures';

async function openInsuranceForm(phone, driver, pdfOptions = {}) {
  await phone.signIn(driver);
  await startAdding(phone, 'Insurance');
  await phone.chooseFiles('File', await createPdf(pdfOptions));
  await phone.getField('Document number').waitFor();
}

test('a draft comes back after the app is killed behind a picker', async ({ phone, driver }) => {
  await phone.signIn(driver);
  await startAdding(phone, 'Driving licence');
  await captureBothSides(phone);
  await phone.fillFields({ 'Document number': '12345678Z', 'Expiry date': '14/03/20' });
  await phone.tapControl('Add a page');
  await Promise.all([phone.page.waitForEvent('filechooser'), phone.tapControl('File')]);
  await phone.restartApp();

  await phone.tapControl(/Not saved yet/);
  await expect(phone.getField('Document number')).toHaveValue('12345678Z');
  await expect(phone.getField('Expiry date')).toHaveValue('14/03/20');
  await expect(phone.getByRole('button', /: options$/).locator('img')).toHaveCount(2);
});

test('a slow upload shows its progress', async ({ phone, driver }) => {
  await openInsuranceForm(phone, driver, { paddingBytes: 300_000 });
  await phone.limitUploadRate(400_000);
  await saveForm(phone);
  await expect(phone.getByRole('progressbar', 'Uploading…')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d$/,
  );
  await waitForDocuments(driver, 1);
});

test('a full phone refuses Save and keeps the form', async ({ phone, driver }) => {
  await openInsuranceForm(phone, driver);
  await phone.updateSimulator({ isStorageFull: true });
  await phone.fillFields({ 'Document number': 'POL-1', 'Expiry date': getDateInput(100) });
  await phone.tapControl('Save');
  await expect(phone.getByText(/storage is full/)).toBeVisible();

  await phone.updateSimulator({ isStorageFull: false });
  await phone.tapControl('Save');
  expect(await waitForDocuments(driver, 1)).toMatchObject([{ number: 'POL-1' }]);
});

test('a page that a proxy refuses as too large can be replaced', async ({ phone, driver }) => {
  await phone.page.route(
    '**/api/files',
    (route) => route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>413</h1>' }),
    { times: 1 },
  );
  await openInsuranceForm(phone, driver);
  await saveForm(phone);
  await phone.tapControl(/^Too large.*Fix$/);
  await phone.tapControl('Fix');
  await phone.tapControl('Page 1: options');
  await phone.tapControl('Retake or replace');
  await phone.chooseFiles('Photo library', await createJpeg('red'));
  await phone.getByRole('button', 'Page 1: options').locator('img').waitFor({ state: 'attached' });
  await phone.tapControl('Save');
  expect(await waitForDocuments(driver, 1)).toMatchObject([{ files: [{ mime: 'image/jpeg' }] }]);
});

test('pages that were never opened are available without the server', async ({
  phone,
  server,
  driver,
}) => {
  await createDocument(server, driver, { type: 'licence' });
  await createDocument(server, driver, { type: 'insurance' });
  await phone.signIn(driver);
  await phone.getGauge().waitFor();
  await phone.waitUntilStable();
  await phone.setApiReachable(false);
  await phone.restartApp();

  await phone.tapControl('Driving licence');
  await phone.tapControl('Enlarge page 1');
  await phone.tapControl('Next page');
  await expect(phone.getByRole('img', 'Page 2').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await phone.restartApp();
  await phone.tapControl('PDF Insurance');
  await phone.tapControl('Enlarge page 1');
  await expect(phone.getByRole('img', 'PDF page 1')).toHaveAttribute('aria-busy', 'false');
});

test('an edit that conflicts with another phone asks which to keep', async ({
  phone,
  server,
  driver,
}) => {
  const document = await createDocument(server, driver);
  await phone.signIn(driver);
  await phone.tapControl('Driving licence');
  await phone.tapControl('Edit');
  await driver.request(`PUT /documents/${document.id}`, {
    ...document,
    fileIds: document.files.map(({ id }) => id),
    notes: 'Other phone',
  });
  await phone.fillFields({ Notes: 'This phone' });
  await phone.tapControl('Save');

  await expect(phone.getByText('This document was also changed on another phone.')).toBeVisible();
  await phone.tapControl('Keep this phone’s');
  await expect.poll(() => waitForDocuments(driver, 1)).toMatchObject([{ notes: 'This phone' }]);
});
