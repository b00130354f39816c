import { useEffect, useState } from 'react';

/** A control that appears under the finger waits this long, so a double tap cannot press it. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Becomes true once `isStarted` has been true for `durationMs`, and then stays true. */
export function useHasElapsed(isStarted: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isStarted) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [isStarted, durationMs]);

  return hasElapsed;
}
