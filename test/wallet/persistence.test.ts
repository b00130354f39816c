import { MAX_NOTES_LENGTH } from '@vigenta/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { failRequest } from '../../dev/memory/faults';
import { SAMPLE_USERS } from '../../dev/memory/sampleUsers';
import { deleteWalletData } from '../../src/uploads/wallet/clearWallet';
import { installFakeTimers, startPhone, TestPhone } from './testPhone';

const QUEUE_KEY = `wallet/${SAMPLE_USERS.driver.id}/queue`;
const EDIT_RANGES_KEY = `wallet/${SAMPLE_USERS.driver.id}/editRanges`;
const CACHE_KEY = `wallet/${SAMPLE_USERS.driver.id}/cache`;
const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

let phone: TestPhone;
installFakeTimers();
beforeEach(async () => {
  phone = await startPhone();
});

describe('after a restart', () => {
  it('a save is sent that had only just resolved', async () => {
    const restartedPhone = new TestPhone(phone.server);
    phone.network.setConnected(false);
    await phone.wallet.addDocument(randomUUID(), phone.createContent());
    // Copied synchronously, so that no later write can contribute.
    phone.keyValueStorage.items.forEach((row, key) =>
      restartedPhone.keyValueStorage.items.set(key, row),
    );
    phone.fileStorage.files.forEach((bytes, name) =>
      restartedPhone.fileStorage.files.set(name, bytes),
    );
    await restartedPhone.signIn();

    expect(phone.listServerDocuments()).toMatchObject([{ pageLabels: ['front', 'back'] }]);
  });

  it("pages upload and show although the app's directory has moved", async () => {
    phone.network.setConnected(false);
    const documentId = await phone.addDocument();
    phone.fileStorage.getUri = (fileName) => `memory:///moved/${fileName}`;
    await phone.restartApp();
    await phone.restoreConnection();

    expect([...phone.keyValueStorage.items.values()].join()).not.toContain('memory://');
    expect(phone.getDocument(documentId)).toMatchObject({
      sync: { status: 'synced' },
      pages: [{ isStored: true }, { isStored: true }],
    });
  });

  it('the snapshot is complete before the server responds', async () => {
    await phone.addDocument();
    const expectedSnapshot = phone.wallet.getSnapshot();
    phone.holdResponses({ method: 'listDocuments' });
    await phone.restartApp();

    expect(phone.wallet.getSnapshot()).toEqual(expectedSnapshot);
  });
});

describe('stored formats', () => {
  it('a queue in format 1 is sent', async () => {
    const documentId = randomUUID();
    const operation = {
      id: randomUUID(),
      kind: 'create',
      chainId: documentId,
      documentId,
      replacesId: null,
      fields: {
        type: 'other',
        number: 'V1',
        issueDate: null,
        expiryDate: null,
        categories: [],
        notes: null,
      },
      pages: [{ fileName: phone.createPage('front').fileName, mime: 'image/jpeg', fileId: null }],
      queuedAt: '2027-01-01T00:00:00.000Z',
      failure: null,
    };
    const headRow = {
      formatVersion: 1,
      items: [operation],
      overflowSlot: 'a',
      overflowRowCount: 0,
    };
    phone.keyValueStorage.items.set(QUEUE_KEY, JSON.stringify(headRow));
    await phone.restartApp();

    expect(phone.listServerDocuments()).toMatchObject([{ number: 'V1', pageLabels: ['front'] }]);
  });

  it('a queue in an unknown format is refused, and it and its files are kept', async () => {
    phone.createPage('queued');
    phone.keyValueStorage.items.set(QUEUE_KEY, '{"formatVersion":2}');

    await expect(phone.restartApp()).rejects.toThrow('formatVersion 2, expected 1');
    expect(phone.keyValueStorage.items.get(QUEUE_KEY)).toBe('{"formatVersion":2}');
    expect(phone.listStoredPageLabels()).toEqual(['queued']);
  });

  it('a cache in an unknown format is fetched again', async () => {
    const id = await phone.addDocument();
    phone.keyValueStorage.items.set(CACHE_KEY, '{"formatVersion":2}');
    await phone.restartApp();

    expect(phone.listDocuments()).toMatchObject([{ id }]);
  });

  it("no row exceeds Android's limit when the documents together do", async () => {
    const { records } = phone.backend;
    for (let index = 0; index < 400; index++) {
      const { pages, ...fields } = phone.createContent({ notes: '€'.repeat(MAX_NOTES_LENGTH) });
      const file = await records.uploadFile(pages[0]);
      await records.addDocument({ ...fields, id: randomUUID(), fileIds: [file.id] });
    }
    await phone.syncWallet();

    const rowSizes = [...phone.keyValueStorage.items.values()].map((row) => Buffer.byteLength(row));
    expect(rowSizes.reduce((sum, size) => sum + size)).toBeGreaterThan(ANDROID_ROW_LIMIT_BYTES);
    expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });
});

