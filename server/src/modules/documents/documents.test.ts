import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createCompany,
  createDriver,
  linkDriver,
  listDocuments,
  listStoredFileIds,
  postDocument,
  prepareDocumentRequest,
  putChanges,
  putDocument,
  uploadFile,
  type TestUser,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { DocumentEntity } from './entities';
import { MAX_DOCUMENT_COUNT } from './service';

const RACE_COUNT = 15;
let driver: TestUser;
const server = setUpSuiteServer();

beforeEach(async () => {
  driver = await createDriver(server);
});

async function tryPostDocument(fields: Record<string, unknown>) {
  return driver.request('POST /documents', await prepareDocumentRequest(driver, fields));
}

describe('adding', () => {
  it('stores the normalized fields, and the pages in the given order', async () => {
    const fileIds = [await uploadFile(driver), await uploadFile(driver)].reverse();
    const { id } = await postDocument(driver, {
      fileIds,
      expiryDate: '5/3/2031',
      categories: ['c+e', 'B'],
    });
    expect(await listDocuments(driver)).toMatchObject([
      {
        id,
        chainId: id,
        expiryDate: '2031-03-05',
        categories: ['B', 'CE'],
        version: 1,
        revision: 1,
        isCurrent: true,
        reviewStatus: 'unreviewed',
        files: [
          { id: fileIds[0], page: 1 },
          { id: fileIds[1], page: 2 },
        ],
      },
    ]);
  });

  it('returns the stored document when a request is repeated', async () => {
    const request = await prepareDocumentRequest(driver);
    const { body } = await driver.request('POST /documents', request);
    expect(await driver.request('POST /documents', request)).toMatchObject({ status: 201, body });
    expect(await listDocuments(driver)).toHaveLength(1);
  });

  it('stores one document when the same request arrives twice in parallel', async () => {
    for (let index = 0; index < RACE_COUNT; index++) {
      const request = await prepareDocumentRequest(driver);
      const responses = await Promise.all([
        driver.request('POST /documents', request),
        driver.request('POST /documents', request),
      ]);
      expect(responses).toMatchObject([{ status: 201 }, { status: 201 }]);
    }
    expect(await listDocuments(driver)).toHaveLength(RACE_COUNT);
  });

  it("does not overwrite another driver's document with the same id", async () => {
    const otherDriver = await createDriver(server);
    const document = await postDocument(otherDriver);
    expect((await tryPostDocument({ id: document.id })).status).toBe(404);
    expect(await listDocuments(otherDriver)).toEqual([document]);
  });

  it.each([
    ['an unknown file', async () => randomUUID()],
    ["another driver's upload", async () => uploadFile(await createDriver(server))],
    ["another document's page", async () => (await postDocument(driver)).files[0].id],
    [
      'the selfie',
      async () => (await linkDriver(server, driver, await createCompany(server))).selfieFileId,
    ],
  ])('stores no record that names %s', async (_name, getFileId) => {
    const id = randomUUID();
    const fileIds = [await getFileId()];
    expect((await tryPostDocument({ id, fileIds })).body).toMatchObject({
      code: 'files_missing',
      missingFileIds: fileIds,
    });
    expect((await driver.request(`GET /documents/${id}`)).status).toBe(404);
  });

  it.each([
    [
      { issueDate: '2020-01-02', expiryDate: '2020-01-01' },
      { expiryDate: 'expiry_not_after_issue' },
    ],
    [{ expiryDate: null }, { expiryDate: 'required' }],
    [{ expiryDate: '31/02/2027' }, { expiryDate: 'invalid_date' }],
    [{ fileIds: [] }, { fileIds: 'page_count' }],
  ])('refuses %j with %j', async (input, fields) => {
    expect(await tryPostDocument(input)).toMatchObject({ status: 400, body: { fields } });
  });

  it.each([
    ['Europe/Madrid', 201],
    ['America/Los_Angeles', 400],
  ])(
    'at 00:30 on 1 July in Madrid, answers a driver in %s with %i for an issue date of 1 July',
    async (timeZone, status) => {
      server.clock.set('2027-07-01T00:30+02:00');
      await putChanges(driver, '/notification-prefs', { timeZone });
      expect((await tryPostDocument({ issueDate: '2027-07-01' })).status).toBe(status);
    },
  );

  it("refuses a document past the driver's limit", async () => {
    const { manager } = server.context.database;
    const row = await manager.findOneByOrFail(DocumentEntity, {
      id: (await postDocument(driver)).id,
    });
    const copies = Array.from({ length: MAX_DOCUMENT_COUNT - 1 }, () => ({
      ...row,
      id: randomUUID(),
      chainId: randomUUID(),
    }));
    await manager.insert(DocumentEntity, copies);
    expect((await tryPostDocument({})).body.code).toBe('document_limit_reached');
  });
});

