import {
  copyFileIds,
  isChainStart,
  isSave,
  listDocumentIds,
  listSaves,
  type Operation,
  type SaveOperation,
  type WalletState,
} from './walletState';

/** A later edit may have corrected what the server refused, so its content is sent instead. */
function replaceFailedSave(queue: Operation[], failedSave: SaveOperation): Operation[] {
  const laterSaves = listSaves(queue, failedSave.documentId).filter((save) => save !== failedSave);
  const latestSave = laterSaves.at(-1);
  if (latestSave === undefined) return queue;

  const replacement: SaveOperation = {
    ...failedSave,
    fields: latestSave.fields,
    pages: copyFileIds(latestSave.pages, failedSave.pages),
    queuedAt: latestSave.queuedAt,
    failure: null,
  };
  return queue
    .filter((operation) => !laterSaves.some((save) => save === operation))
    .map((operation) => (operation === failedSave ? replacement : operation));
}

/** The chain changes when a renewed version is removed, or a document first appears in the cache. */
function assignChainIds({ cache, queue }: WalletState): Operation[] {
  const chainIdByDocumentId = new Map(cache.map(({ record }) => [record.id, record.chainId]));

  return queue.map((operation) => {
    const [knownChainId] = listDocumentIds(operation).flatMap(
      (id) => chainIdByDocumentId.get(id) ?? [],
    );
    const chainId =
      knownChainId ?? (isChainStart(operation) ? operation.documentId : operation.chainId);
    if (isSave(operation)) chainIdByDocumentId.set(operation.documentId, chainId);
    return { ...operation, chainId };
  });
}

/**
 * Restores the queue's invariants after a transition: a failed save is the only save of its
 * document, and each operation has the `chainId` that its document has or will have on the server.
 */
export function normalizeQueue(state: WalletState): WalletState {
  const failedSaves = state.queue.filter(isSave).filter((save) => save.failure !== null);
  const queue = failedSaves.reduce(replaceFailedSave, state.queue);
  return { ...state, queue: assignChainIds({ ...state, queue }) };
}
