import type { Clock } from '../../server/src/platform/clock';

/** Real time plus an offset, so the clock keeps running after it is set. */
export interface SettableClock extends Clock {
  set(instant: Date | string): void;
  advance(durationMs: number): void;
  getOffsetMs(): number;
  setOffsetMs(offsetMs: number): void;
}

export function createSettableClock(): SettableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
    getOffsetMs: () => offsetMs,
    setOffsetMs(newOffsetMs) {
      offsetMs = newOffsetMs;
    },
  };
}
