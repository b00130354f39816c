import { expect, it, onTestFinished, vi } from 'vitest';
import { setUpSuiteServer } from '../../../test/support/suiteServer';
import { enqueueJob, startJobRunner } from './jobs';

const BACKLOG_SIZE = 10;
const server = setUpSuiteServer();

it('runs a scheduled job ahead of a backlog of requested runs', async () => {
  const finishCallbacks: (() => void)[] = [];
  const slowJob = {
    name: 'slow_job',
    run: vi.fn(() => new Promise<void>((resolve) => finishCallbacks.push(resolve))),
  };
  const scheduledJob = { name: 'scheduled_job', cronPattern: '0 0 1 1 *', run: vi.fn() };
  for (let index = 0; index < BACKLOG_SIZE; index++) {
    await enqueueJob(server.context.database.manager, slowJob);
  }
  const runner = await startJobRunner(server.context, [slowJob, scheduledJob]);
  onTestFinished(() => {
    slowJob.run.mockResolvedValue();
    finishCallbacks.forEach((finishRun) => finishRun());
    return runner.stop();
  });

  const [finishFirstRun] = finishCallbacks;
  finishFirstRun();

  await vi.waitFor(() => expect(scheduledJob.run).toHaveBeenCalled(), 10_000);
});
