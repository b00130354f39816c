import path from 'node:path';
import pLimit, { type LimitFunction } from 'p-limit';
import { Piscina } from 'piscina';
import { RequestError } from './errors';

export interface WorkerPoolDefinition {
  /** From `resolveWorkerUrl`. */
  workerUrl: string;
  threadCount: number;
  maxQueueLength: number;
  /** Covers the wait in the queue and the task. A thread that exceeds it is terminated. */
  timeoutMs: number;
  /** An idle thread exits after this time and frees its memory. */
  idleTimeoutMs: number;
}

interface Pool {
  threads: Piscina;
  /** Piscina replaces a terminated thread only on the next submission, so tasks wait here instead. */
  queue: LimitFunction;
}

/** A pool starts on first use and replaces a thread that crashed. */
export interface WorkerPools {
  /**
   * Calls the worker module's export `taskName` with `input`.
   * Throws `service_unavailable` when the queue is full or the timeout expires.
   */
  run<Task extends (input: never) => unknown>(
    definition: WorkerPoolDefinition,
    taskName: string,
    input: Parameters<Task>[0],
  ): Promise<Awaited<ReturnType<Task>>>;
  close(): Promise<void>;
}

/**
 * Locates the module `workerName` beside `importerUrl`. That holds for the build too, which emits
 * every `*Worker.ts` beside main.js.
 */
export function resolveWorkerUrl(importerUrl: string, workerName: string): string {
  return new URL(`${workerName}${path.extname(importerUrl)}`, importerUrl).href;
}

function createThreads({ workerUrl, threadCount, idleTimeoutMs }: WorkerPoolDefinition): Piscina {
  const loaderUrl = new URL('registerTypeScript.js', import.meta.url).href;
  return new Piscina({
    filename: workerUrl,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: idleTimeoutMs,
    execArgv: workerUrl.endsWith('.ts') ? ['--import', loaderUrl] : [],
  });
}

export function createWorkerPools(onThreadError: (error: unknown) => void): WorkerPools {
  const pools = new Map<WorkerPoolDefinition, Pool>();

  function getPool(definition: WorkerPoolDefinition): Pool {
    const pool = pools.get(definition) ?? {
      threads: createThreads(definition).on('error', onThreadError),
      queue: pLimit(definition.threadCount),
    };
    pools.set(definition, pool);
    return pool;
  }

  return {
    async run(definition, taskName, input) {
      const { threads, queue } = getPool(definition);
      if (
        queue.activeCount + queue.pendingCount >=
        definition.threadCount + definition.maxQueueLength
      ) {
        throw new RequestError('service_unavailable', `The queue for ${taskName} is full.`);
      }
      const signal = AbortSignal.timeout(definition.timeoutMs);
      try {
        return await queue(() => threads.run(input, { name: taskName, signal }));
      } catch (error) {
        if (!signal.aborted) throw error;
        throw new RequestError(
          'service_unavailable',
          `${taskName} exceeded its timeout of ${definition.timeoutMs} ms.`,
        );
      }
    },
    async close() {
      await Promise.all([...pools.values()].map(({ threads }) => threads.destroy()));
    },
  };
}
