import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createDocument } from '../test/support/factories';
import {
  createFile,
  createJpeg,
  createPdf,
  createSolidImage,
  downloadPages,
  saveForm,
  startAdding,
  waitForDocuments,
} from './support/documents';
import { expect, test } from './support/fixtures';

const readFixture = (name) => readFile(new URL(`../test/fixtures/${name}`, import.meta.url));

async function attachFiles(phone, driver, files) {
  await phone.signIn(driver);
  await startAdding(phone, 'Insurance');
  await phone.chooseFiles('File', files);
}

async function saveAndDownload(phone, driver) {
  await saveForm(phone);
  const [document] = await waitForDocuments(driver, 1);
  return downloadPages(driver, document);
}

async function getDominantChannel(image) {
  const { dominant } = await sharp(image).stats();
  return Object.keys(dominant).find((channel) => dominant[channel] > 200);
}

test('the bytes decide the type, whatever the name and label say', async ({ phone, driver }) => {
  const { buffer: jpeg } = await createJpeg('red');
  await attachFiles(phone, driver, [
    createFile('photo.jpg', await readFixture('licence-front.heic'), 'image/jpeg'),
    createFile('photo.heic', jpeg, 'image/heic'),
    createFile('unnamed', jpeg),
  ]);
  const pages = await saveAndDownload(phone, driver);
  expect(await Promise.all(pages.map((page) => sharp(page).metadata()))).toMatchObject([
    { format: 'jpeg', width: 856 },
    { format: 'jpeg', width: 800 },
    { format: 'jpeg', width: 800 },
  ]);
});

test('an 8000 x 6000 photo is scaled down before it is shown', async ({ phone, driver }) => {
  await attachFiles(
    phone,
    driver,
    createFile('large.jpg', await createSolidImage('red', 8000, 6000).jpeg().toBuffer()),
  );
  await expect(phone.getByRole('button', 'Page 1: options').locator('img')).toHaveJSProperty(
    'naturalWidth',
    2000,
  );
});

test('a rotated photo is stored upright and without location data', async ({ phone, driver }) => {
  const photo = createSolidImage('red')
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } })
    .withMetadata({ orientation: 6 });
  await attachFiles(phone, driver, createFile('rotated.jpg', await photo.jpeg().toBuffer()));
  const [page] = await saveAndDownload(phone, driver);
  const { width, height, exif } = await sharp(page).metadata();
  expect({ width, height, exif }).toEqual({ width: 500, height: 800, exif: undefined });
});

test('a PDF with special characters in its name saves, uploads and opens', async ({
  phone,
  driver,
}) => {
  const pdf = await createPdf({ name: 'Póliza nº 1 #2 100% €.PDF', pageCount: 6 });
  await attachFiles(phone, driver, pdf);
  expect(await saveAndDownload(phone, driver)).toEqual([pdf.buffer]);
  await phone.tapControl(/N-12345/);
  await phone.tapControl('Enlarge page 1');
  await expect(phone.getByRole('img', /^PDF page/)).toHaveCount(6);
});

test('a PDF with only an owner password is accepted', async ({ phone, driver }) => {
  const pdf = await readFixture('owner-password.pdf');
  await attachFiles(phone, driver, createFile('policy.pdf', pdf));
  expect(await saveAndDownload(phone, driver)).toEqual([pdf]);
});

const REFUSED_FILES = [
  ['an empty file', async () => '', /This file is empty/],
  ['text named .pdf', async () => 'Hello', /not a JPEG, PNG, HEIC or PDF/],
  [
    'a truncated JPEG',
    async () => (await createJpeg('red')).buffer.subarray(0, 1500),
    /damaged or incomplete/,
  ],
  [
    'a truncated PDF',
    async () => (await createPdf()).buffer.subarray(0, 300),
    /damaged or incomplete/,
  ],
  [
    'a HEIC that does not convert',
    async () => (await readFixture('licence-front.heic')).subarray(0, 200),
    /damaged or incomplete/,
  ],
];

for (const [description, createBytes, expectedMessage] of REFUSED_FILES) {
  test(`${description} is refused with its cause`, async ({ phone, driver }) => {
    await attachFiles(
      phone,
      driver,
      createFile('policy.pdf', await createBytes(), 'application/pdf'),
    );
    await expect(phone.getByText(expectedMessage)).toBeVisible();
    expect(await phone.readStorage()).not.toMatch(/\.(pdf|jpg)/);
  });
}

test('a PDF that needs a password gets the same message in Add, Renew and Edit', async ({
  phone,
  server,
  driver,
}) => {
  const lockedPdf = createFile('locked.pdf', await readFixture('user-password.pdf'));
  async function expectPasswordMessage() {
    await phone.chooseFiles('File', lockedPdf);
    await expect(
      phone.getByText('This PDF needs a password. Attach a copy without one, or take a photo.'),
    ).toBeVisible();
    await phone.tapControl('OK');
  }
  await createDocument(server, driver, { type: 'insurance', number: 'POL-1' });
  await phone.signIn(driver);

  await startAdding(phone, 'Insurance');
  await expectPasswordMessage();
  await phone.tapControl('Back');
  await phone.tapControl(/POL-1/);
  await phone.tapControl('Renew');
  await expectPasswordMessage();
  await phone.tapControl('Edit');
  await phone.tapControl('Add a page');
  await expectPasswordMessage();
});

test('a fifth file is refused and the first four are kept', async ({ phone, driver }) => {
  await attachFiles(
    phone,
    driver,
    await Promise.all(['red', 'lime', 'blue', 'white', 'black'].map(createJpeg)),
  );
  await expect(phone.getByText(/holds up to 4 pages/)).toBeVisible();
  await phone.tapControl('OK');
  await expect(phone.getByRole('button', /: options$/)).toHaveCount(4);
});

test('pages can be rotated, moved, removed and replaced', async ({ phone, driver }) => {
  async function applyPageAction(pageNumber, action) {
    await phone.tapControl(`Page ${pageNumber}: options`);
    await phone.tapControl(action);
    await phone.waitUntilStable();
  }
  await attachFiles(
    phone,
    driver,
    await Promise.all(['red', 'lime', 'white', 'black'].map(createJpeg)),
  );
  await applyPageAction(1, 'Turn');
  await applyPageAction(1, 'Move right');
  await applyPageAction(3, 'Remove');
  await applyPageAction(3, 'Retake or replace');
  await phone.chooseFiles('Photo library', await createJpeg('blue'));
  await phone.waitUntilStable();

  const pages = await saveAndDownload(phone, driver);
  expect(await Promise.all(pages.map(getDominantChannel))).toEqual(['g', 'r', 'b']);
  expect(await sharp(pages[1]).metadata()).toMatchObject({ width: 500, height: 800 });
});

test('a slow rotation finishes before the next page action', async ({ phone, driver }) => {
  await attachFiles(phone, driver, await Promise.all(['red', 'lime'].map(createJpeg)));
  await phone.getByRole('button', 'Page 2: options').waitFor();
  await phone.page.evaluate(() => {
    const decodeImage = window.createImageBitmap;
    window.createImageBitmap = (blob) =>
      new Promise((resolve) => setTimeout(resolve, 3000)).then(() => decodeImage(blob));
  });
  for (const label of ['Page 1: options', 'Turn', 'Page 1: options', 'Move right'])
    await phone.tapControl(label);

  const pages = await saveAndDownload(phone, driver);
  expect(await Promise.all(pages.map(getDominantChannel))).toEqual(['g', 'r']);
  expect(await sharp(pages[1]).metadata()).toMatchObject({ width: 500, height: 800 });
});
