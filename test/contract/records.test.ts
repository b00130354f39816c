import {
  MAX_FILE_BYTES,
  type AddDocumentRequest,
  type DocumentFields,
  type DocumentRecord,
  type EditDocumentRequest,
} from '@vigenta/core';
import { randomUUID } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { expectErrorCode } from './expectErrorCode';
import { storeFile, storeJpeg } from './httpPhone';
import { describeContract, signUpDriver, type ContractPhone } from './implementations';

const FIELDS: DocumentFields = {
  type: 'licence',
  number: '12345678Z',
  issueDate: '2025-01-01',
  expiryDate: '2030-01-01',
  categories: ['C', 'CE'],
  notes: null,
};

describeContract((getImplementation) => {
  let phone: ContractPhone;
  beforeEach(async () => {
    phone = await signUpDriver(getImplementation());
  });

  function uploadBytes(bytes: Uint8Array) {
    return phone.records.uploadFile(storeFile(phone.fileStorage, bytes, 'application/pdf'));
  }

  async function uploadPage() {
    const { id } = await phone.records.uploadFile(await storeJpeg(phone.fileStorage));
    return id;
  }

  async function addDocument(overrides: Partial<AddDocumentRequest> = {}) {
    return phone.records.addDocument({
      ...FIELDS,
      id: randomUUID(),
      fileIds: [await uploadPage()],
      ...overrides,
    });
  }

  function editDocument(
    { id, revision, files }: DocumentRecord,
    changes: Partial<EditDocumentRequest>,
  ) {
    return phone.records.editDocument(id, {
      ...FIELDS,
      revision,
      fileIds: files.map((file) => file.id),
      ...changes,
    });
  }

  describe('files', () => {
    it('a PDF is stored byte for byte', async () => {
      const bytes = await (await PDFDocument.create()).save();
      const file = await uploadBytes(bytes);

      expect(file).toMatchObject({
        mime: 'application/pdf',
        sizeBytes: bytes.length,
        pdfPageCount: 1,
      });
      expect(await phone.records.downloadFile(file.id)).toEqual(bytes);
    });

    it('the bytes decide the type', async () => {
      const { fileName } = await storeJpeg(phone.fileStorage);

      expect(await phone.records.uploadFile({ fileName, mime: 'application/pdf' })).toMatchObject({
        mime: 'image/jpeg',
      });
    });

    it('an upload reports its progress up to 1', async () => {
      const onProgress = vi.fn();
      await phone.records.uploadFile(await storeJpeg(phone.fileStorage), { onProgress });

      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    it.each([
      ['file_empty', Buffer.alloc(0)],
      ['file_type_unsupported', Buffer.from('plain text')],
      ['file_too_large', Buffer.alloc(MAX_FILE_BYTES + 1, '%PDF-')],
    ] as const)('an upload is refused as %s', async (code, bytes) => {
      await expectErrorCode(uploadBytes(bytes), code);
    });

    it('an unattached upload is gone after 25 hours, and an attached one stays', async () => {
      const { files } = await addDocument();
      const orphanId = await uploadPage();
      await getImplementation().advanceTime(25 * 3_600_000);

      await expectErrorCode(addDocument({ fileIds: [orphanId] }), 'files_missing', {
        missingFileIds: [orphanId],
      });
      expect(await phone.records.downloadFile(files[0].id)).toHaveLength(files[0].sizeBytes);
    });

    it('a file belongs to one document', async () => {
      const [{ id: attachedId }] = (await addDocument()).files;

      await expectErrorCode(
        addDocument({ fileIds: [attachedId, await uploadPage()] }),
        'files_missing',
        { missingFileIds: [attachedId] },
      );
    });
  });

  describe('addDocument', () => {
    it('starts a chain at version 1, with the pages in order', async () => {
      const [id, backId, frontId] = [randomUUID(), await uploadPage(), await uploadPage()];

      expect(await addDocument({ id, fileIds: [frontId, backId] })).toMatchObject({
        ...FIELDS,
        id,
        chainId: id,
        version: 1,
        revision: 1,
        isCurrent: true,
        reviewStatus: 'unreviewed',
        files: [
          { id: frontId, page: 1 },
          { id: backId, page: 2 },
        ],
      });
    });

    it('returns the stored document for a repeated id', async () => {
      const document = await addDocument();

      expect(await addDocument({ id: document.id, number: 'OTHER' })).toEqual(document);
      expect(await phone.records.listDocuments()).toEqual([document]);
    });

    it('names an invalid field', async () => {
      await expectErrorCode(addDocument({ expiryDate: '2024-01-01' }), 'invalid_request', {
        fields: { expiryDate: 'expiry_not_after_issue' },
      });
    });

    it('archives the version that a renewal replaces', async () => {
      const { id } = await addDocument();

      expect(await addDocument({ replacesId: id })).toMatchObject({
        chainId: id,
        version: 2,
        isCurrent: true,
      });
      expect(await phone.records.listDocuments()).toContainEqual(
        expect.objectContaining({ id, isCurrent: false, revision: 1 }),
      );
    });

    it('refuses a second renewal of one version', async () => {
      const { id } = await addDocument();
      await addDocument({ replacesId: id });

      await expectErrorCode(addDocument({ replacesId: id }), 'already_renewed');
    });

    it('refuses a renewal of an unknown document', async () => {
      await expectErrorCode(addDocument({ replacesId: randomUUID() }), 'not_found');
    });
  });

  describe('editDocument', () => {
    let document: DocumentRecord;
    beforeEach(async () => {
      document = await addDocument();
    });

    it('increments the revision', async () => {
      expect(await editDocument(document, { notes: 'In the cab' })).toMatchObject({
        notes: 'In the cab',
        revision: 2,
      });
    });

    it('deletes a removed page', async () => {
      await editDocument(document, { fileIds: [await uploadPage()] });

      await expectErrorCode(phone.records.downloadFile(document.files[0].id), 'not_found');
    });

    it('refuses a stale revision', async () => {
      await editDocument(document, { number: 'FIRST' });

      await expectErrorCode(editDocument(document, { number: 'SECOND' }), 'revision_conflict');
    });

    it('accepts the repeat of an edit', async () => {
      const editedDocument = await editDocument(document, { number: 'FIRST' });

      expect(await editDocument(document, { number: 'FIRST' })).toEqual(editedDocument);
    });

    it('refuses an archived version', async () => {
      await addDocument({ replacesId: document.id });

      await expectErrorCode(editDocument(document, { number: 'FIRST' }), 'already_renewed');
    });
  });

  describe('deleteDocument', () => {
    let firstId: string;
    let renewalId: string;
    beforeEach(async () => {
      firstId = (await addDocument()).id;
      renewalId = (await addDocument({ replacesId: firstId })).id;
    });

    it('with scope version restores the previous version', async () => {
      await phone.records.deleteDocument(renewalId, 'version');

      expect(await phone.records.listDocuments()).toMatchObject([
        { id: firstId, isCurrent: true, revision: 1 },
      ]);
    });

    it('with scope all removes the chain of any version', async () => {
      await phone.records.deleteDocument(firstId, 'all');

      expect(await phone.records.listDocuments()).toEqual([]);
    });

    it('reports a repeat as not_found', async () => {
      await phone.records.deleteDocument(renewalId, 'version');

      await expectErrorCode(phone.records.deleteDocument(renewalId, 'version'), 'not_found');
    });

    it.each(['version', 'all'] as const)(
      'with scope %s refuses a later add of the id',
      async (scope) => {
        await phone.records.deleteDocument(firstId, scope);

        await expectErrorCode(addDocument({ id: firstId }), 'not_found');
      },
    );

    it("with scope all refuses a later add of the chain's other ids", async () => {
      await phone.records.deleteDocument(renewalId, 'all');

      await expectErrorCode(addDocument({ id: firstId }), 'not_found');
    });

    it('refuses an add that arrives after its own deletion', async () => {
      const id = randomUUID();
      await expectErrorCode(phone.records.deleteDocument(id, 'version'), 'not_found');

      await expectErrorCode(addDocument({ id }), 'not_found');
    });
  });

  it("another driver's document and file are not found", async () => {
    const document = await addDocument();
    phone = await signUpDriver(getImplementation());

    expect(await phone.records.listDocuments()).toEqual([]);
    await expectErrorCode(phone.records.downloadFile(document.files[0].id), 'not_found');
    await expectErrorCode(editDocument(document, { number: 'OTHER' }), 'not_found');
    await expectErrorCode(phone.records.deleteDocument(document.id, 'all'), 'not_found');
  });

  it('a request without a connection fails as network_unavailable', async () => {
    phone.network.setConnected(false);

    await expectErrorCode(phone.records.listDocuments(), 'network_unavailable');
  });
});
