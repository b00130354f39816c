import isEqual from 'fast-deep-equal';
import { createEmitter } from '../../device/subscription';
import type { SyncState, Wallet, WalletDocument, WalletSnapshot } from '../walletTypes';
import type { PageStore } from './pageStore';
import { projectDocuments, type ProjectedDocument } from './projectDocuments';
import type { SyncEngine } from './syncEngine';
import { findFileId, listSaves } from './walletState';
import type { WalletStore } from './walletStore';

/** Limits how often upload progress and completed downloads cause a render. */
const THROTTLE_INTERVAL_MS = 200;

interface SnapshotSources {
  store: WalletStore;
  pageStore: PageStore;
  syncEngine: SyncEngine;
}

function getSyncState(
  { store, syncEngine }: SnapshotSources,
  document: ProjectedDocument,
): SyncState {
  const [nextSave] = listSaves(store.getState().queue, document.id);
  if (nextSave === undefined) return { status: 'synced' };

  const progress = syncEngine.getProgress(nextSave.id);
  const pageProgress = document.pages.map(({ fileName }) =>
    findFileId(nextSave.pages, fileName) === null ? (progress?.[fileName] ?? 0) : 1,
  );
  if (nextSave.failure !== null)
    return { status: 'failed', pageProgress, failure: nextSave.failure };
  return { status: progress === null ? 'waiting' : 'uploading', pageProgress };
}

function getLoadStatus({ store, syncEngine }: SnapshotSources): WalletSnapshot['loadStatus'] {
  if (store.getState().hasServerList) return 'ready';
  return syncEngine.hasListRequestFailed() ? 'failed' : 'loading';
}

function reuseIfEqual<T>(previous: T | undefined, next: T): T {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}

function buildSnapshot(
  sources: SnapshotSources,
  previousDocuments: WalletDocument[],
): WalletSnapshot {
  const { store, pageStore } = sources;
  const previousById = new Map(previousDocuments.map((document) => [document.id, document]));
  const documents = projectDocuments(store.getState()).map((document) =>
    reuseIfEqual(previousById.get(document.id), {
      ...document,
      pages: document.pages.map((page) => ({
        ...page,
        isStored: pageStore.isStored(page.fileName),
      })),
      sync: getSyncState(sources, document),
    }),
  );
  return {
    loadStatus: getLoadStatus(sources),
    documents: reuseIfEqual(previousDocuments, documents),
    queuedOperationCount: store.getState().queue.length,
  };
}

export function createSnapshotPublisher(
  sources: SnapshotSources,
  closeSignal: AbortSignal,
): Pick<Wallet, 'getSnapshot' | 'subscribe'> {
  const changeEmitter = createEmitter();
  let snapshot = buildSnapshot(sources, []);
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function publishSnapshot(): void {
    if (closeSignal.aborted) return;
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    const nextSnapshot = buildSnapshot(sources, snapshot.documents);
    if (isEqual(snapshot, nextSnapshot)) return;
    snapshot = nextSnapshot;
    changeEmitter.emit();
  }

  function scheduleSnapshot(): void {
    if (!closeSignal.aborted) throttleTimer ??= setTimeout(publishSnapshot, THROTTLE_INTERVAL_MS);
  }

  sources.store.subscribe(publishSnapshot);
  sources.syncEngine.onStatusChange(publishSnapshot);
  sources.syncEngine.onProgress(scheduleSnapshot);
  sources.pageStore.subscribe(scheduleSnapshot);
  closeSignal.addEventListener('abort', () => clearTimeout(throttleTimer));

  return { getSnapshot: () => snapshot, subscribe: changeEmitter.subscribe };
}
