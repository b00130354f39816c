import type { UploadedFile } from '@vigenta/core';
import { EntitySchema } from 'typeorm';
import { defineForeignKey } from '../../platform/database/columns';

/** The row is written before the bytes and deleted after them, so no crash leaves untracked bytes. */
export interface FileRow extends UploadedFile {
  /** Null marks a deleted file whose bytes have yet to be purged. */
  ownerId: string | null;
  documentId: string | null;
  page: number | null;
  /** When an unattached upload is deleted. Null once it is a document's page or a link's selfie. */
  expiresAt: Date | null;
}

export const FileEntity = new EntitySchema<FileRow>({
  name: 'File',
  tableName: 'files',
  columns: {
    id: { type: 'uuid', primary: true },
    ownerId: defineForeignKey('User', 'SET NULL'),
    documentId: defineForeignKey('Document', 'SET NULL'),
    page: { type: 'integer', nullable: true },
    mime: { type: 'text' },
    sizeBytes: { type: 'integer' },
    pdfPageCount: { type: 'integer', nullable: true },
    expiresAt: { type: 'timestamptz', nullable: true },
  },
  indices: [
    { columns: ['ownerId'] },
    { columns: ['documentId'] },
    { columns: ['expiresAt'], where: 'expires_at IS NOT NULL' },
  ],
});