describe('editing', () => {
  it.each(['Europe/Madrid', 'America/Los_Angeles'])(
    'keeps the dates through three edits on a server in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const dates = { issueDate: '2024-03-31', expiryDate: '2029-01-01' };
      let document = await postDocument(driver, dates);
      const { expirySetAt } = document;
      for (const notes of ['one', 'two', 'three'])
        document = (await putDocument(driver, document, { notes })).body;
      expect(document).toMatchObject({ ...dates, expirySetAt, notes: 'three', revision: 4 });
    },
  );

  it('refuses a stale revision', async () => {
    const document = await postDocument(driver);
    await putDocument(driver, document, { notes: 'first phone' });
    expect(await putDocument(driver, document, { notes: 'second phone' })).toMatchObject({
      status: 409,
      body: { code: 'revision_conflict' },
    });
  });

  it('accepts the repeat of an edit whose reply was lost', async () => {
    const document = await postDocument(driver);
    const changes = { fileIds: [await uploadFile(driver)] };
    await putDocument(driver, document, changes);
    expect(await putDocument(driver, document, changes)).toMatchObject({
      status: 200,
      body: { revision: 2 },
    });
  });

  it('reorders pages', async () => {
    const [front, back] = [await uploadFile(driver), await uploadFile(driver)];
    const document = await postDocument(driver, { fileIds: [front, back] });
    const { body } = await putDocument(driver, document, { fileIds: [back, front] });
    expect(body.files).toMatchObject([{ id: back }, { id: front }]);
  });

  it('deletes the file of a replaced page', async () => {
    const document = await postDocument(driver);
    await putDocument(driver, document, { fileIds: [await uploadFile(driver)] });
    expect(await listStoredFileIds(server)).not.toContain(document.files[0].id);
  });

  it('changes nothing when a new page is missing', async () => {
    const document = await postDocument(driver);
    expect((await putDocument(driver, document, { fileIds: [randomUUID()] })).status).toBe(409);
    expect(await listDocuments(driver)).toEqual([document]);
  });

  it('refuses an archived version', async () => {
    const document = await postDocument(driver);
    await postDocument(driver, { replacesId: document.id });
    expect((await putDocument(driver, document, { notes: 'late' })).body.code).toBe(
      'already_renewed',
    );
  });
});

describe('renewing', () => {
  it('archives the old version with its pages', async () => {
    const original = await postDocument(driver);
    await postDocument(driver, { replacesId: original.id });
    expect(await listDocuments(driver)).toMatchObject([
      { ...original, isCurrent: false },
      { chainId: original.id, version: 2, isCurrent: true },
    ]);
  });

  it("answers 404 when replacesId is another driver's document", async () => {
    const { id } = await postDocument(await createDriver(server));
    expect((await tryPostDocument({ replacesId: id })).status).toBe(404);
  });

  it('leaves one current version after two simultaneous renewals', async () => {
    let current = await postDocument(driver);
    for (let index = 0; index < RACE_COUNT; index++) {
      const renewal = { replacesId: current.id };
      const requests = [
        await prepareDocumentRequest(driver, renewal),
        await prepareDocumentRequest(driver, renewal),
      ];
      const responses = await Promise.all(
        requests.map((request) => driver.request('POST /documents', request)),
      );
      responses.sort((first, second) => first.status - second.status);
      expect(responses).toMatchObject([{ status: 201 }, { body: { code: 'already_renewed' } }]);
      current = responses[0].body;
    }
    expect((await listDocuments(driver)).filter(({ isCurrent }) => isCurrent)).toEqual([current]);
  });
});

describe('deleting', () => {
  async function postTwoVersions() {
    const original = await postDocument(driver);
    return { original, renewal: await postDocument(driver, { replacesId: original.id }) };
  }

  it('removes the files', async () => {
    const { id, files } = await postDocument(driver);
    expect((await driver.request(`DELETE /documents/${id}`)).status).toBe(204);
    expect((await driver.request(`GET ${files[0].url}`)).status).toBe(404);
    expect(await listStoredFileIds(server)).not.toContain(files[0].id);
  });

  it('restores the previous version when only the renewal is deleted', async () => {
    const { original, renewal } = await postTwoVersions();
    await driver.request(`DELETE /documents/${renewal.id}?scope=version`);
    expect(await listDocuments(driver)).toEqual([original]);
  });

  it('keeps the current version when an archived one is deleted', async () => {
    const { original, renewal } = await postTwoVersions();
    await driver.request(`DELETE /documents/${original.id}`);
    expect(await listDocuments(driver)).toEqual([renewal]);
  });

  it('deletes every version, and no other document, with scope=all', async () => {
    const { renewal } = await postTwoVersions();
    const otherDocument = await postDocument(driver);
    await driver.request(`DELETE /documents/${renewal.id}?scope=all`);
    expect(await listDocuments(driver)).toEqual([otherDocument]);
  });
});
