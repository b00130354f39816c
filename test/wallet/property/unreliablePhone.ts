import { vi } from 'vitest';
import { dropResponse, failRequest, type Fault } from '../../../dev/memory/faults';
import { TestPhone } from '../testPhone';
import type { RequestPlan } from './schedule';

const CRASH_WINDOW_MS = 5_000;

async function waitForLatency(latencyMs: number) {
  if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
}

function createOutcomeFault(outcome: RequestPlan['outcome']): Fault {
  if (outcome === 'delivered') return (sendRequest) => sendRequest();
  return outcome === 'response_lost' ? dropResponse() : failRequest(outcome);
}

/** A phone whose requests follow generated plans, and whose process can die between two writes. */
export class UnreliablePhone extends TestPhone {
  private appProcess = { remainingWriteCount: Infinity };
  private requestPlans: RequestPlan[];

  constructor(requestPlans: RequestPlan[]) {
    super();
    this.requestPlans = [...requestPlans];
    this.backend.injectFault(this.applyNextPlan);
    this.backend.injectFault(createOutcomeFault('delivered'), { method: 'signIn' });
  }

  private applyNextPlan: Fault = async (sendRequest, request) => {
    const sender = this.appProcess;
    const {
      outcome = 'delivered',
      requestLatencyMs = 0,
      responseLatencyMs = 0,
    } = this.requestPlans.shift() ?? {};
    await waitForLatency(requestLatencyMs);
    const fault = createOutcomeFault(
      sender.remainingWriteCount > 0 ? outcome : 'network_unavailable',
    );
    return fault(sendRequest, request).finally(() => waitForLatency(responseLatencyMs));
  };

  override getWalletOptions() {
    const { appProcess, keyValueStorage, fileStorage } = this;
    function guardWrite<Args extends unknown[]>(write: (...args: Args) => Promise<void>) {
      return async (...args: Args) => {
        if (appProcess.remainingWriteCount === 0) throw new Error('The process has crashed');
        appProcess.remainingWriteCount -= 1;
        await write(...args);
      };
    }
    return {
      ...super.getWalletOptions(),
      keyValueStorage: {
        ...keyValueStorage,
        setItem: guardWrite(keyValueStorage.setItem),
        removeItem: guardWrite(keyValueStorage.removeItem),
      },
      fileStorage: {
        ...fileStorage,
        writeFile: guardWrite(fileStorage.writeFile),
        deleteFile: guardWrite(fileStorage.deleteFile),
      },
    };
  }

  override startApp() {
    this.appProcess.remainingWriteCount = 0;
    this.appProcess = { remainingWriteCount: Infinity };
    return super.startApp();
  }

  /** The process completes `remainingWriteCount` more storage writes, dies, and is started again. */
  async crashApp(remainingWriteCount: number) {
    this.appProcess.remainingWriteCount = remainingWriteCount;
    await vi.advanceTimersByTimeAsync(CRASH_WINDOW_MS);
    await this.restartApp();
  }

  removeAllFaults() {
    this.requestPlans = [];
    this.keyValueStorage.isFull = false;
    if (!this.network.isConnected()) this.network.setConnected(true);
  }
}
