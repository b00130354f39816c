const MIN_RETRY_DELAY_MS = 2_000;

/** A signal can return without a connectivity event, and a save must then sync within a minute. */
const MAX_RETRY_DELAY_MS = 20_000;

interface RetryTimer {
  /** Does nothing while a retry is scheduled. Each retry doubles the delay of the next. */
  scheduleRetry(): void;
  /** Cancels the scheduled retry and restores the minimum delay. */
  resetBackoff(): void;
}

export function createRetryTimer(onRetry: () => void, closeSignal: AbortSignal): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = MIN_RETRY_DELAY_MS;

  function resetBackoff(): void {
    clearTimeout(timer);
    timer = undefined;
    delayMs = MIN_RETRY_DELAY_MS;
  }

  function scheduleRetry(): void {
    if (timer !== undefined || closeSignal.aborted) return;
    timer = setTimeout(() => {
      timer = undefined;
      delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
      onRetry();
    }, delayMs);
  }

  closeSignal.addEventListener('abort', resetBackoff);
  return { scheduleRetry, resetBackoff };
}
