import { del, entries, set } from 'idb-keyval';
import type { FileStorage, TemporaryFiles } from '../../../src/device/storage';
import { assertFreeSpace } from './keyValueStorage';

const blobsByUri = new Map<string, Blob>();

export function createBlobUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (blob === undefined) throw new Error(`No file exists at ${uri}`);
  return blob;
}

export const temporaryFiles: TemporaryFiles = {
  getSizeBytes: async (uri) => getBlob(uri).size,
  readRange: async (uri, start, end) =>
    new Uint8Array(await getBlob(uri).slice(start, end).arrayBuffer()),
  async deleteFile(uri) {
    blobsByUri.delete(uri);
    URL.revokeObjectURL(uri);
  },
};

/** Keeps the files in IndexedDB. Their handles are loaded first, because `getUri` is synchronous. */
export async function openFileStorage(): Promise<FileStorage> {
  const blobsByName = new Map(await entries<string, Blob>());
  const urisByName = new Map<string, string>();

  async function storeBlob(fileName: string, blob: Blob): Promise<void> {
    assertFreeSpace();
    await set(fileName, blob);
    blobsByName.set(fileName, blob);
    urisByName.delete(fileName);
  }

  return {
    getUri(fileName) {
      const uri =
        urisByName.get(fileName) ?? createBlobUri(blobsByName.get(fileName) ?? new Blob());
      urisByName.set(fileName, uri);
      return uri;
    },
    hasFile: async (fileName) => blobsByName.has(fileName),
    listFileNames: async () => [...blobsByName.keys()],
    importFile: async (uri, fileName) =>
      storeBlob(fileName, new Blob([await getBlob(uri).arrayBuffer()])),
    writeFile: (fileName, bytes) => storeBlob(fileName, new Blob([bytes.slice()])),
    async deleteFile(fileName) {
      await del(fileName);
      blobsByName.delete(fileName);
    },
  };
}
