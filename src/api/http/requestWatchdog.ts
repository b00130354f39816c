import type { Network } from '../../device/system';

export const STALL_TIMEOUT_MS = 30_000;

/** Upload progress counts bytes written to the socket buffer, which a slow link has yet to send. */
export const UPLOAD_RESPONSE_TIMEOUT_MS = 90_000;

interface RequestWatchdog {
  signal: AbortSignal;
  restartTimer(timeoutMs: number): void;
  dispose(): void;
}

/**
 * Aborts `signal` when the timer expires, the device disconnects or `callerSignal` aborts. The
 * `timeout` option of axios is unsuitable: it limits the whole transfer, even one that progresses.
 */
export function startRequestWatchdog(
  network: Network,
  callerSignal: AbortSignal | undefined,
): RequestWatchdog {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  let isDisposed = false;

  const unsubscribeFromNetwork = network.onChange(() => {
    if (!network.isConnected()) abortRequest();
  });
  callerSignal?.addEventListener('abort', abortRequest);
  if (callerSignal?.aborted) abortRequest();

  return {
    signal: controller.signal,
    restartTimer(timeoutMs) {
      clearTimeout(timer);
      // axios throttles progress events, so the last one can follow the response.
      if (!isDisposed) timer = setTimeout(abortRequest, timeoutMs);
    },
    dispose() {
      isDisposed = true;
      clearTimeout(timer);
      unsubscribeFromNetwork();
      callerSignal?.removeEventListener('abort', abortRequest);
    },
  };
}
