import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { storeUpload } from '../../server/src/modules/files/uploads';
import type { Context } from '../../server/src/platform/context';
import { identifyUpload } from '../../server/src/platform/http/upload';

/** Stores `bytes` as `POST /files` would, and returns the file's ID. */
export async function storeBytes(
  context: Context,
  ownerId: string,
  bytes: Uint8Array,
): Promise<string> {
  const fileId = randomUUID();
  const filePath = path.join(context.fileStore.incomingDirectory, fileId);
  await writeFile(filePath, bytes);
  const upload = await identifyUpload({ filename: fileId, path: filePath, size: bytes.length });
  await storeUpload(context, ownerId, upload);
  return fileId;
}
