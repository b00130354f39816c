import { createHmac, randomInt } from 'node:crypto';
import { OTP_LENGTH, OTP_LIFETIME_MINUTES, OTP_MAX_ATTEMPTS } from '@vigenta/core';
import { LessThan, MoreThan, type EntityManager } from 'typeorm';
import { addMilliseconds, MINUTE_MS } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { OneTimeCodeEntity } from './entities';

/** Keyed, because a plain hash of six digits is reversed by trying them all. */
function hashCode({ settings }: Context, email: string, code: string): string {
  return createHmac('sha256', settings.tokenSecret).update(`code:${email}:${code}`).digest('hex');
}

/** Replaces any earlier code for `email`. */
export async function issueCode(
  context: Context,
  manager: EntityManager,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
  const row = {
    email,
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(context.clock.now(), OTP_LIFETIME_MINUTES * MINUTE_MS),
  };
  await manager.upsert(OneTimeCodeEntity, row, ['email']);
  return code;
}

/** Returns whether `code` was valid. Conditional writes keep both limits exact for parallel tries. */
export async function consumeCode(context: Context, email: string, code: string): Promise<boolean> {
  const { manager } = context.database;
  const attempt = await manager.increment(
    OneTimeCodeEntity,
    { email, attemptCount: LessThan(OTP_MAX_ATTEMPTS), expiresAt: MoreThan(context.clock.now()) },
    'attemptCount',
    1,
  );
  if (attempt.affected === 0) return false;
  const codeHash = hashCode(context, email, code);
  const deletion = await manager.delete(OneTimeCodeEntity, { email, codeHash });
  return deletion.affected === 1;
}

export async function deleteExpiredCodes({ database, clock }: Context): Promise<void> {
  await database.manager.delete(OneTimeCodeEntity, { expiresAt: LessThan(clock.now()) });
}
