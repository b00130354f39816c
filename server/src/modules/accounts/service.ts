import {
  DEFAULT_NOTIFICATION_PREFS,
  type OtpRequest,
  type OtpVerifyRequest,
  type Session,
  type SignInRequest,
} from '@vigenta/core';
import type { Context } from '../../platform/context';
import { RequestError } from '../../platform/errors';
import { enqueueMail } from '../../platform/mail/outbox';
import { purgeDeletedFiles } from '../files/deletion';
import { getPrefs } from '../notifications/prefs';
import { cancelDriverReminders } from '../reminders/schedule';
import { composeCodeMail, composeNoAccountMail, type CodePurpose } from './accountMail';
import { SessionEntity, UserEntity } from './entities';
import { consumeCode, issueCode } from './oneTimeCodes';
import { hashPassword, verifyPassword } from './passwords';
import { CODES_PER_EMAIL, PASSWORD_ATTEMPTS_PER_EMAIL } from './rateLimits';
import { createSession } from './sessions';
import { createUser, deleteUser, runWithUserLock } from './users';

function createCredentialsError(): RequestError {
  return new RequestError('invalid_credentials', 'The e-mail or the password is incorrect.');
}

/** Only the mail, never the response, tells whether the address has an account. */
export async function requestCode(
  context: Context,
  purpose: CodePurpose,
  request: OtpRequest,
): Promise<void> {
  const { email } = request;
  await context.rateLimiter.consume(CODES_PER_EMAIL, email);
  await context.database.transaction(async (manager) => {
    const user = await manager.findOneBy(UserEntity, { email });
    const prefs = user ? await getPrefs(manager, user.id) : DEFAULT_NOTIFICATION_PREFS;
    const language = request.language ?? prefs.language;
    // Completing a sign-up for an existing account replaces its password, so the mail says that.
    const mailPurpose = user && purpose === 'signUp' ? 'passwordReset' : purpose;
    const content =
      user || purpose === 'signUp'
        ? composeCodeMail(await issueCode(context, manager, email), mailPurpose, language)
        : composeNoAccountMail(language);
    await enqueueMail(manager, { ...content, recipient: email, documentId: null });
  });
}

/** Creates the account if there is none. A `password` replaces the old one and ends every session. */
export async function signInWithCode(
  context: Context,
  { email, code, password }: OtpVerifyRequest,
): Promise<Session> {
  if (!(await consumeCode(context, email, code))) {
    throw new RequestError('invalid_code', 'The code is incorrect, expired or already used.');
  }
  await context.rateLimiter.reset(PASSWORD_ATTEMPTS_PER_EMAIL, email);
  const passwordHash = password === undefined ? null : await hashPassword(password);

  return context.database.transaction(async (manager) => {
    const user =
      (await manager.findOneBy(UserEntity, { email })) ??
      (await createUser(manager, { email, role: 'driver', createdAt: context.clock.now() }));
    if (passwordHash !== null) {
      await manager.update(UserEntity, { id: user.id }, { passwordHash });
      await manager.delete(SessionEntity, { userId: user.id });
    }
    return createSession(context, manager, user);
  });
}

export async function signInWithPassword(
  context: Context,
  { email, password }: SignInRequest,
): Promise<Session> {
  const { database, rateLimiter } = context;
  await rateLimiter.consume(PASSWORD_ATTEMPTS_PER_EMAIL, email);
  const user = await database.manager.findOneBy(UserEntity, { email });
  const isPasswordValid = await verifyPassword(user?.passwordHash ?? null, password);
  if (user === null || !isPasswordValid) throw createCredentialsError();
  await rateLimiter.reset(PASSWORD_ATTEMPTS_PER_EMAIL, email);

  return runWithUserLock(database, user.id, async (manager) => {
    // A password reset can commit while the old password is being verified.
    const { passwordHash } = await manager.findOneByOrFail(UserEntity, { id: user.id });
    if (passwordHash !== user.passwordHash) throw createCredentialsError();
    return createSession(context, manager, user);
  });
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await runWithUserLock(context.database, userId, async (manager) => {
    await cancelDriverReminders(context, manager, userId);
    await deleteUser(manager, await manager.findOneByOrFail(UserEntity, { id: userId }));
  });
  await purgeDeletedFiles(context);
}
