import { beforeEach, describe, expect, it, vi } from 'vitest';
import { dropResponse, failRequest } from '../../dev/memory/faults';
import { createPageFileName } from '../../src/uploads/pageFiles';
import {
  flushBackgroundWork,
  installFakeTimers,
  readPageLabel,
  startPhone,
  TestPhone,
} from './testPhone';

let phone: TestPhone;
installFakeTimers();
beforeEach(async () => {
  phone = await startPhone();
});

describe('createPageFileName', () => {
  it('returns a different name for each call on a frozen clock', () => {
    expect(createPageFileName('account', 'image/jpeg')).not.toBe(
      createPageFileName('account', 'image/jpeg'),
    );
  });

  it('carries the account id and the extension of the type', () => {
    expect(createPageFileName('account', 'application/pdf')).toMatch(/^account_[\da-f-]+\.pdf$/);
  });
});

describe('downloads', () => {
  function createPages(prefix: string) {
    return [phone.createPage(`${prefix} front`), phone.createPage(`${prefix} back`)];
  }

  it('fetch every page on a phone that only signed in, current front pages first', async () => {
    const archivedId = await phone.addDocument({ pages: createPages('archived') });
    await phone.renewDocument(archivedId, { pages: createPages('licence') });
    await phone.addDocument({ pages: createPages('cap') });
    const newPhone = await startPhone(phone.server);

    expect(newPhone.listStoredPageLabels()).toEqual([
      'licence front',
      'cap front',
      'licence back',
      'cap back',
      'archived front',
      'archived back',
    ]);
  });

  it('set isStored when the page arrives', async () => {
    const documentId = await phone.addDocument({ pages: [phone.createPage('front')] });
    const newPhone = new TestPhone(phone.server);
    const releaseResponses = newPhone.holdResponses({ method: 'downloadFile' });
    await newPhone.signIn();
    expect(newPhone.getDocument(documentId).pages).toMatchObject([{ isStored: false }]);

    await releaseResponses();
    expect(newPhone.getDocument(documentId).pages).toMatchObject([{ isStored: true }]);
  });

  it('skip a page that this phone uploaded, which keeps its file name', async () => {
    const page = phone.createPage('front');
    const documentId = await phone.addDocument({ pages: [page] });
    await phone.restartApp();

    expect(phone.listRequestTargets('downloadFile')).toEqual([]);
    expect(phone.getDocument(documentId).pages).toEqual([
      { ...page, fileId: expect.any(String), isStored: true },
    ]);
  });

  it('skip the pages of a document that the list reports after a lost add response', async () => {
    phone.backend.injectFault(dropResponse(), { method: 'addDocument' });
    await phone.addDocument();
    await phone.syncWallet();

    expect(phone.listRequestTargets('downloadFile')).toEqual([]);
  });

  it('fetch a file again that has vanished', async () => {
    const [{ fileName }] = phone.getDocument(await phone.addDocument()).pages;
    phone.fileStorage.files.delete(fileName);
    await phone.syncWallet();

    expect(readPageLabel(phone.fileStorage.files.get(fileName))).toBe('front');
  });

  it('continue past a file that keeps failing', async () => {
    const [front] = phone.getDocument(await phone.addDocument()).pages;
    const newPhone = new TestPhone(phone.server);
    newPhone.backend.injectFault(failRequest('internal_error'), { target: front.fileId! });
    await newPhone.signIn();
    await vi.advanceTimersByTimeAsync(20_000);

    expect(newPhone.listStoredPageLabels()).toEqual(['back']);
  });

  it('do not store a page whose document was deleted during the transfer', async () => {
    const documentId = await phone.addDocument();
    const newPhone = new TestPhone(phone.server);
    const releaseResponses = newPhone.holdResponses({ method: 'downloadFile' });
    await newPhone.signIn();
    await newPhone.wallet.deleteDocument(documentId, 'version');
    await releaseResponses();

    expect(newPhone.listStoredPageLabels()).toEqual([]);
  });
});

describe('file deletion', () => {
  it('removes the pages of a deleted document, also offline', async () => {
    const documentId = await phone.addDocument();
    phone.network.setConnected(false);
    await phone.wallet.deleteDocument(documentId, 'version');
    await flushBackgroundWork();

    expect(phone.listStoredPageLabels()).toEqual([]);
  });

  it('removes the pages of a document that another phone deleted', async () => {
    const documentId = await phone.addDocument();
    await phone.backend.records.deleteDocument(documentId, 'version');
    await phone.syncWallet();

    expect(phone.listStoredPageLabels()).toEqual([]);
  });

  it('removes the pages that an edit replaced', async () => {
    await phone.editDocument(await phone.addDocument(), { pages: [phone.createPage('retake')] });

    expect(phone.listStoredPageLabels()).toEqual(['retake']);
  });

  it('keeps a file that another version still uses', async () => {
    const documentId = await phone.addDocument();
    const [, back] = phone.getDocument(documentId).pages;
    await phone.renewDocument(documentId, { pages: [back] });
    await phone.wallet.deleteDocument(documentId, 'version');
    await flushBackgroundWork();

    expect(phone.listStoredPageLabels()).toEqual(['back']);
  });

  it("keeps a deleted document's page until the draft stops using it", async () => {
    const documentId = await phone.addDocument();
    phone.draftFileNames = [phone.getDocument(documentId).pages[0].fileName];
    await phone.wallet.deleteDocument(documentId, 'version');
    await flushBackgroundWork();
    expect(phone.listStoredPageLabels()).toEqual(['front']);

    phone.draftFileNames = [];
    await phone.syncWallet();
    expect(phone.listStoredPageLabels()).toEqual([]);
  });

  it('keeps a new page that is not in a draft yet', async () => {
    phone.createPage('captured');
    await phone.syncWallet();
    await phone.wallet.deleteDocument(await phone.addDocument(), 'version');
    await flushBackgroundWork();

    expect(phone.listStoredPageLabels()).toEqual(['captured']);
  });

  it("sweeps unreferenced files on open, except the draft's", async () => {
    phone.createPage('unreferenced');
    phone.draftFileNames = [phone.createPage('draft').fileName];
    await phone.restartApp();

    expect(phone.listStoredPageLabels()).toEqual(['draft']);
  });
});
