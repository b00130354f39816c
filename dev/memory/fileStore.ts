import {
  detectMimeType,
  MAX_FILE_BYTES,
  type DocumentFile,
  type UploadedFile,
} from '@vigenta/core';
import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../src/api/apiError';
import type { Clock } from '../../src/device/system';

const ORPHAN_LIFETIME_MS = 24 * 60 * 60_000;

interface FileRow {
  file: UploadedFile;
  bytes: Uint8Array;
  documentId: string | null;
  uploadedAt: number;
}

/** One driver's files. Unlike the real server, it checks a file's header and does not decode it. */
export interface FileStore {
  addFile(bytes: Uint8Array): UploadedFile;
  readFile(fileId: string): Uint8Array;
  /** Makes `fileIds` the document's files, and deletes its other files. */
  attachFiles(documentId: string, fileIds: string[]): DocumentFile[];
}

export function createFileStore(clock: Clock): FileStore {
  const rowById = new Map<string, FileRow>();

  function findRow(fileId: string): FileRow | undefined {
    const row = rowById.get(fileId);
    const isExpiredOrphan =
      row?.documentId === null && clock.now().getTime() - row.uploadedAt > ORPHAN_LIFETIME_MS;
    return isExpiredOrphan ? undefined : row;
  }

  return {
    addFile(bytes) {
      if (bytes.length === 0) throw new ApiError('file_empty', 'The file has 0 bytes');
      if (bytes.length > MAX_FILE_BYTES) {
        throw new ApiError('file_too_large', `The file exceeds ${MAX_FILE_BYTES} bytes`);
      }
      const mime = detectMimeType(bytes);
      if (mime === null || mime === 'image/heic') {
        throw new ApiError('file_type_unsupported', 'The file is not a JPEG, PNG or PDF');
      }
      const pdfPageCount = mime === 'application/pdf' ? 1 : null;
      const file = { id: createUuid(), mime, sizeBytes: bytes.length, pdfPageCount };
      rowById.set(file.id, { file, bytes, documentId: null, uploadedAt: clock.now().getTime() });
      return file;
    },
    readFile(fileId) {
      const row = findRow(fileId);
      if (row === undefined) throw new ApiError('not_found', `File ${fileId} does not exist`);
      return row.bytes;
    },
    attachFiles(documentId, fileIds) {
      const rows = fileIds
        .flatMap((fileId) => findRow(fileId) ?? [])
        .filter((row) => row.documentId === null || row.documentId === documentId);
      const missingFileIds = fileIds.filter(
        (fileId) => !rows.some(({ file }) => file.id === fileId),
      );
      if (missingFileIds.length > 0) {
        throw new ApiError('files_missing', 'fileIds contains unavailable files', {
          missingFileIds,
        });
      }
      for (const [fileId, row] of rowById) {
        if (fileIds.includes(fileId)) row.documentId = documentId;
        else if (row.documentId === documentId) rowById.delete(fileId);
      }
      return rows.map(({ file }, index) => ({
        ...file,
        page: index + 1,
        url: `/files/${file.id}`,
      }));
    },
  };
}
