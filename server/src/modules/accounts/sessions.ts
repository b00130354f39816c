import { randomUUID } from 'node:crypto';
import type { Session, User } from '@vigenta/core';
import { LessThan, LessThanOrEqual, type EntityManager } from 'typeorm';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { definePreparedQuery } from '../../platform/database/preparedQuery';
import { RequestError } from '../../platform/errors';
import type { Caller } from '../../platform/http/route';
import { SessionEntity, UserEntity } from './entities';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const SESSION_LIFETIME_MS = 365 * DAY_MS;

type RefreshClaims = { sessionId: string; generation: number };

const selectSession = definePreparedQuery('select_session', 'SELECT FROM sessions WHERE id = $1');

function createUnauthorizedError(tokenName: string): RequestError {
  return new RequestError('unauthorized', `The ${tokenName} is missing, expired or revoked.`);
}

async function issueTokens(
  { tokenSigner }: Context,
  { id, email, role }: User,
  refreshClaims: RefreshClaims,
): Promise<Session> {
  const caller = { userId: id, sessionId: refreshClaims.sessionId, role } satisfies Caller;
  return {
    accessToken: await tokenSigner.sign('access', caller, ACCESS_TOKEN_LIFETIME_MS),
    refreshToken: await tokenSigner.sign('refresh', refreshClaims, SESSION_LIFETIME_MS),
    user: { id, email, role },
  };
}

export async function createSession(
  context: Context,
  manager: EntityManager,
  user: User,
): Promise<Session> {
  const session = {
    id: randomUUID(),
    userId: user.id,
    generation: 1,
    refreshedAt: context.clock.now(),
  };
  await manager.insert(SessionEntity, session);
  return issueTokens(context, user, { sessionId: session.id, generation: session.generation });
}

/** A refresh token works until its successor is used, because the reply with the successor can be lost. */
export async function refreshSession(context: Context, refreshToken: string): Promise<Session> {
  const claims = await context.tokenSigner.verify<RefreshClaims>('refresh', refreshToken);
  if (claims === null) throw createUnauthorizedError('refresh token');
  const { sessionId } = claims;
  const generation = claims.generation + 1;

  return context.database.transaction(async (manager) => {
    const { affected } = await manager.update(
      SessionEntity,
      { id: sessionId, generation: LessThanOrEqual(generation) },
      { generation, refreshedAt: context.clock.now() },
    );
    if (affected === 0) throw createUnauthorizedError('refresh token');
    const { userId } = await manager.findOneByOrFail(SessionEntity, { id: sessionId });
    const user = await manager.findOneByOrFail(UserEntity, { id: userId });
    return issueTokens(context, user, { sessionId, generation });
  });
}

export async function revokeSession(
  { database, tokenSigner }: Context,
  refreshToken: string,
): Promise<void> {
  const claims = await tokenSigner.verify<RefreshClaims>('refresh', refreshToken);
  if (claims !== null) await database.manager.delete(SessionEntity, { id: claims.sessionId });
}

/** Reads the session on every request, so that revoking it ends access at once. */
export async function authenticateCaller(
  { database, tokenSigner }: Context,
  accessToken: string,
): Promise<Caller> {
  const caller = await tokenSigner.verify<Caller>('access', accessToken);
  if (caller === null) throw createUnauthorizedError('access token');
  const sessions = await selectSession(database.manager, [caller.sessionId]);
  if (sessions.length === 0) throw createUnauthorizedError('access token');
  return caller;
}

export async function deleteExpiredSessions({ database, clock }: Context): Promise<void> {
  const refreshedAt = LessThan(addMilliseconds(clock.now(), -SESSION_LIFETIME_MS));
  await database.manager.delete(SessionEntity, { refreshedAt });
}
