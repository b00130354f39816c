import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { createEmitter, type Unsubscribe } from '../../device/subscription';
import { normalizeQueue } from './normalizeQueue';
import type { WalletState } from './walletState';
import type { WalletStorage } from './walletStorage';

type Transition = (state: WalletState) => WalletState | Promise<WalletState>;

/** Runs transitions one at a time. Both kinds reject when the queue cannot be written. */
export interface WalletStore {
  getState(): WalletState;
  subscribe(listener: () => void): Unsubscribe;
  /** Takes effect only once it is durable, so a failed write changes nothing. */
  commitLocalChange(transition: Transition): Promise<void>;
  /** Takes effect even if the write fails, because it has already happened on the server. */
  commitServerResult(transition: Transition): Promise<void>;
  /** Completes the transitions already requested, and rejects later ones. */
  close(): Promise<void>;
}

export async function openWalletStore(storage: WalletStorage): Promise<WalletStore> {
  const mutex = new Mutex();
  const changeEmitter = createEmitter();
  let state = await storage.readState();
  let storedCacheState = { cache: state.cache, hasServerList: state.hasServerList };
  let storedQueueState = { queue: state.queue, editRanges: state.editRanges };
  let isClosed = false;

  async function persistCache({ cache, hasServerList }: WalletState): Promise<void> {
    const cacheState = { cache, hasServerList };
    if (isEqual(cacheState, storedCacheState)) return;
    try {
      await storage.writeCache(cacheState);
      storedCacheState = cacheState;
    } catch {
      // The server has this data, so the failure must not block a save. The next commit retries.
    }
  }

  async function persistQueue({ queue, editRanges }: WalletState): Promise<void> {
    const queueState = { queue, editRanges };
    if (isEqual(queueState, storedQueueState)) return;
    await storage.writeQueue(queueState);
    storedQueueState = queueState;
  }

  /** The cache is first: after a crash between the writes, a sent operation is only repeated. */
  async function persistState(nextState: WalletState): Promise<void> {
    await persistCache(nextState);
    await persistQueue(nextState);
  }

  function setState(nextState: WalletState): void {
    state = nextState;
    changeEmitter.emit();
  }

  function runExclusive(task: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(() => {
      if (isClosed) throw new Error('The wallet is closed');
      return task();
    });
  }

  return {
    getState: () => state,
    subscribe: changeEmitter.subscribe,
    commitLocalChange: (transition) =>
      runExclusive(async () => {
        const nextState = normalizeQueue(await transition(state));
        await persistState(nextState);
        setState(nextState);
      }),
    commitServerResult: (transition) =>
      runExclusive(async () => {
        const nextState = normalizeQueue(await transition(state));
        try {
          await persistState(nextState);
        } finally {
          setState(nextState);
        }
      }),
    async close() {
      await mutex.runExclusive(() => {
        isClosed = true;
      });
    },
  };
}
