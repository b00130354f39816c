import type { Logger } from 'pino';
import { ENTITIES } from './entities';
import { createDatabasePushSender } from './modules/notifications/databasePushSender';
import type { Clock } from './platform/clock';
import type { Context } from './platform/context';
import { openDatabase } from './platform/database/connection';
import { openFileStore } from './platform/fileStore';
import { createMailTransport } from './platform/mail/mailTransport';
import { createRateLimiter } from './platform/rateLimiter';
import type { Settings } from './platform/settings';
import { createTokenSigner } from './platform/tokenSigner';
import { createWorkerPools } from './platform/workerPools';

export async function openContext(
  settings: Settings,
  clock: Clock,
  logger: Logger,
): Promise<Context> {
  const fileStore = await openFileStore(settings.filesDirectory);
  const database = await openDatabase({
    url: settings.databaseUrl,
    poolSize: settings.databasePoolSize,
    entities: ENTITIES,
  });
  return {
    settings,
    clock,
    logger,
    database,
    fileStore,
    mailTransport: createMailTransport(settings),
    pushSender: createDatabasePushSender(clock),
    rateLimiter: createRateLimiter(database, settings.tokenSecret),
    tokenSigner: await createTokenSigner(settings.tokenSecret, clock),
    workerPools: createWorkerPools((error) => logger.error({ error }, 'worker thread failed')),
  };
}

export async function closeContext({
  database,
  mailTransport,
  workerPools,
}: Context): Promise<void> {
  mailTransport.close();
  await workerPools.close();
  await database.destroy();
}
