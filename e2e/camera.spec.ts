import sharp from 'sharp';
import { launchChromium } from './support/chromium';
import {
  captureBothSides,
  capturePage,
  createJpeg,
  downloadPages,
  saveForm,
  startAdding,
  waitForDocuments,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { Phone } from './support/Phone';

const CAMERA_PROBLEMS = [
  [{ camera: 'denied' }, 'Vigenta needs the camera'],
  [{ cameraFeed: 'no_camera' }, 'No camera found'],
  [{ cameraFeed: 'camera_error' }, 'The camera stopped'],
];

async function openCamera(phone, driver, typeName = 'Driving licence') {
  await phone.signIn(driver);
  await startAdding(phone, typeName);
  await phone.tapControl('Camera');
}

for (const [simulator, expectedTitle] of CAMERA_PROBLEMS) {
  test(`"${expectedTitle}" offers the other two sources`, async ({ openPhone, driver }) => {
    const phone = await openPhone({ simulator });
    await openCamera(phone, driver, 'Insurance');
    await expect(phone.getByRole('heading', expectedTitle)).toBeVisible();
    await expect(phone.getByRole('button', 'File')).toBeVisible();
    await phone.chooseFiles('Photo library', await createJpeg('red'));
    await expect(phone.getByRole('button', 'Page 1: options')).toBeVisible();
  });
}

test('allowing the camera in the system settings starts the preview', async ({
  openPhone,
  driver,
}) => {
  const phone = await openPhone({ simulator: { camera: 'denied' } });
  await openCamera(phone, driver);
  phone.page.once('dialog', (dialog) => dialog.accept());
  await phone.tapControl('Open settings');
  await expect(phone.getByRole('button', 'Take photo')).toBeEnabled();
});

test('front, back and a retaken back give two different files in order, on a frozen clock', async ({
  phone,
  driver,
}) => {
  await openCamera(phone, driver);
  await phone.page.clock.setFixedTime(Date.now());
  await phone.tapControl('Take photo');
  const frontUri = await phone
    .getByRole('img', 'The photo you took')
    .locator('img')
    .getAttribute('src');
  await phone.tapControl('Use photo');
  await phone.tapControl('Take photo');
  await phone.tapControl('Retake');
  // The sample card turns over after each photo and on a tap.
  await phone.tapControl('Camera preview', 'img');
  await capturePage(phone);
  await expect(phone.getByRole('button', 'Front: options').locator('img')).toHaveAttribute(
    'src',
    frontUri,
  );
  await saveForm(phone);

  const [document] = await waitForDocuments(driver, 1);
  const pages = await downloadPages(driver, document);
  expect(pages).toHaveLength(2);
  expect(pages[0].equals(pages[1])).toBe(false);
});

test('the back can be skipped', async ({ phone, driver }) => {
  await openCamera(phone, driver);
  await capturePage(phone);
  await phone.tapControl('Skip the back');
  await expect(phone.getByRole('button', /: options$/)).toHaveCount(1);
});

test('the front is kept when the camera fails before the back', async ({ phone, driver }) => {
  await openCamera(phone, driver);
  await capturePage(phone);
  await phone.updateSimulator({ camera: 'denied' });
  await phone.getByRole('heading', 'Vigenta needs the camera').waitFor();
  await phone.tapControl('Skip the back');
  await expect(phone.getByRole('button', 'Front: options')).toBeVisible();
});

test('leaving the camera after the front asks first', async ({ phone, driver }) => {
  await openCamera(phone, driver);
  await capturePage(phone);
  await phone.tapControl('Back');
  await expect(phone.getByRole('dialog', 'Discard your changes?')).toBeVisible();
});

test('a webcam photo is cropped to the card guide', async ({ server, driver }) => {
  const browser = await launchChromium(['--use-fake-device-for-media-stream']);
  try {
    const phone = await Phone.open(browser, server, {
      permissions: ['camera'],
      simulator: { cameraFeed: 'webcam' },
    });
    await phone.signIn(driver);
    await startAdding(phone, 'ADR');
    await captureBothSides(phone);
    await saveForm(phone);
    const [document] = await waitForDocuments(driver, 1);
    const [front] = await downloadPages(driver, document);
    // The synthetic feed is 1920 x 1080.
    expect(await sharp(front).metadata()).toMatchObject({ width: 1657, height: 1080 });
  } finally {
    await browser.close();
  }
});
