import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { EntityManager } from 'typeorm';
import type { Context } from './context';

const MAX_ATTEMPTS = 4;
/** Scheduled runs have priority 0 and go first, so SMTP timeouts cannot delay the reminder job. */
const REQUESTED_RUN_PRIORITY = 1;

/**
 * A job carries no payload: it finds its work in the application's tables. graphile-worker keeps a
 * crashed worker's job locked for 4 hours, and this way the next run takes over that work.
 */
export interface Job {
  name: string;
  /** A job with a pattern also runs once at start. */
  cronPattern?: string;
  run(context: Context): Promise<void>;
}

interface JobRunner {
  stop(): Promise<void>;
}

/** Requests a run of `job` as soon as the transaction of `manager` commits. */
export async function enqueueJob(manager: EntityManager, job: Job): Promise<void> {
  await manager.query('SELECT graphile_worker.add_job($1, max_attempts => $2, priority => $3)', [
    job.name,
    MAX_ATTEMPTS,
    REQUESTED_RUN_PRIORITY,
  ]);
}

/**
 * graphile-worker caches the outcome of its first poll's task lookup, even a failure, after which it
 * never runs a job. Such a failure must therefore fail the start.
 */
function waitForFirstPoll(events: WorkerEvents): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) => reject(error));
  });
}

function createTask(context: Context, job: Job): Task {
  return async () => {
    try {
      await job.run(context);
    } catch (error) {
      context.logger.error({ error, job: job.name }, 'job failed');
      // graphile-worker logs and stores the message, and the original can hold personal data.
      throw new Error(`Job ${job.name} failed.`);
    }
  };
}

export async function startJobRunner(context: Context, jobs: Job[]): Promise<JobRunner> {
  const cronItems = jobs.flatMap(({ name, cronPattern }) =>
    cronPattern ? [{ task: name, match: cronPattern, options: { maxAttempts: 1 } }] : [],
  );
  const runner = await run({
    connectionString: context.settings.databaseUrl,
    concurrency: 3,
    maxPoolSize: 3,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(cronItems),
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') context.logger.warn({ source: 'graphile-worker' }, message);
    }),
  });
  await waitForFirstPoll(runner.events);
  for (const { task } of cronItems) await runner.addJob(task, {}, { maxAttempts: MAX_ATTEMPTS });
  return { stop: () => runner.stop() };
}
