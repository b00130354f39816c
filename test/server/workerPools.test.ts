import { expect, it, onTestFinished } from 'vitest';
import { createWorkerPools, resolveWorkerUrl } from '../../server/src/platform/workerPools';

function createPool() {
  const pools = createWorkerPools(() => {});
  onTestFinished(pools.close);
  const definition = {
    workerUrl: resolveWorkerUrl(import.meta.url, 'faultyWorker'),
    threadCount: 1,
    maxQueueLength: 1,
    timeoutMs: 30_000,
    idleTimeoutMs: 30_000,
  };
  return { definition, runTask: (taskName: string) => pools.run(definition, taskName, 'input') };
}

it('terminates a task at its timeout and runs the next one', async () => {
  const { definition, runTask } = createPool();
  await runTask('echoInput');
  definition.timeoutMs = 100;
  const blockedTask = runTask('blockForever');
  definition.timeoutMs = 30_000;
  const nextTask = runTask('echoInput');
  await expect(blockedTask).rejects.toMatchObject({ code: 'service_unavailable' });
  expect(await nextTask).toBe('input');
});

it('runs the queued task after a thread crashes', async () => {
  const { runTask } = createPool();
  const results = await Promise.allSettled([runTask('exitThread'), runTask('echoInput')]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'input' }]);
});

it('refuses a task when the queue is full', async () => {
  const { runTask } = createPool();
  const results = await Promise.allSettled([
    runTask('echoInput'),
    runTask('echoInput'),
    runTask('echoInput'),
  ]);
  expect(results).toMatchObject([
    { value: 'input' },
    { value: 'input' },
    { reason: { code: 'service_unavailable' } },
  ]);
});
