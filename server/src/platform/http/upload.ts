import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import {
  detectMimeType,
  FILE_HEADER_BYTES,
  MAX_FILE_BYTES,
  type FileMimeType,
} from '@vigenta/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import { getErrorCode, getErrorMessage, RequestError } from '../errors';

/** A received file. It is removed after the handler returns, unless the file store commits it. */
export interface Upload {
  id: string;
  path: string;
  /** Detected from the bytes. */
  mime: FileMimeType;
  sizeBytes: number;
}

function toUploadError(error: unknown): unknown {
  if (getErrorCode(error) === 'LIMIT_FILE_SIZE') {
    return new RequestError('file_too_large', `file exceeds ${MAX_FILE_BYTES} bytes (10 MB).`);
  }
  const isFileSystemError = error instanceof Error && 'syscall' in error;
  if (isFileSystemError) return error;
  return new RequestError('invalid_request', `Invalid multipart body: ${getErrorMessage(error)}.`);
}

/** Streams the part `file` into `directory`, and sets `request.file` and `request.body`. */
export async function parseMultipartBody(
  request: Request,
  response: Response,
  directory: string,
): Promise<void> {
  const middleware = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, callback) => callback(null, directory),
      filename: (_request, _file, callback) => callback(null, randomUUID()),
    }),
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 8, fieldSize: 1024 },
  }).single('file');
  try {
    await promisify(middleware)(request, response);
  } catch (error) {
    throw toUploadError(error);
  }
}

async function readFileHeader(filePath: string): Promise<Uint8Array> {
  const handle = await open(filePath);
  try {
    const { buffer, bytesRead } = await handle.read({ buffer: Buffer.alloc(FILE_HEADER_BYTES) });
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

export async function identifyUpload(
  file: Pick<Express.Multer.File, 'filename' | 'path' | 'size'> | undefined,
): Promise<Upload> {
  if (file === undefined) {
    throw new RequestError('invalid_request', 'The multipart part file is required.', {
      fields: { file: 'required' },
    });
  }
  if (file.size === 0) throw new RequestError('file_empty', 'file is empty.');
  const mime = detectMimeType(await readFileHeader(file.path));
  if (mime === null || mime === 'image/heic') {
    throw new RequestError('file_type_unsupported', 'file must be a JPEG, a PNG or a PDF.');
  }
  return { id: file.filename, path: file.path, mime, sizeBytes: file.size };
}
