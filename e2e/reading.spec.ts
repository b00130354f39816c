import { DAY_MS } from '../server/src/platform/clock';
import { createDocument } from '../test/support/factories';
import {
  captureBothSides,
  capturePage,
  createJpeg,
  saveForm,
  waitForDocuments,
} from './support/documents';
import { expect as baseExpect, test } from './support/fixtures';

// The first reading loads the models.
const expect = baseExpect.configure({ timeout: 60_000 });

async function startLicence(phone, driver) {
  await phone.signIn(driver);
  await phone.tapControl('Driving licence Missing Add');
}

async function retakeFront(phone) {
  for (const label of ['Front: options', 'Retake or replace', 'Camera'])
    await phone.tapControl(label);
  await capturePage(phone);
}

test('a two-sided licence is saved in 8 taps and no typing', async ({ phone, driver }) => {
  await startLicence(phone, driver);
  await captureBothSides(phone);
  await expect(phone.getByText('10 May 2030')).toBeVisible();
  await expect(phone.getField('Expiry date')).toHaveValue('');
  await phone.tapControl('Use these');
  await phone.tapControl('Save');

  expect(await waitForDocuments(driver, 1)).toMatchObject([
    {
      number: '12345678Z',
      issueDate: '2025-05-10',
      expiryDate: '2030-05-10',
      categories: ['B', 'C', 'CE'],
    },
  ]);
  expect(phone.tapCount).toBe(8);
});

test('the front is sent for reading while the back is being photographed', async ({
  phone,
  driver,
}) => {
  await startLicence(phone, driver);
  await phone.tapControl('Camera');
  const readingRequest = phone.page.waitForRequest('**/readings');
  await capturePage(phone);
  await readingRequest;
  await expect(phone.getByText('Now turn it over and fit the back')).toBeVisible();
});

test('accepting a suggestion keeps typed text', async ({ phone, driver }) => {
  await startLicence(phone, driver);
  await captureBothSides(phone);
  await phone.fillFields({ 'Document number': 'TYPED-1' });
  await expect(phone.getByRole('button', 'Use these')).toBeVisible();
  await phone.tapControl('Use these');
  await expect(phone.getField('Expiry date')).toHaveValue('10/05/2030');
  await expect(phone.getField('Document number')).toHaveValue('TYPED-1');
});

for (const width of [390, 320]) {
  test(`the fields do not move when the suggestion arrives, at ${width} wide`, async ({
    openPhone,
    driver,
  }) => {
    const phone = await openPhone({ viewport: { width, height: 844 } });
    const heldRoutes = [];
    await phone.page.route('**/readings', (route) => heldRoutes.push(route));
    await startLicence(phone, driver);
    await captureBothSides(phone);
    await expect.poll(() => heldRoutes).toHaveLength(2);
    const boundsWhilePending = await phone.getField('Document number').boundingBox();

    await Promise.all(heldRoutes.map((route) => route.continue()));
    await expect(phone.getByRole('button', 'Use these')).toBeVisible();
    expect(await phone.getField('Document number').boundingBox()).toEqual(boundsWhilePending);
  });
}

test('a licence with class C offers no expiry until its back is read', async ({
  phone,
  driver,
}) => {
  await startLicence(phone, driver);
  await phone.tapControl('Camera');
  await capturePage(phone);
  await phone.tapControl('Skip the back');
  await expect(phone.getByRole('button', 'Add the back')).toBeVisible();
  await expect(phone.getByText('10 May 2030')).toHaveCount(0);
});

test('a photo of another card offers to change the type', async ({ openPhone, driver }) => {
  const phone = await openPhone({ simulator: { cameraFeed: 'tachograph' } });
  await startLicence(phone, driver);
  await captureBothSides(phone);
  await expect(phone.getByText('The photo looks like your tachograph card.')).toBeVisible();
  await phone.tapControl('Change type');
  await expect(phone.getByRole('heading', 'Tachograph card')).toBeVisible();
  await expect(phone.getByText('10 May 2030')).toBeVisible();
});

test('an unreadable photo offers a retake', async ({ phone, driver }) => {
  await startLicence(phone, driver);
  await phone.chooseFiles('Photo library', await createJpeg('gray'));
  await expect(phone.getByText('We could not read this photo')).toBeVisible();
  await expect(phone.getByRole('button', 'Retake')).toBeVisible();
});

test('Save does not wait for a reading', async ({ phone, driver }) => {
  await phone.page.route('**/readings', () => undefined);
  await startLicence(phone, driver);
  await captureBothSides(phone);
  await expect(phone.getByText('Reading your photo…')).toBeVisible();
  await saveForm(phone);
  await waitForDocuments(driver, 1);
});

test('a retaken photo’s suggestion replaces the one accepted before', async ({
  openPhone,
  server,
  driver,
}) => {
  const phone = await openPhone({ simulator: { cameraFeed: 'tachograph' } });
  await phone.signIn(driver);
  await phone.tapControl('Tachograph card Missing Add');
  await captureBothSides(phone);
  await expect(phone.getByText('10 May 2030')).toBeVisible();
  await phone.tapControl('Use these');

  // The sample card's dates follow the phone's clock.
  await phone.updateSimulator({ clockOffsetMs: server.clock.getOffsetMs() + DAY_MS });
  await retakeFront(phone);
  await expect(phone.getByText('11 May 2030')).toBeVisible();
  await phone.tapControl('Use these');
  await baseExpect(phone.getField('Expiry date')).toHaveValue('11/05/2030');
});

test('retaking a saved licence’s front does not ask for its back again', async ({
  phone,
  server,
  driver,
}) => {
  await createDocument(server, driver, { expiryDate: '2030-05-10' });
  await phone.signIn(driver);
  await phone.tapControl('Driving licence');
  await phone.tapControl('Edit');
  await retakeFront(phone);
  await baseExpect(phone.getByRole('button', 'Use these')).toBeVisible();
});
