import { beforeEach, describe, expect, it, vi } from 'vitest';
import { failRequest } from '../../dev/memory/faults';
import { flushBackgroundWork, installFakeTimers, startPhone, TestPhone } from './testPhone';

let phone: TestPhone;
installFakeTimers();

describe('loadStatus without a cached list', () => {
  beforeEach(() => {
    phone = new TestPhone();
  });

  it('is loading until the list arrives', async () => {
    const releaseResponses = phone.holdResponses({ method: 'listDocuments' });
    await phone.signIn();
    expect(phone.wallet.getSnapshot().loadStatus).toBe('loading');

    await releaseResponses();
    expect(phone.wallet.getSnapshot().loadStatus).toBe('ready');
  });

  it('is failed until a timed retry succeeds', async () => {
    const removeFault = phone.backend.injectFault(failRequest('internal_error'), {
      method: 'listDocuments',
    });
    await phone.signIn();
    expect(phone.wallet.getSnapshot().loadStatus).toBe('failed');

    removeFault();
    await vi.advanceTimersByTimeAsync(20_000);
    expect(phone.wallet.getSnapshot().loadStatus).toBe('ready');
  });
});

describe('with a synced document', () => {
  let documentId: string;
  beforeEach(async () => {
    phone = await startPhone();
    documentId = await phone.addDocument();
  });

  describe('the list is refreshed', () => {
    it.each([
      ['on open', () => phone.restartApp()],
      ['on foreground', () => phone.lifecycle.setForeground(true)],
      ['on reconnect', () => phone.network.setConnected(true)],
      ['on syncNow', () => phone.wallet.syncNow()],
    ])('%s', async (_name, triggerRefresh) => {
      await phone.backend.records.deleteDocument(documentId, 'version');
      await triggerRefresh();
      await flushBackgroundWork();

      expect(phone.listDocuments()).toEqual([]);
    });
  });

  describe('a slow list response does not undo', () => {
    it.each([
      ['an add', () => phone.addDocument()],
      ['an edit', () => phone.editDocument(documentId, { number: 'EDITED' })],
      ['a renewal', () => phone.renewDocument(documentId)],
      ['a deletion', () => phone.wallet.deleteDocument(documentId, 'all')],
    ])('%s', async (_name, writeDocument) => {
      const releaseResponses = phone.holdResponses({ method: 'listDocuments' });
      void phone.wallet.syncNow();
      await flushBackgroundWork();
      await writeDocument();
      await flushBackgroundWork();
      const expectedSnapshot = phone.wallet.getSnapshot();
      await releaseResponses();

      expect(phone.wallet.getSnapshot()).toEqual({ ...expectedSnapshot, queuedOperationCount: 0 });
    });
  });

  describe('object identity', () => {
    it('of the snapshot survives a refresh that changes nothing', async () => {
      const snapshot = phone.wallet.getSnapshot();
      await phone.syncWallet();

      expect(phone.wallet.getSnapshot()).toBe(snapshot);
    });

    it('of a document survives the save of another', async () => {
      const document = phone.getDocument(documentId);
      await phone.addDocument();

      expect(phone.getDocument(documentId)).toBe(document);
    });
  });

  describe('a queued edit of a rejected document', () => {
    beforeEach(async () => {
      const [record] = phone.server.getDriverData(phone.user.id).documents.listDocuments();
      Object.assign(record, { reviewStatus: 'rejected', reviewReason: 'Blurred' });
      await phone.syncWallet();
      phone.network.setConnected(false);
      phone.clock.advanceTime(60_000);
    });

    it('resets the review when a page changes', async () => {
      await phone.editDocument(documentId, { pages: [phone.createPage('retake')] });

      expect(phone.getDocument(documentId)).toMatchObject({
        reviewStatus: 'unreviewed',
        reviewReason: null,
      });
    });

    it('keeps the review and expirySetAt when only the notes change', async () => {
      const { expirySetAt } = phone.getDocument(documentId);
      await phone.editDocument(documentId, { notes: 'In the cab' });

      expect(phone.getDocument(documentId)).toMatchObject({
        reviewStatus: 'rejected',
        expirySetAt,
      });
    });

    it('moves expirySetAt when the expiry date is corrected', async () => {
      await phone.editDocument(documentId, { expiryDate: '2031-01-01' });

      expect(phone.getDocument(documentId).expirySetAt).toBe(phone.clock.now().toISOString());
    });
  });
});

describe('upload progress', () => {
  async function startUploadOfSecondPage() {
    phone = await startPhone();
    const uploadFile = vi.spyOn(phone.backend.records, 'uploadFile');
    const pages = [phone.createPage('front'), phone.createPage('back')];
    phone.holdResponses({ target: pages[1].fileName });
    const documentId = await phone.addDocument({ pages });
    return { documentId, reportProgress: uploadFile.mock.lastCall![1]!.onProgress! };
  }

  it('is reported for each page', async () => {
    const { documentId, reportProgress } = await startUploadOfSecondPage();
    reportProgress(0.4);
    await flushBackgroundWork();

    expect(phone.getDocument(documentId).sync).toEqual({
      status: 'uploading',
      pageProgress: [1, 0.4],
    });
  });

  it('is throttled to five snapshots a second', async () => {
    const { reportProgress } = await startUploadOfSecondPage();
    const listener = vi.fn();
    phone.wallet.subscribe(listener);
    for (let percent = 0; percent < 100; percent++) {
      reportProgress(percent / 100);
      await vi.advanceTimersByTimeAsync(10);
    }

    expect(listener).toHaveBeenCalledTimes(5);
  });
});
