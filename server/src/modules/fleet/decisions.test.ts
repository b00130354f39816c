import type { DocumentRecord } from '@vigenta/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createCompany,
  createDriver,
  linkDriver,
  listNotices,
  postDocument,
  postDocumentReview,
  putDocument,
  registerDevice,
  type TestCompany,
  type TestUser,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';

let driver: TestUser;
let company: TestCompany;
let document: DocumentRecord;
const server = setUpSuiteServer();

beforeEach(async () => {
  driver = await createDriver(server);
  company = await createCompany(server);
  await linkDriver(server, driver, company);
  await registerDevice(driver);
  document = await postDocument(driver);
});

const getDocument = async (user = driver) =>
  (await user.request(`GET /documents/${document.id}`)).body;
const approveDocument = () => postDocumentReview(company.reviewer, document);
const rejectDocument = () => postDocumentReview(company.reviewer, document, 'Blurred');

it('shows the driver a rejection with its reason and author', async () => {
  await rejectDocument();
  expect(await getDocument()).toMatchObject({
    reviewStatus: 'rejected',
    reviewReason: 'Blurred',
    reviews: [
      { decision: 'rejected', companyName: company.name, reviewerEmail: company.reviewer.email },
    ],
  });
});

it('sends a notice without the document number', async () => {
  await rejectDocument();
  const notices = await listNotices(driver);
  expect(notices).toMatchObject([{ kind: 'document_rejected', documentId: document.id }]);
  expect(JSON.stringify(notices)).not.toContain(document.number);
});

it('keeps every decision in the history, newest first', async () => {
  await rejectDocument();
  await approveDocument();
  expect(await getDocument()).toMatchObject({
    reviewStatus: 'approved',
    reviews: [{ decision: 'approved' }, { decision: 'rejected' }],
  });
});

it('records a repeated decision once', async () => {
  await approveDocument();
  expect((await approveDocument()).body.reviews).toHaveLength(1);
});

it('lets a reviewer change only the review fields', async () => {
  const body = {
    decision: 'approved',
    revision: 1,
    number: 'CHANGED',
    expiryDate: '2040-01-01',
    isCurrent: false,
  };
  await company.reviewer.request(`POST /documents/${document.id}/review`, body);
  expect(await getDocument()).toEqual({
    ...document,
    reviewStatus: 'approved',
    reviews: [expect.anything()],
  });
});

it.each([
  [{ notes: 'In the glovebox' }, 'approved'],
  [{ number: 'X1234567L' }, 'unreviewed'],
  [{ expiryDate: '2040-01-01' }, 'unreviewed'],
])('after approval and the edit %j, the document is %s', async (changes, reviewStatus) => {
  await approveDocument();
  expect((await putDocument(driver, document, changes)).body.reviewStatus).toBe(reviewStatus);
});

it.each([
  ['an edit', () => putDocument(driver, document, { number: 'X1234567L' })],
  ['a renewal', () => postDocument(driver, { replacesId: document.id })],
])('refuses a decision made before %s', async (_name, changeDocument) => {
  await changeDocument();
  expect(await approveDocument()).toMatchObject({
    status: 409,
    body: { code: 'revision_conflict' },
  });
});

it('never approves content that an edit changes at the same time', async () => {
  for (let index = 0; index < 25; index++) {
    await Promise.all([
      putDocument(driver, document, { number: `NUMBER-${index}` }),
      approveDocument(),
    ]);
    document = await getDocument();
    expect(document).toMatchObject({ number: `NUMBER-${index}`, reviewStatus: 'unreviewed' });
  }
});

it("keeps a decision when the reviewer's account is deleted", async () => {
  await approveDocument();
  await company.reviewer.request('DELETE /account');
  expect(await getDocument()).toMatchObject({
    reviewStatus: 'approved',
    reviews: [{ reviewerEmail: null }],
  });
});

describe('after the driver unlinks, a rejection', () => {
  beforeEach(async () => {
    await rejectDocument();
    await driver.request('DELETE /company-link');
  });

  it("stays in the driver's history but does not count", async () => {
    expect(await getDocument()).toMatchObject({
      reviewStatus: 'unreviewed',
      reviewReason: null,
      reviews: [{ reason: 'Blurred' }],
    });
  });

  it('is hidden from the next company', async () => {
    const nextCompany = await createCompany(server);
    await linkDriver(server, driver, nextCompany);
    const { body: detail } = await nextCompany.reviewer.request(
      `GET /company/drivers/${driver.id}`,
    );
    expect(detail.documents).toEqual([document]);
    expect(await getDocument(nextCompany.reviewer)).toEqual(document);
  });

  it('counts again when the driver returns to that company', async () => {
    await linkDriver(server, driver, company, 'pending');
    expect((await getDocument()).reviewStatus).toBe('rejected');
  });
});
