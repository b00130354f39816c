import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import type { Clock } from './clock';
import type { FileStore } from './fileStore';
import type { MailTransport } from './mail/mailTransport';
import type { PushSender } from './pushSender';
import type { RateLimiter } from './rateLimiter';
import type { Settings } from './settings';
import type { TokenSigner } from './tokenSigner';
import type { WorkerPools } from './workerPools';

/** The dependencies that services receive as their first argument. */
export interface Context {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  database: DataSource;
  fileStore: FileStore;
  mailTransport: MailTransport;
  pushSender: PushSender;
  rateLimiter: RateLimiter;
  tokenSigner: TokenSigner;
  workerPools: WorkerPools;
}
