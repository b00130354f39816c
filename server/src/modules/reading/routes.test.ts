import { readFile } from 'node:fs/promises';
import { CARD_TYPES, mergeReadings, pageReadingSchema } from '@vigenta/core';
import sharp from 'sharp';
import * as v from 'valibot';
import { beforeAll, describe, expect, it } from 'vitest';
import { createSampleCard, renderCardSvg } from '../../../../dev/samples';
import { createCardScanPdf, createCardTextPdf } from '../../../../dev/samples/cardPdf';
import { renderRepeated, renderSvg, renderText } from '../../../../dev/samples/svg';
import {
  createDriver,
  createFileForm,
  createImage,
  listStoredFileIds,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { READINGS_PER_USER } from './routes';

const TODAY = '2027-01-08';
const LICENCE = createSampleCard({
  type: 'licence',
  expiryDate: '2030-03-14',
  frontExpiryDate: '2035-03-14',
});
const LICENCE_FIELDS = {
  number: '12345678Z',
  issueDate: '2025-03-14',
  expiryDate: '2030-03-14',
  categories: ['B', 'C', 'CE'],
};
const CAP = createSampleCard({ type: 'cap', expiryDate: '2028-08-28' });
/** The center of field 4b's date on the CAP, in the SVG's coordinates. */
const CAP_EXPIRY_CENTER = { x: 611, y: 272 };

const server = setUpSuiteServer();
let driver;

beforeAll(async () => {
  server.clock.set(`${TODAY}T10:00:00Z`);
  driver = await createDriver(server);
});

function createPhoto(svg, rotationDegrees = 0) {
  return sharp(Buffer.from(svg), { density: 120 })
    .flatten({ background: 'gray' })
    .rotate(rotationDegrees)
    .jpeg({ quality: 70 })
    .toBuffer();
}

function postReading(type, file, user = driver) {
  const form = createFileForm(file);
  form.append('type', type);
  return user.request('POST /readings', form);
}

async function readPage(type, file) {
  const response = await postReading(type, file);
  expect(response.status).toBe(200);
  return v.parse(pageReadingSchema, response.body);
}

describe('a photo', () => {
  it('gives the fields of a licence from its two sides', async () => {
    const front = await readPage('licence', await createPhoto(renderCardSvg(LICENCE, 'front')));
    const back = await readPage('licence', await createPhoto(renderCardSvg(LICENCE, 'back')));

    expect(mergeReadings('licence', [front, back], TODAY).fields).toEqual(LICENCE_FIELDS);
  });

  it.each([
    { photoRotation: 90, uprightRotation: 270, x: 0.5, y: 0.71 },
    { photoRotation: 180, uprightRotation: 180, x: 0.29, y: 0.5 },
    { photoRotation: 270, uprightRotation: 90, x: 0.5, y: 0.29 },
  ])(
    'locates the expiry when rotated by $photoRotation degrees',
    async ({ photoRotation, uprightRotation, x, y }) => {
      const photo = await createPhoto(renderCardSvg(CAP, 'front'), photoRotation);

      const { value, box, rotationDegrees } = (await readPage('cap', photo)).expiryDate;

      expect({ value, rotationDegrees }).toEqual({
        value: CAP.expiryDate,
        rotationDegrees: uprightRotation,
      });
      expect(box.x + box.width / 2).toBeCloseTo(x, 1);
      expect(box.y + box.height / 2).toBeCloseTo(y, 1);
    },
  );

  it('gives no expiry when glare erases part of a digit', async () => {
    const glare = `<circle cx="${CAP_EXPIRY_CENTER.x + 50}" cy="${CAP_EXPIRY_CENTER.y}" r="7" fill="white"/>`;
    const photo = await createPhoto(
      renderCardSvg(CAP, 'front').replace('</svg>', `${glare}</svg>`),
    );

    const reading = await readPage('cap', photo);

    expect(reading.issueDate?.value).toBe(CAP.issueDate);
    expect(reading.expiryDate).toBeUndefined();
  });

  it('gives an empty reading for a page with far more text than a card', async () => {
    const line = '4b. 14/03/2030 según las condiciones generales';
    const text = renderRepeated(36, (index) => renderText(line, 20, 40 + index * 30, { size: 20 }));

    expect(await readPage('cap', await createPhoto(renderSvg(520, 1140, text)))).toEqual({});
  });

  it.each([
    [800, 600],
    [1, 1],
    [5000, 3],
  ])('gives an empty reading for a blank image of %i x %i pixels', async (width, height) => {
    expect(await readPage('licence', await createImage(width, height).png().toBuffer())).toEqual(
      {},
    );
  });
});

describe('a PDF', () => {
  it.each(CARD_TYPES)('gives the number and expiry from the text layer of a %s', async (type) => {
    const card = createSampleCard({ type, expiryDate: '2029-05-06' });

    expect(await readPage(type, await createCardTextPdf(card))).toMatchObject({
      type: { value: type },
      number: { value: card.number },
      expiryDate: { value: '2029-05-06' },
    });
  });

  it('gives the fields of a licence from a scan with both sides on one page', async () => {
    const reading = await readPage('licence', await createCardScanPdf(LICENCE));

    expect(mergeReadings('licence', [reading], TODAY)).toMatchObject({
      fields: LICENCE_FIELDS,
      expirySource: null,
    });
  });
});

describe('a request', () => {
  it('leaves no file on the server', async () => {
    await readPage('cap', await createCardTextPdf(CAP));

    expect(await listStoredFileIds(server)).toEqual([]);
  });

  it('is refused for a type that is not a card', async () => {
    const response = await postReading('insurance', await createCardTextPdf(CAP));

    expect(response.body).toMatchObject({ code: 'invalid_request', fields: { type: 'invalid' } });
  });

  it('is refused for a truncated JPEG', async () => {
    const photo = await createPhoto(renderCardSvg(CAP, 'front'));

    expect((await postReading('cap', photo.subarray(0, 9000))).body.code).toBe('file_damaged');
  });

  it('is refused for a PDF that needs a password', async () => {
    const pdf = await readFile('test/fixtures/user-password.pdf');

    expect((await postReading('cap', pdf)).body.code).toBe('pdf_password_required');
  });

  it('is rate-limited for each driver separately', async () => {
    const limitedDriver = await createDriver(server);
    for (let count = 0; count < READINGS_PER_USER.maxCount; count++) {
      await server.context.rateLimiter.consume(READINGS_PER_USER, limitedDriver.id);
    }
    const pdf = await createCardTextPdf(CAP);

    expect((await postReading('cap', pdf, limitedDriver)).body.code).toBe('rate_limited');
    expect((await postReading('cap', pdf, driver)).status).toBe(200);
  });
});
