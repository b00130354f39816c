import { createSettableClock } from '../../dev/server/settableClock';
import { closeContext, openContext } from '../../server/src/openContext';
import { createLogger } from '../../server/src/platform/logger';
import type { ServerBuild, ServerProcess } from './serverProcess';
import { createTestEnvironment } from './testEnvironment';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/**
 * One database, file directory and mailbox for instances of the built server. Factories accept it
 * as a server: they write through `context`, and their requests go to the newest instance.
 */
export async function createDeployment(build: ServerBuild) {
  const { settings, mailbox, destroy } = await createTestEnvironment();
  const clock = createSettableClock();
  const context = await openContext(settings, clock, createLogger('silent'));
  const instances: ServerProcess[] = [];
  const environment = {
    DATABASE_URL: settings.databaseUrl,
    DATABASE_POOL_SIZE: String(settings.databasePoolSize),
    SMTP_URL: settings.smtpUrl,
    MAIL_FROM: settings.mailFrom,
    FILES_DIR: settings.filesDirectory,
    TOKEN_SECRET: settings.tokenSecret,
    HOST: settings.host,
    PORT: '0',
    TRUST_PROXY: 'loopback',
  };

  return {
    context,
    clock,
    mailbox,
    environment,
    get url() {
      return instances.at(-1)!.url;
    },
    async startInstance(overrides: Record<string, string> = {}, wrapperCommand?: string[]) {
      const instance = await build.start({ ...environment, ...overrides }, wrapperCommand);
      instances.push(instance);
      return instance;
    },
    async destroy() {
      await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
      await closeContext(context);
      await destroy();
    },
  };
}
