import path from 'node:path';
import { JOBS, reminderJob } from '../../server/src/jobs';
import { openContext } from '../../server/src/openContext';
import { createLogger, logUnhandledRejections } from '../../server/src/platform/logger';
import { startServer } from '../../server/src/server';
import { seedDatabase } from '../seed/seedDatabase';
import { ensureDatabase } from './databases';
import { LOCAL_SETTINGS } from './localSettings';
import { startMailbox, type Mailbox } from './mailbox';
import { createSettableClock, type SettableClock } from './settableClock';

const DATABASE_NAME = 'vigenta_dev';
const DEFAULT_PORT = 3000;
const FILES_DIRECTORY = path.resolve(import.meta.dirname, '../../.dev-data/files');

export interface DevServer {
  url: string;
  clock: SettableClock;
  mailbox: Mailbox;
  runReminderJob(): Promise<void>;
  stop(): Promise<void>;
}

/** Rejects with a one-line message that names the remedy when PostgreSQL or the port is unavailable. */
export async function startDevServer(): Promise<DevServer> {
  const databaseUrl = await ensureDatabase(DATABASE_NAME);
  const mailbox = await startMailbox();
  const clock = createSettableClock();
  const settings = {
    ...LOCAL_SETTINGS,
    databaseUrl,
    smtpUrl: mailbox.url,
    filesDirectory: FILES_DIRECTORY,
    port: Number(process.env.PORT || DEFAULT_PORT),
  };
  const logger = createLogger(settings.logLevel);
  logUnhandledRejections(logger);
  const context = await openContext(settings, clock, logger);
  await seedDatabase(context);
  const server = await startServer(context, JOBS);

  return {
    url: server.url,
    clock,
    mailbox,
    runReminderJob: () => reminderJob.run(context),
    async stop() {
      await server.stop();
      await mailbox.stop();
    },
  };
}
