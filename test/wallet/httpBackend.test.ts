import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createMemoryKeyValueStorage } from '../../dev/memory/storage';
import { createMemoryClock, createMemoryLifecycle } from '../../dev/memory/system';
import { openWallet, type OpenWallet } from '../../src/uploads/wallet/openWallet';
import { signInHttpPhone, storeJpeg, type HttpPhone } from '../contract/httpPhone';
import { respondWithHtml, startStubServer } from '../contract/stubServer';
import { createDocument, createDriver, type TestUser } from '../support/factories';
import { startTestServer, type TestServer } from '../support/testServer';
import { DOCUMENT_FIELDS } from './testPhone';

async function openHttpWallet(phone: HttpPhone, accountId: string) {
  const wallet = await openWallet({
    ...phone,
    accountId,
    keyValueStorage: createMemoryKeyValueStorage(),
    lifecycle: createMemoryLifecycle(),
    clock: createMemoryClock(new Date()),
    getRetainedFileNames: () => [],
  });
  onTestFinished(wallet.close);
  await wallet.syncNow();
  return wallet;
}

async function createContent({ fileStorage }: HttpPhone, accountId: string) {
  const files = [await storeJpeg(fileStorage, accountId), await storeJpeg(fileStorage, accountId)];
  return { ...DOCUMENT_FIELDS, pages: files.map((file) => ({ ...file, fileId: null })) };
}

describe('a save that gets HTML', () => {
  it.each([
    [
      'from a proxy with 413 is too large',
      413,
      { status: 'failed', failure: { code: 'file_too_large' } },
    ],
    ['from a portal with 200 is still waiting', 200, { status: 'waiting' }],
  ])('%s, and keeps its pages', async (_name, status, expectedSync) => {
    const { app, phone } = await startStubServer();
    app.use(respondWithHtml(status));
    const wallet = await openHttpWallet(phone, 'account');
    await wallet.addDocument(randomUUID(), await createContent(phone, 'account'));
    await wallet.syncNow();

    expect(wallet.getSnapshot().documents).toMatchObject([{ sync: expectedSync }]);
    expect(phone.fileStorage.files.size).toBe(2);
  });
});

describe('on the real server', () => {
  let server: TestServer;
  let driver: TestUser;
  let phone: HttpPhone;
  let wallet: OpenWallet;

  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    driver = await createDriver(server);
    phone = await signInHttpPhone(server.url, driver);
    wallet = await openHttpWallet(phone, driver.id);
  });

  it('an offline add, edit and renewal leave the server as the phone shows', async () => {
    const [firstId, renewalId] = [randomUUID(), randomUUID()];
    const content = await createContent(phone, driver.id);
    phone.network.setConnected(false);
    await wallet.addDocument(firstId, content);
    await wallet.editDocument(firstId, { ...content, number: 'EDITED' }, 1);
    await wallet.renewDocument(renewalId, { ...content, number: 'RENEWED' }, firstId);
    phone.network.setConnected(true);
    await wallet.syncNow();

    const records = await phone.records.listDocuments();
    const expectedDocuments = [
      { id: firstId, number: 'EDITED', version: 1, isCurrent: false },
      { id: renewalId, number: 'RENEWED', version: 2, isCurrent: true },
    ];
    expect(records.sort((first, second) => first.version - second.version)).toMatchObject(
      expectedDocuments,
    );
    expect(wallet.getSnapshot()).toMatchObject({
      documents: expectedDocuments,
      queuedOperationCount: 0,
    });
  });

  it('pages that the clean-up deleted after 25 hours are uploaded again', async () => {
    const uploadFile = vi.spyOn(phone.records, 'uploadFile');
    vi.spyOn(phone.records, 'addDocument').mockImplementationOnce((request) => {
      phone.network.setConnected(false);
      return phone.records.addDocument(request);
    });
    await wallet.addDocument(randomUUID(), await createContent(phone, driver.id));
    await wallet.syncNow();
    server.clock.advance(25 * 3_600_000);
    await server.runCleanupJob();
    phone.network.setConnected(true);
    await wallet.syncNow();

    expect(uploadFile).toHaveBeenCalledTimes(4);
    expect(await phone.records.listDocuments()).toMatchObject([
      { files: [{ page: 1 }, { page: 2 }] },
    ]);
  });

  it("another phone's PDF is downloaded without being opened", async () => {
    const [file] = (await createDocument(server, driver, { type: 'insurance' })).files;
    await wallet.syncNow();
    const [{ fileName }] = wallet.getSnapshot().documents[0].pages;

    await vi.waitFor(
      () => expect(phone.fileStorage.files.get(fileName)).toHaveLength(file.sizeBytes),
      10_000,
    );
  });
});
