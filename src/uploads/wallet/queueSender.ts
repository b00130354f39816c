import { createEmitter, type Unsubscribe } from '../../device/subscription';
import type { Network } from '../../device/system';
import { sendOperation, type SendDependencies } from './sendOperation';
import { isSave, type Operation } from './walletState';

/** A long upload leaves a connection for other saves, and a weak link is not divided further. */
const MAX_CONCURRENT_ATTEMPTS = 2;

interface QueueSenderOptions extends SendDependencies {
  network: Network;
  closeSignal: AbortSignal;
  scheduleRetry: () => void;
}

/** The uploaded fraction of each file, by file name. */
export type UploadProgress = Record<string, number>;

interface Attempt {
  chainId: string;
  controller: AbortController;
  /** Null until a retry transfers data, so that retries without a signal stay `waiting`. */
  progress: UploadProgress | null;
}

/** Sends each operation when it reaches the head of its chain. */
export interface QueueSender {
  /** Also retries the operations that had a transient error. Resolves when no attempt is active. */
  sendQueue(): Promise<void>;
  /** Null unless the operation is being uploaded. */
  getProgress(operationId: string): UploadProgress | null;
  onProgress(listener: () => void): Unsubscribe;
  /** Fires when an attempt starts or ends. */
  onAttemptChange(listener: () => void): Unsubscribe;
}

/** Returns the first operation of each chain, unless it has failed. */
function listSendableOperations(queue: Operation[]): Operation[] {
  const headByChainId = new Map<string, Operation>();
  for (const operation of queue) {
    if (!headByChainId.has(operation.chainId)) headByChainId.set(operation.chainId, operation);
  }
  return [...headByChainId.values()].filter((head) => !isSave(head) || head.failure === null);
}

export function createQueueSender({
  network,
  closeSignal,
  scheduleRetry,
  ...dependencies
}: QueueSenderOptions): QueueSender {
  const { store } = dependencies;
  const progressEmitter = createEmitter();
  const attemptEmitter = createEmitter();
  const attemptByOperationId = new Map<string, Attempt>();
  const pendingAttempts = new Set<Promise<void>>();
  const errorCountByOperationId = new Map<string, number>();
  const deferredOperationIds = new Set<string>();

  function getErrorCount({ id }: Operation): number {
    return errorCountByOperationId.get(id) ?? 0;
  }

  function canStartAttempt({ id, chainId }: Operation): boolean {
    const attempts = [...attemptByOperationId.values()];
    return (
      attempts.length < MAX_CONCURRENT_ATTEMPTS &&
      !attempts.some((attempt) => attempt.chainId === chainId) &&
      !deferredOperationIds.has(id)
    );
  }

  async function runAttempt(operation: Operation): Promise<void> {
    const attempt: Attempt = {
      chainId: operation.chainId,
      controller: new AbortController(),
      progress: getErrorCount(operation) === 0 ? {} : null,
    };
    const onPageProgress = (fileName: string, fraction: number): void => {
      attempt.progress = { ...attempt.progress, [fileName]: fraction };
      progressEmitter.emit();
    };
    attemptByOperationId.set(operation.id, attempt);
    attemptEmitter.emit();
    try {
      const { signal } = attempt.controller;
      await sendOperation({ ...dependencies, signal, onPageProgress }, operation);
      errorCountByOperationId.delete(operation.id);
    } catch {
      errorCountByOperationId.set(operation.id, getErrorCount(operation) + 1);
      deferredOperationIds.add(operation.id);
      scheduleRetry();
    }
    attemptByOperationId.delete(operation.id);
    startAttempts();
    attemptEmitter.emit();
  }

  function startAttempts(): void {
    const operations = listSendableOperations(store.getState().queue);
    if (closeSignal.aborted || operations.length === 0) return;
    if (!network.isConnected()) return scheduleRetry();
    // Operations that keep timing out go last, so they cannot occupy every connection.
    operations.sort((first, second) => getErrorCount(first) - getErrorCount(second));
    for (const operation of operations) {
      if (!canStartAttempt(operation)) continue;
      const pendingAttempt = runAttempt(operation).finally(() =>
        pendingAttempts.delete(pendingAttempt),
      );
      pendingAttempts.add(pendingAttempt);
    }
  }

  /** A state change can remove an active operation or move it to another chain. */
  function reconcileAttempts(): void {
    for (const [operationId, attempt] of attemptByOperationId) {
      const operation = store.getState().queue.find(({ id }) => id === operationId);
      if (operation === undefined) attempt.controller.abort();
      else attempt.chainId = operation.chainId;
    }
    startAttempts();
  }

  store.subscribe(reconcileAttempts);
  closeSignal.addEventListener('abort', () => {
    attemptByOperationId.forEach(({ controller }) => controller.abort());
  });

  return {
    async sendQueue() {
      deferredOperationIds.clear();
      startAttempts();
      while (pendingAttempts.size > 0) await Promise.all([...pendingAttempts]);
    },
    getProgress: (operationId) => attemptByOperationId.get(operationId)?.progress ?? null,
    onProgress: progressEmitter.subscribe,
    onAttemptChange: attemptEmitter.subscribe,
  };
}
