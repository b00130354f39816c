import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `task` without overlap. All calls made during a run share the next
 * run, so each caller awaits a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
