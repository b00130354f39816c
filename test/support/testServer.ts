import { createSettableClock } from '../../dev/server/settableClock';
import { cleanupJob, JOBS, reminderJob } from '../../server/src/jobs';
import { openContext } from '../../server/src/openContext';
import { createLogger } from '../../server/src/platform/logger';
import type { Settings } from '../../server/src/platform/settings';
import { startServer } from '../../server/src/server';
import { createTestEnvironment } from './testEnvironment';

interface TestServerOptions {
  /** The clock's starting instant. The default is the real time. */
  now?: Date | string;
  settings?: Partial<Settings>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the real server in this process. Queued mail is sent at once, but no job runs on a
 * schedule, so a test decides when reminders and the clean-up happen.
 */
export async function startTestServer(options: TestServerOptions = {}) {
  const environment = await createTestEnvironment();
  const clock = createSettableClock();
  if (options.now !== undefined) clock.set(options.now);
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const context = await openContext(
    { ...environment.settings, ...options.settings },
    clock,
    logger,
  );
  const unscheduledJobs = JOBS.map(({ name, run }) => ({ name, run }));
  const server = await startServer(context, unscheduledJobs);

  return {
    url: server.url,
    clock,
    mailbox: environment.mailbox,
    context,
    logLines,
    runReminderJob: () => reminderJob.run(context),
    runCleanupJob: () => cleanupJob.run(context),
    async stop() {
      await server.stop();
      await environment.destroy();
    },
  };
}
