import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { getErrorCode } from './errors';

/** Omits the message: PostgreSQL and SMTP errors quote query parameters and addresses in it. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackFrames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm);
  return { type: error.name, code: getErrorCode(error), stackFrames };
}

/** Log an error as `{ error }`, so that the allow-list above applies to it. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/**
 * Keeps the process running after an unhandled rejection. graphile-worker does not await the write
 * that ends a job, which rejects while PostgreSQL is down.
 */
export function logUnhandledRejections(logger: Logger): void {
  process.on('unhandledRejection', (error) => logger.error({ error }, 'unhandled rejection'));
}
