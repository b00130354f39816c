import type { DeleteScope, DocumentFields, DocumentRecord, ErrorCode } from '@vigenta/core';
import type { StoredFile } from '../api/backend';
import type { Unsubscribe } from '../device/subscription';

/** One file of a document or draft. The bytes behind a `fileName` never change. */
export interface Page extends StoredFile {
  /** Null until the file is attached to a document on the server. */
  fileId: string | null;
}

export interface WalletPage extends Page {
  /** False while the file is not in `FileStorage`. */
  isStored: boolean;
}

export interface DocumentContent extends DocumentFields {
  pages: Page[];
}

/** A failure that an automatic retry cannot resolve. */
export interface SyncFailure {
  code: ErrorCode | 'changed_remotely' | 'deleted_remotely' | 'local_file_missing';
  /** The page that caused the failure, if one did. */
  pageIndex: number | null;
}

/** `pageProgress` holds the uploaded fraction of each page, from 0 to 1. */
export type SyncState =
  | { status: 'synced' }
  | { status: 'waiting' | 'uploading'; pageProgress: number[] }
  | { status: 'failed'; pageProgress: number[]; failure: SyncFailure };

/** A document as the driver sees it: the server's record with the queued operations applied. */
export interface WalletDocument extends Omit<DocumentRecord, 'files'> {
  pages: WalletPage[];
  sync: SyncState;
}

export interface WalletSnapshot {
  /** `ready` once a server list is known, from the cache or the network. */
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Current and archived versions. An unchanged document keeps its object identity. */
  documents: WalletDocument[];
  queuedOperationCount: number;
}

/** One account's documents. Each write resolves once it is durable on the phone, without the network. */
export interface Wallet {
  getSnapshot(): WalletSnapshot;
  subscribe(listener: () => void): Unsubscribe;
  /** The caller supplies `documentId`, so saving the same draft twice adds one document. */
  addDocument(documentId: string, content: DocumentContent): Promise<void>;
  renewDocument(documentId: string, content: DocumentContent, replacesId: string): Promise<void>;
  /** `baseRevision` is the document's `revision` when the form opened. */
  editDocument(documentId: string, content: DocumentContent, baseRevision: number): Promise<void>;
  deleteDocument(documentId: string, scope: DeleteScope): Promise<void>;
  /** Sends a failed document again. After a conflict, this phone's version replaces the server's. */
  resubmitDocument(documentId: string): Promise<void>;
  /** Drops a failed document's queued operations, which leaves the server's version, if any. */
  discardChanges(documentId: string): Promise<void>;
  /** Sends the queue and fetches the server's list now. Never rejects. */
  syncNow(): Promise<void>;
}
