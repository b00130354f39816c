import { DEFAULT_NOTIFICATION_PREFS } from '@vigenta/core';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { expectErrorCode } from '../../../test/contract/expectErrorCode';
import {
  createHttpPhone,
  signInHttpPhone,
  storeFile,
  storeJpeg,
  type HttpPhone,
} from '../../../test/contract/httpPhone';
import {
  createCompany,
  createDocument,
  createDriver,
  linkDriver,
  type TestCompany,
  type TestUser,
} from '../../../test/support/factories';
import { startTestServer, type TestServer } from '../../../test/support/testServer';
import type { ReviewApi } from '../backend';

const HOUR_MS = 3_600_000;

let server: TestServer;
let company: TestCompany;
let driver: TestUser;
let phone: HttpPhone;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  company = await createCompany(server);
  driver = await createDriver(server, { profile: { fullName: 'Ana Muñoz & Co' } });
  phone = await signInHttpPhone(server.url, driver);
});

describe('with an expired access token', () => {
  it('a 9 MB upload is repeated in full', async () => {
    const pdf = await (await PDFDocument.create()).save();
    const bytes = Buffer.concat([pdf, Buffer.alloc(9_000_000, ' '), pdf]);
    server.clock.advance(HOUR_MS);
    const file = await phone.records.uploadFile(
      storeFile(phone.fileStorage, bytes, 'application/pdf'),
    );

    expect(file.sizeBytes).toBe(bytes.length);
  });

  it('a download is repeated', async () => {
    const [file] = (await createDocument(server, driver)).files;
    server.clock.advance(HOUR_MS);

    expect(await phone.records.downloadFile(file.id)).toHaveLength(file.sizeBytes);
  });

  it('a JSON body is repeated', async () => {
    const prefs = { ...DEFAULT_NOTIFICATION_PREFS, leadDays: [90, 7] };
    server.clock.advance(HOUR_MS);
    await phone.notifications.savePrefs(prefs);

    expect(await phone.notifications.getPrefs()).toEqual(prefs);
  });
});

describe('signOut', () => {
  it('revokes the tokens on the server', async () => {
    const tokenHolder = createHttpPhone(server.url);
    tokenHolder.keystore.secret = phone.keystore.secret;
    await phone.accounts.signOut();

    await expectErrorCode(tokenHolder.records.listDocuments(), 'unauthorized');
  });
});

describe('reading', () => {
  it("returns the expiry date in a PDF's text layer", async () => {
    const pdf = await PDFDocument.create();
    const text = 'TARJETA DEL CONDUCTOR\n3. 04.05.1980\n4a. 01.06.2025\n4b. 01.06.2030';
    pdf.addPage().drawText(text, { x: 50, y: 700, size: 14 });
    const file = storeFile(phone.fileStorage, await pdf.save(), 'application/pdf');

    expect(await phone.reading.readPage('tachograph', file)).toMatchObject({
      expiryDate: { value: '2030-06-01' },
    });
  });
});

describe('companyLink', () => {
  it('previews a company', async () => {
    expect(await phone.companyLink.previewCompany(company.inviteCode)).toMatchObject({
      name: company.name,
    });
  });

  it('requests a link', async () => {
    const selfie = await phone.records.uploadFile(await storeJpeg(phone.fileStorage));
    const link = await phone.companyLink.requestLink({
      inviteCode: company.inviteCode,
      selfieFileId: selfie.id,
    });

    expect(link.status).toBe('pending');
  });

  it('deletes a link', async () => {
    await linkDriver(server, driver, company);
    await phone.companyLink.deleteLink();

    expect(await phone.companyLink.getLink()).toMatchObject({ status: 'none' });
  });
});

describe('review', () => {
  let review: ReviewApi;
  beforeEach(async () => {
    await linkDriver(server, driver, company, 'pending');
    ({ review } = await signInHttpPhone(server.url, company.reviewer));
  });

  it('saves the mandatory types', async () => {
    await review.saveMandatoryTypes(['adr']);

    expect(await review.getCompany()).toMatchObject({ mandatoryTypes: ['adr'] });
  });

  it('replaces the invite code', async () => {
    expect((await review.replaceInviteCode()).inviteCode).not.toBe(company.inviteCode);
  });

  it('gets the fleet overview', async () => {
    expect(await review.getFleetOverview()).toMatchObject({ driverCounts: { pending: 1 } });
  });

  it.each([
    ['muñoz & co', 1],
    ['muñoz & other', 0],
  ])('encodes the search %j', async (search, expectedCount) => {
    const { drivers } = await review.listDrivers({ filter: 'pending', search, offset: 0 });

    expect(drivers).toHaveLength(expectedCount);
  });

  it('pages the review queue', async () => {
    const { id } = await createDocument(server, driver);

    expect(await review.listReviewQueue(0)).toMatchObject({ items: [{ documentId: id }] });
    expect(await review.listReviewQueue(1)).toMatchObject({ items: [] });
  });

  it('rejects a document', async () => {
    const { id, revision } = await createDocument(server, driver);
    await review.reviewDocument(id, { decision: 'rejected', reason: 'Blurred', revision });

    expect(await phone.records.listDocuments()).toMatchObject([
      { reviewStatus: 'rejected', reviewReason: 'Blurred' },
    ]);
  });

  it('approves a driver', async () => {
    const { link } = await review.getDriver(driver.id);
    await review.reviewDriver(driver.id, {
      decision: 'approved',
      reason: null,
      revision: link.revision,
    });

    expect(await phone.companyLink.getLink()).toMatchObject({ status: 'approved' });
  });

  it('removes a driver', async () => {
    await review.removeDriver(driver.id);

    await expectErrorCode(review.getDriver(driver.id), 'not_found');
  });

  it.each([
    ['licence', 'original'],
    ['insurance', 'thumbnail'],
    ['insurance', { pdfPage: 1 }],
  ] as const)('returns the %s variant %j as a data URI', async (type, variant) => {
    const [file] = (await createDocument(server, driver, { type })).files;
    const [prefix, base64] = (await review.getImageDataUri({ fileId: file.id, variant })).split(
      ',',
    );

    expect(prefix).toBe('data:image/jpeg;base64');
    expect(await sharp(Buffer.from(base64, 'base64')).metadata()).toMatchObject({ format: 'jpeg' });
  });
});

describe('resumeSession', () => {
  it('uses the stored tokens of the resumed account', async () => {
    const restartedPhone = createHttpPhone(server.url, phone.keystore);
    restartedPhone.accounts.resumeSession(driver.id);
    expect(await restartedPhone.records.listDocuments()).toEqual([]);
  });

  it('refuses the stored tokens of another account', async () => {
    const restartedPhone = createHttpPhone(server.url, phone.keystore);
    restartedPhone.accounts.resumeSession(company.reviewer.id);
    await expectErrorCode(restartedPhone.records.listDocuments(), 'unauthorized');
  });
});
