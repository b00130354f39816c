import type { FileMimeType } from '@vigenta/core';
import sharp from 'sharp';
import {
  createMemoryFileStorage,
  createMemoryKeystore,
  type MemoryFileStorage,
} from '../../dev/memory/storage';
import { createMemoryNetwork } from '../../dev/memory/system';
import { createHttpBackend } from '../../src/api/http/createHttpBackend';
import { createPageFileName } from '../../src/uploads/pageFiles';

export type HttpPhone = ReturnType<typeof createHttpPhone>;

/** The release backend on in-memory device services. */
export function createHttpPhone(baseUrl: string, keystore = createMemoryKeystore()) {
  const network = createMemoryNetwork();
  const fileStorage = createMemoryFileStorage();
  const backend = createHttpBackend({
    baseUrl,
    keystore,
    network,
    createFilePart: async ({ fileName, mime }) =>
      new File([Buffer.from(fileStorage.files.get(fileName)!)], fileName, { type: mime }),
  });
  return { ...backend, keystore, network, fileStorage };
}

export async function signInHttpPhone(
  baseUrl: string,
  { email, password }: { email: string; password: string },
) {
  const phone = createHttpPhone(baseUrl);
  await phone.accounts.signIn({ email, password });
  return phone;
}

export function storeFile(
  fileStorage: MemoryFileStorage,
  bytes: Uint8Array,
  mime: FileMimeType,
  accountId = 'account',
) {
  const fileName = createPageFileName(accountId, mime);
  fileStorage.files.set(fileName, bytes);
  return { fileName, mime };
}

export async function storeJpeg(fileStorage: MemoryFileStorage, accountId?: string) {
  const image = sharp({ create: { width: 64, height: 40, channels: 3, background: 'white' } });
  return storeFile(fileStorage, await image.jpeg().toBuffer(), 'image/jpeg', accountId);
}
