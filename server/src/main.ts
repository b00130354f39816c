import { once } from 'node:events';
import dotenv from 'dotenv';
import { JOBS } from './jobs';
import { openContext } from './openContext';
import { systemClock } from './platform/clock';
import { getErrorMessage } from './platform/errors';
import { createLogger, logUnhandledRejections } from './platform/logger';
import { loadSettings } from './platform/settings';
import { startServer } from './server';

try {
  dotenv.config({ quiet: true });
  const settings = loadSettings(process.env);
  const logger = createLogger(settings.logLevel);
  logUnhandledRejections(logger);
  const context = await openContext(settings, systemClock, logger);
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await startServer(context, JOBS);
  logger.info({ url: server.url }, 'listening');

  await shutdownSignal;
  logger.info('stopping');
  await server.stop();
} catch (error) {
  console.error(getErrorMessage(error));
  process.exit(1);
}
