import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { delayRequest, dropResponse, failRequest, type Fault } from '../../dev/memory/faults';
import { flushBackgroundWork, installFakeTimers, startPhone, type TestPhone } from './testPhone';

const HOUR_MS = 3_600_000;

let phone: TestPhone;
installFakeTimers();
beforeEach(async () => {
  phone = await startPhone();
});

describe('a save', () => {
  it('takes three requests for two pages', async () => {
    phone.backend.requests.length = 0;
    await phone.addDocument();
    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.backend.requests.map(({ method }) => method)).toEqual([
      'uploadFile',
      'uploadFile',
      'addDocument',
    ]);
  });

  it('is waiting while the phone is offline', async () => {
    phone.network.setConnected(false);
    const documentId = await phone.addDocument();

    expect(phone.getDocument(documentId).sync).toEqual({ status: 'waiting', pageProgress: [0, 0] });
    expect(phone.wallet.getSnapshot().queuedOperationCount).toBe(1);
  });

  it('creates one document at version 1 when the response is lost', async () => {
    const removeFault = phone.backend.injectFault(dropResponse(), { method: 'addDocument' });
    await phone.addDocument();
    removeFault();
    await phone.syncWallet();

    expect(phone.listServerDocuments()).toMatchObject([{ version: 1, revision: 1 }]);
    expect(phone.listDocuments()).toMatchObject([{ version: 1, sync: { status: 'synced' } }]);
  });

  it('applies an edit once when the response is lost', async () => {
    const documentId = await phone.addDocument();
    const removeFault = phone.backend.injectFault(dropResponse(), { method: 'editDocument' });
    await phone.editDocument(documentId, { pages: [phone.createPage('retake')] });
    removeFault();
    await phone.restartApp();

    expect(phone.getDocument(documentId)).toMatchObject({
      revision: 2,
      sync: { status: 'synced' },
    });
  });

  it('sends only page 2 again when page 2 of 2 fails, also after a restart', async () => {
    const [front, back] = [phone.createPage('front'), phone.createPage('back')];
    const removeFault = phone.backend.injectFault(failRequest('network_unavailable'), {
      target: back.fileName,
    });
    await phone.addDocument({ pages: [front, back] });
    removeFault();
    await phone.restartApp();

    expect(phone.listRequestTargets('uploadFile')).toEqual([
      front.fileName,
      back.fileName,
      back.fileName,
    ]);
    expect(phone.listServerDocuments()).toMatchObject([{ pageLabels: ['front', 'back'] }]);
  });

  it('uploads its pages again after 25 hours offline', async () => {
    const removeFault = phone.backend.injectFault(failRequest('network_unavailable'), {
      method: 'addDocument',
    });
    await phone.addDocument();
    phone.network.setConnected(false);
    removeFault();
    phone.clock.advanceTime(25 * HOUR_MS);
    await phone.restoreConnection();

    expect(phone.listRequestTargets('uploadFile')).toHaveLength(4);
    expect(phone.listServerDocuments()).toMatchObject([{ pageLabels: ['front', 'back'] }]);
  });

  it('uploads only the new page of an edit', async () => {
    const documentId = await phone.addDocument();
    const [front] = phone.getDocument(documentId).pages;
    const retake = phone.createPage('retake');
    phone.backend.requests.length = 0;
    await phone.editDocument(documentId, { pages: [retake, front] });

    expect(phone.listRequestTargets('uploadFile')).toEqual([retake.fileName]);
    expect(phone.listServerDocuments()).toMatchObject([{ pageLabels: ['retake', 'front'] }]);
  });

  it('does not upload pages again that synced while the edit form was open', async () => {
    phone.network.setConnected(false);
    const submitForm = phone.openEditForm(await phone.addDocument());
    await phone.restoreConnection();
    await submitForm({ number: 'EDITED' });

    expect(phone.listRequestTargets('uploadFile')).toHaveLength(2);
    expect(phone.listServerDocuments()).toMatchObject([{ number: 'EDITED' }]);
  });

  it('uploads a page that a renewal reuses, after downloading it if necessary', async () => {
    const documentId = await phone.addDocument();
    const [, back] = phone.getDocument(documentId).pages;
    phone.fileStorage.files.delete(back.fileName);
    await phone.renewDocument(documentId, { pages: [back] });

    expect(phone.listServerDocuments()).toMatchObject([
      { pageLabels: ['front', 'back'] },
      { pageLabels: ['back'] },
    ]);
  });
});

describe('a draft that is saved twice', () => {
  it('is queued once', async () => {
    phone.network.setConnected(false);
    const [documentId, content] = [randomUUID(), phone.createContent()];
    await Promise.all([
      phone.wallet.addDocument(documentId, content),
      phone.wallet.addDocument(documentId, content),
    ]);

    expect(phone.wallet.getSnapshot().queuedOperationCount).toBe(1);
  });

  it('keeps the changes of the second save', async () => {
    const content = phone.createContent();
    const documentId = await phone.addDocument(content);
    await phone.wallet.addDocument(documentId, { ...content, number: 'CORRECTED' });
    await flushBackgroundWork();

    expect(phone.listServerDocuments()).toMatchObject([{ number: 'CORRECTED' }]);
  });
});

