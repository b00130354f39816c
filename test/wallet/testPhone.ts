import type { DocumentFields } from '@vigenta/core';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, vi } from 'vitest';
import type { Fault, MemoryRequest } from '../../dev/memory/faults';
import { createMemoryBackend } from '../../dev/memory/memoryBackend';
import { createMemoryServer, type MemoryServer } from '../../dev/memory/memoryServer';
import { SAMPLE_USERS } from '../../dev/memory/sampleUsers';
import { createMemoryFileStorage, createMemoryKeyValueStorage } from '../../dev/memory/storage';
import {
  createMemoryClock,
  createMemoryLifecycle,
  createMemoryNetwork,
} from '../../dev/memory/system';
import { createPageFileName } from '../../src/uploads/pageFiles';
import { clearWalletCache } from '../../src/uploads/wallet/clearWallet';
import { openWallet, type OpenWallet } from '../../src/uploads/wallet/openWallet';
import type { DocumentContent, Page } from '../../src/uploads/walletTypes';

const JPEG_HEADER = [0xff, 0xd8, 0xff];

export const DOCUMENT_FIELDS: DocumentFields = {
  type: 'licence',
  number: 'ORIGINAL',
  issueDate: null,
  expiryDate: '2030-01-01',
  categories: [],
  notes: null,
};

/** Each test page is a JPEG header followed by a label that identifies its bytes. */
export function readPageLabel(bytes: Uint8Array | undefined) {
  return bytes && Buffer.from(bytes.subarray(JPEG_HEADER.length)).toString();
}

export function installFakeTimers() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

/** Runs all work that waits for nothing but the snapshot throttle. No retry is due that early. */
export async function flushBackgroundWork() {
  await vi.advanceTimersByTimeAsync(200);
}

/** A wallet on in-memory storage, connected to an in-memory server. Requires fake timers. */
export class TestPhone {
  readonly keyValueStorage = createMemoryKeyValueStorage();
  readonly fileStorage = createMemoryFileStorage();
  readonly network = createMemoryNetwork();
  readonly lifecycle = createMemoryLifecycle();
  readonly clock = createMemoryClock(new Date('2027-03-01T10:00:00Z'));
  readonly server;
  readonly backend;
  user = SAMPLE_USERS.driver;
  draftFileNames: string[] = [];
  wallet!: OpenWallet;

  constructor(server?: MemoryServer) {
    this.server = server ?? createMemoryServer(this.clock);
    this.backend = createMemoryBackend(this);
  }

  getWalletOptions() {
    return {
      accountId: this.user.id,
      records: this.backend.records,
      keyValueStorage: this.keyValueStorage,
      fileStorage: this.fileStorage,
      network: this.network,
      lifecycle: this.lifecycle,
      clock: this.clock,
      getRetainedFileNames: () => this.draftFileNames,
    };
  }

  async startApp() {
    this.wallet = await openWallet(this.getWalletOptions());
    await flushBackgroundWork();
  }

  /** `close` writes nothing, so storage is left as a killed process would leave it. */
  async restartApp() {
    await this.wallet.close();
    await this.startApp();
  }

  async signIn(user = SAMPLE_USERS.driver) {
    this.user = user;
    await this.backend.accounts.signIn(user);
    await this.startApp();
  }

  async signOut() {
    await this.wallet.close();
    await clearWalletCache(this.getWalletOptions());
    await this.backend.accounts.signOut();
  }

  async restoreConnection() {
    this.network.setConnected(true);
    await flushBackgroundWork();
  }

  async syncWallet() {
    await this.wallet.syncNow();
    await flushBackgroundWork();
  }

  createPage(label: string): Page {
    const fileName = createPageFileName(this.user.id, 'image/jpeg');
    this.fileStorage.files.set(fileName, Uint8Array.from([...JPEG_HEADER, ...Buffer.from(label)]));
    return { fileName, mime: 'image/jpeg', fileId: null };
  }

  createContent(overrides: Partial<DocumentContent> = {}): DocumentContent {
    return {
      ...DOCUMENT_FIELDS,
      ...overrides,
      pages: overrides.pages ?? [this.createPage('front'), this.createPage('back')],
    };
  }

  async addDocument(overrides?: Partial<DocumentContent>) {
    const documentId = randomUUID();
    await this.wallet.addDocument(documentId, this.createContent(overrides));
    await flushBackgroundWork();
    return documentId;
  }

  async renewDocument(replacesId: string, overrides?: Partial<DocumentContent>) {
    const documentId = randomUUID();
    await this.wallet.renewDocument(documentId, this.createContent(overrides), replacesId);
    await flushBackgroundWork();
    return documentId;
  }

  /** Returns the form's submit function, which saves on top of the document as it is now. */
  openEditForm(documentId: string) {
    const document = this.getDocument(documentId);
    return async (changes: Partial<DocumentContent>) => {
      await this.wallet.editDocument(documentId, { ...document, ...changes }, document.revision);
      await flushBackgroundWork();
    };
  }

  editDocument(documentId: string, changes: Partial<DocumentContent>) {
    const submitForm = this.openEditForm(documentId);
    return submitForm(changes);
  }

  listDocuments() {
    return this.wallet.getSnapshot().documents;
  }

  getDocument(documentId: string) {
    const document = this.listDocuments().find(({ id }) => id === documentId);
    if (document === undefined) throw new Error(`Document ${documentId} is not in the snapshot`);
    return document;
  }

  listServerDocuments() {
    const { documents, files } = this.server.getDriverData(this.user.id);
    return documents.listDocuments().map((record) => ({
      ...record,
      pageLabels: record.files.map(({ id }) => readPageLabel(files.readFile(id))),
    }));
  }

  listStoredPageLabels() {
    return [...this.fileStorage.files.values()].map(readPageLabel);
  }

  listRequestTargets(method: MemoryRequest['method']) {
    return this.backend.requests
      .filter((request) => request.method === method)
      .map(({ target }) => target);
  }

  /** The server processes matching requests, but they resolve only after the returned call. */
  holdResponses(filter: Partial<MemoryRequest>) {
    let resolveRelease = () => {};
    const release = new Promise<void>((resolve) => (resolveRelease = resolve));
    const holdResponse: Fault = (sendRequest) => sendRequest().finally(() => release);
    const removeFault = this.backend.injectFault(holdResponse, filter);
    return async () => {
      removeFault();
      resolveRelease();
      await flushBackgroundWork();
    };
  }
}

export async function startPhone(server?: MemoryServer) {
  const phone = new TestPhone(server);
  await phone.signIn();
  return phone;
}
