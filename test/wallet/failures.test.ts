import { beforeEach, describe, expect, it, vi } from 'vitest';
import { failRequest } from '../../dev/memory/faults';
import { StorageFullError } from '../../src/device/storage';
import { flushBackgroundWork, installFakeTimers, startPhone, type TestPhone } from './testPhone';

let phone: TestPhone;
installFakeTimers();
beforeEach(async () => {
  phone = await startPhone();
});

describe('a page that the server refuses', () => {
  async function addRefusedDocument() {
    const [front, back] = [phone.createPage('front'), phone.createPage('oversized')];
    const removeFault = phone.backend.injectFault(failRequest('file_too_large'), {
      target: back.fileName,
    });
    const documentId = await phone.addDocument({ pages: [front, back] });
    return { documentId, front, removeFault };
  }

  it('fails its document, which names the page and keeps its files across a restart', async () => {
    const { documentId } = await addRefusedDocument();
    await phone.restartApp();

    expect(phone.getDocument(documentId).sync).toEqual({
      status: 'failed',
      pageProgress: [1, 0],
      failure: { code: 'file_too_large', pageIndex: 1 },
    });
    expect(phone.listStoredPageLabels()).toEqual(['front', 'oversized']);
  });

  it('is not retried automatically', async () => {
    await addRefusedDocument();
    await vi.advanceTimersByTimeAsync(600_000);
    await phone.syncWallet();

    expect(phone.listRequestTargets('uploadFile')).toHaveLength(2);
  });

  it('is sent again on resubmit', async () => {
    const { documentId, removeFault } = await addRefusedDocument();
    removeFault();
    await phone.wallet.resubmitDocument(documentId);
    await flushBackgroundWork();

    expect(phone.getDocument(documentId).sync.status).toBe('synced');
  });

  it('is fixed by an edit, which uploads only the replacement', async () => {
    const { documentId, front } = await addRefusedDocument();
    const retake = phone.createPage('retake');
    phone.backend.requests.length = 0;
    await phone.editDocument(documentId, { pages: [front, retake] });

    expect(phone.listRequestTargets('uploadFile')).toEqual([retake.fileName]);
    expect(phone.listServerDocuments()).toMatchObject([
      { revision: 1, pageLabels: ['front', 'retake'] },
    ]);
  });

  it('is fixed by an edit that was queued before the refusal', async () => {
    phone.network.setConnected(false);
    const { documentId, front } = await addRefusedDocument();
    await phone.editDocument(documentId, { pages: [front] });
    await phone.restoreConnection();

    expect(phone.listServerDocuments()).toMatchObject([{ pageLabels: ['front'] }]);
  });

  it('leaves the phone when its document is deleted', async () => {
    const { documentId } = await addRefusedDocument();
    await phone.wallet.deleteDocument(documentId, 'version');
    await flushBackgroundWork();

    expect(phone.wallet.getSnapshot()).toMatchObject({ documents: [], queuedOperationCount: 0 });
    expect(phone.listStoredPageLabels()).toEqual([]);
  });

  it('holds back a renewal of its document until the document is discarded', async () => {
    const { documentId } = await addRefusedDocument();
    const renewalId = await phone.renewDocument(documentId);
    expect(phone.getDocument(renewalId).sync.status).toBe('waiting');

    await phone.wallet.discardChanges(documentId);
    await flushBackgroundWork();
    expect(phone.listServerDocuments()).toMatchObject([{ id: renewalId, version: 1 }]);
  });
});

describe('a queued page whose file is gone', () => {
  it('fails its document, and the documents after it are sent', async () => {
    phone.network.setConnected(false);
    const damagedId = await phone.addDocument();
    const laterId = await phone.addDocument();
    phone.fileStorage.files.delete(phone.getDocument(damagedId).pages[1].fileName);
    await phone.restoreConnection();

    expect(phone.getDocument(damagedId).sync).toMatchObject({
      failure: { code: 'local_file_missing', pageIndex: 1 },
    });
    expect(phone.listServerDocuments()).toMatchObject([{ id: laterId }]);
  });
});

describe('a record that the server refuses', () => {
  it('fails with the code of the refusal and no page', async () => {
    phone.backend.injectFault(failRequest('document_limit_reached'), { method: 'addDocument' });
    const documentId = await phone.addDocument();

    expect(phone.getDocument(documentId).sync).toMatchObject({
      failure: { code: 'document_limit_reached', pageIndex: null },
    });
  });
});

describe('an upload that hangs', () => {
  it('does not delay another document', async () => {
    const page = phone.createPage('slow');
    phone.holdResponses({ target: page.fileName });
    await phone.addDocument({ pages: [page] });
    const id = await phone.addDocument();

    expect(phone.listServerDocuments()).toMatchObject([{ id }]);
  });
});

describe('discardChanges', () => {
  it('keeps a save that has not failed', async () => {
    phone.network.setConnected(false);
    await phone.wallet.discardChanges(await phone.addDocument());

    expect(phone.listDocuments()).toHaveLength(1);
  });
});

describe('full storage', () => {
  it('rejects a save, queues nothing and keeps the pages for the form', async () => {
    phone.keyValueStorage.isFull = true;

    await expect(phone.addDocument()).rejects.toThrow(StorageFullError);
    await phone.syncWallet();
    expect(phone.listDocuments()).toEqual([]);
    expect(phone.listStoredPageLabels()).toEqual(['front', 'back']);
  });

  it('delays a queued save until there is space, without repeating its uploads', async () => {
    phone.network.setConnected(false);
    await phone.addDocument();
    phone.keyValueStorage.isFull = true;
    await phone.restoreConnection();
    await vi.advanceTimersByTimeAsync(600_000);
    phone.keyValueStorage.isFull = false;
    await vi.advanceTimersByTimeAsync(20_000);

    expect(phone.listServerDocuments()).toHaveLength(1);
    expect(phone.listRequestTargets('uploadFile')).toHaveLength(2);
  });

  it('does not hide the server list', async () => {
    const otherPhone = await startPhone(phone.server);
    const id = await otherPhone.addDocument();
    phone.keyValueStorage.isFull = true;
    await phone.syncWallet();

    expect(phone.listDocuments()).toMatchObject([{ id }]);
  });

  it('stops downloads instead of retrying them on the timer', async () => {
    const otherPhone = await startPhone(phone.server);
    await otherPhone.addDocument();
    phone.fileStorage.isFull = true;
    await phone.syncWallet();
    phone.backend.requests.length = 0;
    await vi.advanceTimersByTimeAsync(600_000);

    expect(phone.listRequestTargets('downloadFile')).toEqual([]);
  });
});