describe('operations queued offline', () => {
  beforeEach(() => phone.network.setConnected(false));

  async function expectPhoneAndServer(expectedDocuments: object[]) {
    expect(phone.listDocuments()).toMatchObject(expectedDocuments);
    await phone.restoreConnection();
    expect(phone.listServerDocuments()).toMatchObject(expectedDocuments);
    expect(phone.wallet.getSnapshot()).toMatchObject({
      documents: expectedDocuments,
      queuedOperationCount: 0,
    });
  }

  it('add, edit and renew', async () => {
    const chainId = await phone.addDocument();
    await phone.editDocument(chainId, { number: 'EDITED' });
    await phone.renewDocument(chainId, { number: 'RENEWED' });

    await expectPhoneAndServer([
      { chainId, number: 'EDITED', version: 1, isCurrent: false },
      { chainId, number: 'RENEWED', version: 2, isCurrent: true },
    ]);
  });

  it('add, edit and delete, without an upload', async () => {
    const documentId = await phone.addDocument();
    await phone.editDocument(documentId, { number: 'EDITED' });
    await phone.wallet.deleteDocument(documentId, 'version');

    await expectPhoneAndServer([]);
    expect(phone.listRequestTargets('uploadFile')).toEqual([]);
  });

  it('renew, then delete only the renewal', async () => {
    const id = await phone.addDocument();
    await phone.wallet.deleteDocument(await phone.renewDocument(id), 'version');

    await expectPhoneAndServer([{ id, isCurrent: true }]);
  });

  it('renew, then delete only the first version', async () => {
    const firstId = await phone.addDocument();
    const id = await phone.renewDocument(firstId);
    await phone.wallet.deleteDocument(firstId, 'version');

    await expectPhoneAndServer([{ id, chainId: id, version: 1, isCurrent: true }]);
  });

  it('renew a synced document, then delete every version', async () => {
    const documentId = await phone.addDocument();
    await phone.restoreConnection();
    phone.network.setConnected(false);
    await phone.wallet.deleteDocument(await phone.renewDocument(documentId), 'all');

    await expectPhoneAndServer([]);
  });
});

describe('a deletion', () => {
  it('removes a document whose add response was lost', async () => {
    phone.backend.injectFault(dropResponse(), { method: 'addDocument' });
    await phone.wallet.deleteDocument(await phone.addDocument(), 'version');
    await flushBackgroundWork();

    expect(phone.listServerDocuments()).toEqual([]);
  });

  it('waits for the add request that is in flight', async () => {
    phone.backend.injectFault(delayRequest(5_000), { method: 'addDocument' });
    await phone.wallet.deleteDocument(await phone.addDocument(), 'version');
    await vi.advanceTimersByTimeAsync(5_000);

    expect(phone.listServerDocuments()).toEqual([]);
    expect(phone.listDocuments()).toEqual([]);
  });

  it('aborts the upload that is in flight', async () => {
    const uploadFile = vi.spyOn(phone.backend.records, 'uploadFile');
    phone.holdResponses({ method: 'uploadFile' });
    await phone.wallet.deleteDocument(await phone.addDocument(), 'version');

    expect(uploadFile.mock.calls[0][1]?.signal?.aborted).toBe(true);
  });
});

describe('retries', () => {
  it.each([
    'network_unavailable',
    'internal_error',
    'service_unavailable',
    'rate_limited',
    'unauthorized',
  ] as const)('keep a save waiting after %s', async (code) => {
    phone.backend.injectFault(failRequest(code));
    const documentId = await phone.addDocument();

    expect(phone.getDocument(documentId).sync.status).toBe('waiting');
  });

  it('send within 20 seconds of the end of a long outage, without any event', async () => {
    const removeFault = phone.backend.injectFault(failRequest('network_unavailable'));
    await phone.addDocument();
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    removeFault();
    await vi.advanceTimersByTimeAsync(20_000);

    expect(phone.listServerDocuments()).toHaveLength(1);
  });

  it('send when the app returns to the foreground', async () => {
    const removeFault = phone.backend.injectFault(failRequest('network_unavailable'));
    await phone.addDocument();
    phone.lifecycle.setForeground(false);
    removeFault();
    phone.lifecycle.setForeground(true);
    await flushBackgroundWork();

    expect(phone.listServerDocuments()).toHaveLength(1);
  });

  it('do not starve a save behind several that always time out', async () => {
    const timeOutRequest: Fault = (sendRequest, request) =>
      delayRequest(30_000)(() => failRequest('network_unavailable')(sendRequest, request), request);
    for (let index = 0; index < 5; index++) {
      const page = phone.createPage('stalling');
      phone.backend.injectFault(timeOutRequest, { target: page.fileName });
      await phone.addDocument({ pages: [page] });
    }
    const id = await phone.addDocument();
    await vi.advanceTimersByTimeAsync(90_000);

    expect(phone.listServerDocuments()).toMatchObject([{ id }]);
  });
});
