import { createEmitter } from '../../src/device/subscription';
import type { AppLifecycle, Clock, Network } from '../../src/device/system';

interface MemoryNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createMemoryNetwork(): MemoryNetwork {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    onChange: emitter.subscribe,
    setConnected(value) {
      isConnected = value;
      emitter.emit();
    },
  };
}

export interface MemoryLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createMemoryLifecycle(): MemoryLifecycle {
  const emitter = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onChange: emitter.subscribe,
    setForeground(value) {
      isForeground = value;
      emitter.emit();
    },
  };
}

/** Time changes only through these methods, and each change is a tick. */
export interface MemoryClock extends Clock {
  setTime(time: Date): void;
  advanceTime(milliseconds: number): void;
}

export function createMemoryClock(initialTime: Date): MemoryClock {
  const emitter = createEmitter();
  let epochMs = initialTime.getTime();

  function setTime(time: Date): void {
    epochMs = time.getTime();
    emitter.emit();
  }

  return {
    now: () => new Date(epochMs),
    onTick: emitter.subscribe,
    setTime,
    advanceTime: (milliseconds) => setTime(new Date(epochMs + milliseconds)),
  };
}
