import { beforeEach, describe, expect, it } from 'vitest';
import { dropResponse } from '../../dev/memory/faults';
import { flushBackgroundWork, installFakeTimers, startPhone, type TestPhone } from './testPhone';

let phone: TestPhone;
let otherPhone: TestPhone;
let documentId: string;

installFakeTimers();
beforeEach(async () => {
  phone = await startPhone();
  documentId = await phone.addDocument();
  otherPhone = await startPhone(phone.server);
});

async function keepLocalVersion(id: string) {
  await phone.wallet.resubmitDocument(id);
  await flushBackgroundWork();
}

async function keepServerVersion(id: string) {
  await phone.wallet.discardChanges(id);
  await flushBackgroundWork();
}

async function deleteOnOtherPhone(id: string) {
  await otherPhone.syncWallet();
  await otherPhone.wallet.deleteDocument(id, 'version');
  await flushBackgroundWork();
}

function expectFailure(id: string, code: string) {
  expect(phone.getDocument(id).sync).toMatchObject({ status: 'failed', failure: { code } });
}

describe('an edit of a document that another phone changed', () => {
  beforeEach(async () => {
    await otherPhone.editDocument(documentId, {
      number: 'THEIRS',
      pages: [otherPhone.createPage('their page')],
    });
    await phone.editDocument(documentId, { number: 'MINE' });
  });

  it('fails as changed_remotely and overwrites neither version', () => {
    expectFailure(documentId, 'changed_remotely');
    expect(phone.getDocument(documentId).number).toBe('MINE');
    expect(phone.listServerDocuments()).toMatchObject([{ number: 'THEIRS' }]);
  });

  it('keep mine also restores the pages that the other phone removed', async () => {
    await keepLocalVersion(documentId);

    expect(phone.listServerDocuments()).toMatchObject([
      { number: 'MINE', pageLabels: ['front', 'back'] },
    ]);
  });

  it('keep mine fails again if the document has changed once more', async () => {
    await otherPhone.editDocument(documentId, { number: 'THEIRS AGAIN' });
    await keepLocalVersion(documentId);

    expectFailure(documentId, 'changed_remotely');
  });

  it('keep theirs shows their version with its pages, also offline', async () => {
    phone.network.setConnected(false);
    await keepServerVersion(documentId);

    expect(phone.getDocument(documentId)).toMatchObject({
      number: 'THEIRS',
      sync: { status: 'synced' },
    });
    expect(phone.listStoredPageLabels()).toEqual(['their page']);
  });

  it('a further edit does not resolve the conflict silently', async () => {
    await phone.editDocument(documentId, { notes: 'More changes' });

    expectFailure(documentId, 'changed_remotely');
  });
});

describe('an edit of a document that another phone deleted', () => {
  beforeEach(async () => {
    await deleteOnOtherPhone(documentId);
    await phone.editDocument(documentId, { number: 'MINE' });
  });

  it('fails as deleted_remotely', () => {
    expectFailure(documentId, 'deleted_remotely');
  });

  it('keep mine adds the document again', async () => {
    await keepLocalVersion(documentId);

    expect(phone.listServerDocuments()).toMatchObject([
      { number: 'MINE', pageLabels: ['front', 'back'] },
    ]);
  });

  it('keep mine also sends a renewal that was queued after the edit', async () => {
    await phone.renewDocument(documentId, { number: 'RENEWAL' });
    await keepLocalVersion(documentId);

    expect(phone.listServerDocuments()).toMatchObject([
      { number: 'MINE', version: 1 },
      { number: 'RENEWAL', version: 2 },
    ]);
  });

  it('keep theirs removes the document and its files', async () => {
    await keepServerVersion(documentId);

    expect(phone.listDocuments()).toEqual([]);
    expect(phone.listStoredPageLabels()).toEqual([]);
  });
});

describe('the retry of an add whose document another phone deleted', () => {
  it('fails as deleted_remotely and does not recreate the document', async () => {
    const removeFault = phone.backend.injectFault(dropResponse(), { method: 'addDocument' });
    const addedId = await phone.addDocument();
    await deleteOnOtherPhone(addedId);
    removeFault();
    await phone.syncWallet();

    expectFailure(addedId, 'deleted_remotely');
    expect(phone.listServerDocuments()).toMatchObject([{ id: documentId }]);
  });
});

