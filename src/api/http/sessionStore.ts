import type { Session, User } from '@vigenta/core';
import { Mutex } from 'async-mutex';
import type { Keystore } from '../../device/storage';
import { createEmitter, type Unsubscribe } from '../../device/subscription';
import { ApiError } from '../apiError';

const FORMAT_VERSION = 1;

export interface Tokens extends Pick<Session, 'accessToken' | 'refreshToken'> {
  user: Pick<User, 'id'>;
}

/**
 * Holds both tokens in one keystore entry. The generation changes whenever a session starts or
 * ends. A method that receives an older one fails with `unauthorized`, so work that began under
 * one account cannot read or overwrite the tokens of the next.
 */
export interface SessionStore {
  getGeneration(): number;
  assertGeneration(generation: number): void;
  getTokens(generation: number): Promise<Tokens>;
  replaceTokens(generation: number, tokens: Tokens): Promise<void>;
  expireSession(generation: number): Promise<void>;
  startSession(tokens: Tokens): Promise<void>;
  resumeSession(userId: string): void;
  /** Resolves to the removed tokens. Does not notify `onExpired` listeners. */
  endSession(): Promise<Tokens | null>;
  onExpired(listener: () => void): Unsubscribe;
}

export function createSessionStore(keystore: Keystore): SessionStore {
  const mutex = new Mutex();
  const expiryEmitter = createEmitter();
  let currentGeneration = 0;
  let cachedTokens: Tokens | null = null;
  let isSignedOut = false;
  let expectedUserId: string | null = null;

  /** A keystore failure is temporary, so it is reported with a code that callers retry. */
  async function accessKeystore<T>(task: () => Promise<T>): Promise<T> {
    try {
      return await mutex.runExclusive(task);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError('service_unavailable', 'The keystore is locked or unavailable');
    }
  }

  function assertGeneration(generation: number): void {
    if (generation !== currentGeneration) {
      throw new ApiError('unauthorized', 'The session that started this request has ended');
    }
  }

  async function readTokens(): Promise<Tokens | null> {
    if (cachedTokens === null) {
      const secret = await keystore.readSecret();
      cachedTokens = secret === null ? null : (JSON.parse(secret) as Tokens);
    }
    return cachedTokens;
  }

  async function writeTokens({ accessToken, refreshToken, user }: Tokens): Promise<void> {
    const tokens = { accessToken, refreshToken, user: { id: user.id } };
    await keystore.writeSecret(JSON.stringify({ formatVersion: FORMAT_VERSION, ...tokens }));
    cachedTokens = tokens;
  }

  async function deleteTokens(): Promise<void> {
    await keystore.deleteSecret();
    cachedTokens = null;
    currentGeneration += 1;
  }

  return {
    getGeneration: () => currentGeneration,
    assertGeneration,
    getTokens: (generation) =>
      accessKeystore(async () => {
        assertGeneration(generation);
        const tokens = await readTokens();
        const isExpectedUser = expectedUserId === null || expectedUserId === tokens?.user.id;
        if (tokens !== null && isExpectedUser) return tokens;
        if (!isSignedOut) expiryEmitter.emit();
        throw new ApiError('unauthorized', 'The keystore holds no tokens of this account');
      }),
    replaceTokens: (generation, tokens) =>
      accessKeystore(async () => {
        assertGeneration(generation);
        await writeTokens(tokens);
      }),
    expireSession: (generation) =>
      accessKeystore(async () => {
        assertGeneration(generation);
        await deleteTokens();
        expiryEmitter.emit();
      }),
    startSession: (tokens) =>
      accessKeystore(async () => {
        await writeTokens(tokens);
        currentGeneration += 1;
        isSignedOut = false;
        expectedUserId = tokens.user.id;
      }),
    resumeSession(userId) {
      expectedUserId = userId;
    },
    endSession: () =>
      accessKeystore(async () => {
        // An entry that can no longer be decrypted must not prevent sign-out.
        const tokens = await readTokens().catch(() => null);
        await deleteTokens();
        isSignedOut = true;
        return tokens;
      }),
    onExpired: expiryEmitter.subscribe,
  };
}
