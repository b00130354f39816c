import { beforeEach, describe, expect, it } from 'vitest';
import {
  createCompany,
  createDriver,
  listNotices,
  listStoredFileIds,
  putChanges,
  registerDevice,
  uploadFile,
  type TestCompany,
  type TestUser,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { INVITE_CODE_ATTEMPTS_PER_USER } from './inviteCodes';

let driver: TestUser;
let company: TestCompany;
const server = setUpSuiteServer();

beforeEach(async () => {
  driver = await createDriver(server);
  company = await createCompany(server);
  await registerDevice(driver);
});

const getLink = async () => (await driver.request('GET /company-link')).body;
const previewCompany = (inviteCode: string) =>
  driver.request('POST /company-link/preview', { inviteCode });

async function requestLink(inviteCode = company.inviteCode) {
  const selfieFileId = await uploadFile(driver);
  return {
    selfieFileId,
    ...(await driver.request('POST /company-link', { inviteCode, selfieFileId })),
  };
}

function reviewLink(decision: string, reason?: string, revision = 1) {
  return company.reviewer.request(`POST /company/drivers/${driver.id}/review`, {
    decision,
    reason,
    revision,
  });
}

describe('invite codes', () => {
  it('previews only the name and mandatory types, ignoring case, spaces and hyphens', async () => {
    const typedCode =
      ` ${company.inviteCode.slice(0, 4)}-${company.inviteCode.slice(4)} `.toLowerCase();
    expect((await previewCompany(typedCode)).body).toEqual({
      name: company.name,
      mandatoryTypes: ['licence', 'cap', 'tachograph'],
    });
  });

  it('invalidates the old code when a reviewer replaces it', async () => {
    const { body } = await company.reviewer.request('POST /company/invite-code');
    expect((await previewCompany(company.inviteCode)).body.code).toBe('invite_code_not_found');
    expect((await previewCompany(body.inviteCode)).status).toBe(200);
  });

  it('counts previews and applications against one rate limit', async () => {
    for (let index = 0; index < INVITE_CODE_ATTEMPTS_PER_USER.maxCount; index++)
      await previewCompany('00000000');
    expect((await previewCompany(company.inviteCode)).status).toBe(429);
    expect((await requestLink()).status).toBe(429);
  });
});

describe('applying', () => {
  it("applies the company's mandatory types while pending", async () => {
    await requestLink();
    await company.reviewer.request('PUT /company', { mandatoryTypes: ['adr', 'licence'] });
    expect(await getLink()).toMatchObject({
      status: 'pending',
      company: { mandatoryTypes: ['licence', 'adr'] },
    });
  });

  it.each([[[]], [['other']]])('refuses the mandatory types %j', async (mandatoryTypes) => {
    expect((await company.reviewer.request('PUT /company', { mandatoryTypes })).status).toBe(400);
  });

  it('accepts the repeat of a request whose reply was lost', async () => {
    const { selfieFileId, body } = await requestLink();
    const request = { inviteCode: company.inviteCode, selfieFileId };
    expect(await driver.request('POST /company-link', request)).toMatchObject({
      status: 201,
      body,
    });
  });

  it('refuses a second active link', async () => {
    await requestLink();
    expect((await requestLink((await createCompany(server)).inviteCode)).body.code).toBe(
      'already_linked',
    );
  });

  it('requires a profile', async () => {
    driver = await createDriver(server, { profile: null });
    expect((await requestLink()).body.code).toBe('profile_required');
  });

  it("refuses another driver's file as the selfie", async () => {
    const selfieFileId = await uploadFile(await createDriver(server));
    const { body } = await driver.request('POST /company-link', {
      inviteCode: company.inviteCode,
      selfieFileId,
    });
    expect(body).toMatchObject({ code: 'files_missing', missingFileIds: [selfieFileId] });
  });
});

describe('an existing link', () => {
  let selfieFileId: string;

  beforeEach(async () => {
    ({ selfieFileId } = await requestLink());
  });

  it('is approved, with a notice', async () => {
    await reviewLink('approved');
    expect(await getLink()).toMatchObject({ status: 'approved', decidedAt: expect.any(String) });
    expect(await listNotices(driver)).toMatchObject([
      { kind: 'link_approved', companyName: company.name },
    ]);
  });

  it('is rejected with a reason and a notice', async () => {
    await reviewLink('rejected', 'Unknown driver');
    expect(await getLink()).toMatchObject({ status: 'rejected', reason: 'Unknown driver' });
    expect(await listNotices(driver)).toMatchObject([{ kind: 'link_rejected' }]);
  });

  it('is removed by the reviewer, with a notice', async () => {
    await company.reviewer.request(`DELETE /company/drivers/${driver.id}`);
    expect(await getLink()).toEqual({ status: 'none', reason: null });
    expect(await listNotices(driver)).toMatchObject([{ kind: 'link_removed' }]);
  });

  it('is not rejected without a reason', async () => {
    expect((await reviewLink('rejected', ' ')).body.fields).toEqual({ reason: 'required' });
  });

  it('allows a new application after a rejection', async () => {
    await reviewLink('rejected', 'Blurred');
    expect((await requestLink()).body).toMatchObject({ status: 'pending', reason: null });
  });

  it('lets the driver dismiss a rejection', async () => {
    await reviewLink('rejected', 'Blurred');
    await driver.request('DELETE /company-link');
    expect(await getLink()).toEqual({ status: 'none', reason: null });
  });

  it.each([
    ['a rejection', () => reviewLink('rejected', 'Blurred')],
    ['an unlink', () => driver.request('DELETE /company-link')],
    ['a removal', () => company.reviewer.request(`DELETE /company/drivers/${driver.id}`)],
  ])('loses its selfie after %s', async (_name, endLink) => {
    await endLink();
    expect(await listStoredFileIds(server)).not.toContain(selfieFileId);
  });

  it.each([
    [{ fullName: 'Another Name' }, 'pending'],
    [{ nationalId: 'X1234567L' }, 'pending'],
    [{ nationalId: '12.345.678-z' }, 'approved'],
    [{ phone: '699 00 00 00' }, 'approved'],
  ])('after approval and the profile change %j is %s', async (changes, status) => {
    await reviewLink('approved');
    await putChanges(driver, '/profile', changes);
    expect((await getLink()).status).toBe(status);
  });

  it.each([
    ['a name change', () => putChanges(driver, '/profile', { fullName: 'Another Name' })],
    ['a new application', () => driver.request('DELETE /company-link').then(() => requestLink())],
  ])('refuses a decision made before %s', async (_name, changeLink) => {
    await changeLink();
    expect((await reviewLink('approved')).body.code).toBe('revision_conflict');
    expect((await getLink()).status).toBe('pending');
  });
});