describe('an edit of a document that another phone renewed', () => {
  beforeEach(async () => {
    await otherPhone.renewDocument(documentId, { number: 'THEIRS' });
    await phone.editDocument(documentId, { number: 'MINE' });
  });

  it('fails as already_renewed', () => {
    expectFailure(documentId, 'already_renewed');
  });

  it('keep mine adds the edited content as the current version', async () => {
    await keepLocalVersion(documentId);

    expect(phone.listServerDocuments()).toMatchObject([
      { number: 'ORIGINAL', pageLabels: ['front', 'back'] },
      { number: 'THEIRS' },
      { number: 'MINE', pageLabels: ['front', 'back'], isCurrent: true },
    ]);
  });

  it('keep theirs drops the edit', async () => {
    await keepServerVersion(documentId);

    expect(phone.listDocuments()).toMatchObject([{ number: 'ORIGINAL' }, { number: 'THEIRS' }]);
  });
});

describe('an edit of a renewal that another phone deleted', () => {
  it('keep mine returns it to its chain', async () => {
    const renewalId = await phone.renewDocument(documentId);
    await deleteOnOtherPhone(renewalId);
    await phone.editDocument(renewalId, { number: 'MINE' });
    await keepLocalVersion(renewalId);

    expect(phone.listServerDocuments()).toMatchObject([
      { id: documentId, isCurrent: false },
      { chainId: documentId, number: 'MINE', isCurrent: true },
    ]);
  });
});

describe('a renewal of a document that another phone renewed', () => {
  let renewalId: string;
  beforeEach(async () => {
    await otherPhone.renewDocument(documentId, { number: 'THEIRS' });
    renewalId = await phone.renewDocument(documentId, { number: 'MINE' });
  });

  it('fails as already_renewed, and the phone shows one current version', () => {
    expectFailure(renewalId, 'already_renewed');
    expect(phone.listDocuments().filter(({ isCurrent }) => isCurrent)).toMatchObject([
      { id: renewalId },
    ]);
  });

  it('keep mine archives their renewal', async () => {
    await keepLocalVersion(renewalId);

    expect(phone.listServerDocuments()).toMatchObject([
      { number: 'ORIGINAL', isCurrent: false },
      { number: 'THEIRS', isCurrent: false },
      { number: 'MINE', isCurrent: true },
    ]);
  });

  it('keep theirs makes their renewal current', async () => {
    await keepServerVersion(renewalId);

    expect(phone.listDocuments()).toMatchObject([
      { number: 'ORIGINAL', isCurrent: false },
      { number: 'THEIRS', isCurrent: true },
    ]);
  });
});

describe('a renewal of a document that another phone deleted', () => {
  let renewalId: string;
  beforeEach(async () => {
    await deleteOnOtherPhone(documentId);
    renewalId = await phone.renewDocument(documentId, { number: 'MINE' });
  });

  it('fails as deleted_remotely', () => {
    expectFailure(renewalId, 'deleted_remotely');
  });

  it('keep mine adds it as a new document', async () => {
    await keepLocalVersion(renewalId);

    expect(phone.listServerDocuments()).toMatchObject([{ number: 'MINE', version: 1 }]);
  });
});

describe('while an edit form is open', () => {
  it("the sync of this phone's earlier edits causes no conflict, also after a restart", async () => {
    phone.network.setConnected(false);
    await phone.editDocument(documentId, { number: 'FIRST' });
    await phone.editDocument(documentId, { number: 'SECOND' });
    const submitForm = phone.openEditForm(documentId);
    await phone.restoreConnection();
    await phone.restartApp();
    await submitForm({ number: 'THIRD' });

    expect(phone.listServerDocuments()).toMatchObject([{ number: 'THIRD' }]);
  });

  it("the arrival of another phone's edit causes a conflict", async () => {
    const submitForm = phone.openEditForm(documentId);
    await otherPhone.editDocument(documentId, { number: 'THEIRS' });
    await phone.syncWallet();
    await submitForm({ number: 'MINE' });

    expectFailure(documentId, 'changed_remotely');
  });

  it("another phone's edit on top of this phone's earlier edit causes a conflict", async () => {
    phone.network.setConnected(false);
    await phone.editDocument(documentId, { number: 'FIRST' });
    const submitForm = phone.openEditForm(documentId);
    await phone.restoreConnection();
    await otherPhone.syncWallet();
    await otherPhone.editDocument(documentId, { number: 'THEIRS' });
    await phone.syncWallet();
    await submitForm({ number: 'MINE' });

    expectFailure(documentId, 'changed_remotely');
  });
});
