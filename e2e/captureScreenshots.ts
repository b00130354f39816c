// Writes the README's screenshots from the running app and the sample data.
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { seedDatabase } from '../dev/seed/seedDatabase';
import { TEST_EMAILS, TEST_PASSWORD } from '../dev/seed/testLogins';
import { launchChromium } from './support/chromium';
import { buildPreview, startDeployment } from './support/deployment';
import { capturePage } from './support/documents';
import { Phone } from './support/Phone';

const ROUNDED_MASK = Buffer.from(
  '<svg width="585" height="1266"><rect width="100%" height="100%" rx="44"/></svg>',
);

await buildPreview();
const browser = await launchChromium();
const server = await startDeployment();
await seedDatabase(server.context);
const screenshots = [];

async function openPhone(email, options = {}) {
  const phone = await Phone.open(browser, server, { deviceScaleFactor: 1.5, ...options });
  await phone.signIn({ email, password: TEST_PASSWORD });
  return phone;
}

async function captureScreen(phone) {
  await phone.waitUntilStable();
  const screenshot = await phone.page.screenshot({ style: '.notification-tray { display: none }' });
  screenshots.push(
    await sharp(screenshot)
      .composite([{ input: ROUNDED_MASK, blend: 'dest-in' }])
      .png()
      .toBuffer(),
  );
}

/** Joins the screens captured since the last call. */
async function writeScreenshots(fileName) {
  const background = '#D6DAE5';
  await sharp(screenshots.splice(0), { join: { across: 4, shim: 32, background } })
    .flatten({ background })
    .extend({ top: 32, right: 32, bottom: 32, left: 32, background })
    .webp({ quality: 88 })
    .toFile(`docs/images/${fileName}`);
}

const driverPhone = await openPhone(TEST_EMAILS.approvedDriver);
await captureScreen(driverPhone);
await driverPhone.openTab('Documents');
await captureScreen(driverPhone);
const newDriverPhone = await openPhone(TEST_EMAILS.newDriver);
await newDriverPhone.tapControl('Driving licence Missing Add');
await newDriverPhone.tapControl('Camera');
await captureScreen(newDriverPhone);
await capturePage(newDriverPhone);
await capturePage(newDriverPhone);
await newDriverPhone.getByRole('button', 'Use these').waitFor();
await captureScreen(newDriverPhone);
await writeScreenshots('driver.webp');

const reviewerPhone = await openPhone(TEST_EMAILS.reviewer);
await captureScreen(reviewerPhone);
await reviewerPhone.openTab('Drivers');
await captureScreen(reviewerPhone);
await reviewerPhone.tapControl(/^Pending/, 'radio');
await reviewerPhone.tapControl(/Lucía Navarro/);
await expect(reviewerPhone.getByRole('button', 'Approve driver')).toBeEnabled();
await captureScreen(reviewerPhone);
await captureScreen(
  await openPhone(TEST_EMAILS.approvedDriver, { locale: 'es-ES', colorScheme: 'dark' }),
);
await writeScreenshots('reviewer.webp');

await browser.close();
await server.stop();
