import { readFile } from 'node:fs/promises';
import { MAX_FILE_BYTES } from '@vigenta/core';
import { PDFDocument, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDriver,
  createFileForm,
  createImage,
  listStoredFileIds,
  uploadFile,
  type TestUser,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { FileEntity } from './entities';
import { MAX_STORAGE_BYTES } from './uploads';

let driver: TestUser;
const server = setUpSuiteServer();

beforeEach(async () => {
  driver = await createDriver(server);
});

const readFixture = (fileName: string) =>
  readFile(new URL(`../../../../test/fixtures/${fileName}`, import.meta.url));
const postFile = (...args: Parameters<typeof createFileForm>) =>
  driver.request('POST /files', createFileForm(...args));

async function uploadAndDownload(bytes: Uint8Array, pathSuffix = '') {
  return driver.request(`GET /files/${await uploadFile(driver, bytes)}${pathSuffix}`);
}

/** Page 1 is blank and page 2 is red. */
async function createTwoPagePdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage([300, 400]);
  pdf.addPage([300, 400]).drawRectangle({ width: 300, height: 400, color: rgb(1, 0, 0) });
  return Buffer.from(await pdf.save());
}

async function createTruncatedImage(format: 'jpeg' | 'png') {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const image = sharp({
    create: { width: 800, height: 600, channels: 3, background: 'white', noise },
  });
  const bytes = await image.toFormat(format).toBuffer();
  return bytes.subarray(0, bytes.length * 0.95);
}

async function createPaddedJpeg(sizeBytes: number) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], sizeBytes);
}

async function getMeanColor(bytes: Buffer) {
  return (await sharp(bytes).stats()).channels.map(({ mean }) => Math.round(mean / 255));
}

describe('accepted uploads', () => {
  it('takes the type from the bytes, not from the name or the declared type', async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    expect(await postFile(jpeg, 'photo.heic', 'image/heic')).toMatchObject({
      status: 201,
      body: { mime: 'image/jpeg', sizeBytes: jpeg.length, pdfPageCount: null },
    });
  });

  it('stores a PDF byte for byte, whatever its name', async () => {
    const pdf = await createTwoPagePdf();
    const { body } = await postFile(pdf, 'Póliza nº 1 #2 100% €.PDF');
    expect(body).toMatchObject({ mime: 'application/pdf', pdfPageCount: 2 });
    expect((await driver.request(`GET /files/${body.id}`)).bytes).toEqual(pdf);
  });

  it.each([
    ['a PDF with only an owner password', () => readFixture('owner-password.pdf')],
    [
      'a PDF with bytes before its header',
      async () => Buffer.concat([Buffer.from('prefix\n'), await createTwoPagePdf()]),
    ],
    ['a file of exactly 10 MB', () => createPaddedJpeg(MAX_FILE_BYTES)],
  ])('accepts %s', async (_name, createBytes) => {
    expect((await postFile(await createBytes())).status).toBe(201);
  });

  it('keeps the bytes of an upright photo without metadata', async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    expect((await uploadAndDownload(jpeg)).bytes).toEqual(jpeg);
  });

  it('stores a rotated photo upright', async () => {
    const jpeg = await createImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { width, height, orientation } = await sharp(
      (await uploadAndDownload(jpeg)).bytes,
    ).metadata();
    expect({ width, height, orientation }).toEqual({ width: 40, height: 60 });
  });

  it.each(['jpeg', 'png'] as const)('removes the location from a %s', async (format) => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 39/1 0/1' } };
    const photo = await createImage().withExif(exif).toFormat(format).toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect((await sharp((await uploadAndDownload(photo)).bytes).metadata()).exif).toBeUndefined();
  });

  it('turns transparency white', async () => {
    const png = await createImage().ensureAlpha(0).png().toBuffer();
    expect(await getMeanColor((await uploadAndDownload(png)).bytes)).toEqual([1, 1, 1]);
  });
});

describe('refused uploads', () => {
  it.each([
    ['an empty file', 400, 'file_empty', async () => ''],
    ['text named .pdf', 415, 'file_type_unsupported', async () => 'plain text'],
    ['raw HEIC', 415, 'file_type_unsupported', () => readFixture('licence-front.heic')],
    ['WebP', 415, 'file_type_unsupported', () => createImage().webp().toBuffer()],
    ['a truncated JPEG', 400, 'file_damaged', () => createTruncatedImage('jpeg')],
    ['a truncated PNG', 400, 'file_damaged', () => createTruncatedImage('png')],
    [
      'a truncated PDF',
      400,
      'file_damaged',
      async () => (await createTwoPagePdf()).subarray(0, 200),
    ],
    [
      'a PDF that needs a password',
      400,
      'pdf_password_required',
      () => readFixture('user-password.pdf'),
    ],
    [
      'an image over 64 megapixels',
      400,
      'image_too_large',
      () => createImage(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
    [
      'a file one byte over 10 MB',
      413,
      'file_too_large',
      () => createPaddedJpeg(MAX_FILE_BYTES + 1),
    ],
  ])('refuses %s with %i %s and keeps nothing', async (_name, status, code, createBytes) => {
    const fileIdsBefore = await listStoredFileIds(server);
    expect(await postFile(await createBytes(), 'file.pdf', 'application/pdf')).toMatchObject({
      status,
      body: { code },
    });
    expect(await listStoredFileIds(server)).toEqual(fileIdsBefore);
  });

  it('refuses an 80 MB PDF of undeclared length', async () => {
    const form = new Response(
      createFileForm(Buffer.concat([await createTwoPagePdf()], 80_000_000)),
    );
    const headers = {
      ...Object.fromEntries(form.headers),
      Authorization: `Bearer ${driver.session.accessToken}`,
    };
    const response = await fetch(`${server.url}/files`, {
      method: 'POST',
      headers,
      body: form.body,
      duplex: 'half',
    });
    expect(response.status).toBe(413);
  });

  it("refuses an upload past the driver's storage limit", async () => {
    const id = await uploadFile(driver);
    await server.context.database.manager.update(
      FileEntity,
      { id },
      { sizeBytes: MAX_STORAGE_BYTES },
    );
    expect((await postFile(await createTwoPagePdf())).body.code).toBe('storage_limit_reached');
  });
});

describe('renditions', () => {
  it('serves a thumbnail of an 8000 x 6000 photo', async () => {
    const photo = await createImage(8000, 6000).jpeg({ optimiseCoding: false }).toBuffer();
    const { bytes } = await uploadAndDownload(photo, '/thumbnail');
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 480,
      height: 360,
    });
  });

  it("serves a PDF's first page as its thumbnail", async () => {
    const { bytes } = await uploadAndDownload(await createTwoPagePdf(), '/thumbnail');
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 360,
      height: 480,
    });
    expect(await getMeanColor(bytes)).toEqual([1, 1, 1]);
  });

  it('renders the requested page of a PDF in its true colours', async () => {
    const { bytes } = await uploadAndDownload(await createTwoPagePdf(), '/pages/2');
    expect(await getMeanColor(bytes)).toEqual([1, 0, 0]);
  });

  it.each(['0', '3', 'x'])('answers 404 for page %s of a two-page PDF', async (page) => {
    expect((await uploadAndDownload(await createTwoPagePdf(), `/pages/${page}`)).status).toBe(404);
  });
});