describe('close', () => {
  it('completes a save that was called before it', async () => {
    const pendingSave = phone.wallet.addDocument(randomUUID(), phone.createContent());
    await phone.restartApp();
    await pendingSave;

    expect(phone.listServerDocuments()).toHaveLength(1);
  });

  it('rejects a later save', async () => {
    await phone.wallet.close();

    await expect(phone.addDocument()).rejects.toThrow('The wallet is closed');
  });

  it('prevents requests and writes when a response arrives afterwards', async () => {
    const releaseResponses = phone.holdResponses({ method: 'uploadFile' });
    await phone.addDocument();
    await phone.wallet.close();
    const expectedItems = new Map(phone.keyValueStorage.items);
    phone.backend.requests.length = 0;
    await releaseResponses();
    await phone.restoreConnection();

    expect(phone.backend.requests).toEqual([]);
    expect(phone.keyValueStorage.items).toEqual(expectedItems);
  });

  it('cancels the retry timer', async () => {
    phone.backend.injectFault(failRequest('internal_error'));
    await phone.addDocument();
    await phone.wallet.close();

    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('when account A has queued a save and signed out', () => {
  beforeEach(async () => {
    await phone.addDocument({ number: 'SYNCED', pages: [phone.createPage('synced')] });
    phone.network.setConnected(false);
    await phone.addDocument({ number: 'QUEUED', pages: [phone.createPage('queued')] });
    phone.draftFileNames = [phone.createPage('draft').fileName];
    await phone.signOut();
    phone.draftFileNames = [];
    phone.network.setConnected(true);
  });

  it('the cache is gone, and the files of the queue and the draft remain', () => {
    expect([...phone.keyValueStorage.items.keys()]).toEqual([EDIT_RANGES_KEY, QUEUE_KEY]);
    expect(phone.listStoredPageLabels()).toEqual(['queued', 'draft']);
  });

  it("account B sees and sends nothing of A's", async () => {
    await phone.signIn(SAMPLE_USERS.secondDriver);

    expect(phone.wallet.getSnapshot()).toEqual({
      loadStatus: 'ready',
      documents: [],
      queuedOperationCount: 0,
    });
    expect(phone.listServerDocuments()).toEqual([]);
  });

  it("A's save is sent when A returns after B", async () => {
    await phone.signIn(SAMPLE_USERS.secondDriver);
    await phone.signOut();
    await phone.signIn(SAMPLE_USERS.driver);

    expect(phone.listServerDocuments()).toMatchObject([
      { number: 'SYNCED' },
      { number: 'QUEUED', pageLabels: ['queued'] },
    ]);
  });

  it("deleting account B removes all of B's data and none of A's", async () => {
    await phone.signIn(SAMPLE_USERS.secondDriver);
    await phone.addDocument();
    phone.network.setConnected(false);
    await phone.addDocument();
    await phone.wallet.close();
    await deleteWalletData(phone.getWalletOptions());

    expect([...phone.keyValueStorage.items.keys()]).toEqual([EDIT_RANGES_KEY, QUEUE_KEY]);
    expect(phone.listStoredPageLabels()).toEqual(['queued', 'draft']);
  });
});
