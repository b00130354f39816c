import {
  OTP_LENGTH,
  OTP_LIFETIME_MINUTES,
  OTP_MAX_ATTEMPTS,
  type OtpVerifyRequest,
  type SignInRequest,
  type User,
} from '@vigenta/core';
import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../src/api/apiError';
import type { Clock } from '../../src/device/system';
import { SAMPLE_USERS } from './sampleUsers';

const OTP_LIFETIME_MS = OTP_LIFETIME_MINUTES * 60_000;

interface Account {
  user: User;
  password: string | undefined;
}

interface IssuedCode {
  code: string;
  expiresAt: number;
  attemptCount: number;
}

export interface MemorySession {
  user: User;
}

export interface AccountStore {
  hasAccount(email: string): boolean;
  issueCode(email: string): void;
  /** Returns the unused code that a real server would have mailed to `email`. */
  getIssuedCode(email: string): string | undefined;
  verifyCode(request: OtpVerifyRequest): MemorySession;
  signIn(request: SignInRequest): MemorySession;
  isSessionValid(session: MemorySession): boolean;
  revokeSessions(email: string): void;
  deleteAccount(email: string): void;
}

export function createAccountStore(clock: Clock): AccountStore {
  const accountByEmail = new Map<string, Account>(
    Object.values(SAMPLE_USERS).map(({ password, ...user }) => [user.email, { user, password }]),
  );
  const codeByEmail = new Map<string, IssuedCode>();
  let sessions: MemorySession[] = [];

  function startSession(user: User): MemorySession {
    const session = { user };
    sessions.push(session);
    return session;
  }

  function revokeSessions(email: string): void {
    sessions = sessions.filter(({ user }) => user.email !== email);
  }

  function consumeCode(email: string, code: string): boolean {
    const issued = codeByEmail.get(email);
    if (issued === undefined || clock.now().getTime() >= issued.expiresAt) return false;
    issued.attemptCount += 1;
    if (issued.attemptCount > OTP_MAX_ATTEMPTS || issued.code !== code) return false;
    codeByEmail.delete(email);
    return true;
  }

  return {
    hasAccount: (email) => accountByEmail.has(email),
    issueCode(email) {
      const code = String(Math.floor(Math.random() * 10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
      const expiresAt = clock.now().getTime() + OTP_LIFETIME_MS;
      codeByEmail.set(email, { code, expiresAt, attemptCount: 0 });
    },
    getIssuedCode: (email) => codeByEmail.get(email)?.code,
    verifyCode({ email, code, password }) {
      if (!consumeCode(email, code))
        throw new ApiError('invalid_code', 'The code is wrong or expired');
      const account = accountByEmail.get(email);
      const user = account?.user ?? { id: createUuid(), email, role: 'driver' };
      accountByEmail.set(email, { user, password: password ?? account?.password });
      if (password !== undefined) revokeSessions(email);
      return startSession(user);
    },
    signIn({ email, password }) {
      const account = accountByEmail.get(email);
      if (account?.password !== password) {
        throw new ApiError('invalid_credentials', 'The e-mail address or password is wrong');
      }
      return startSession(account.user);
    },
    isSessionValid: (session) => sessions.includes(session),
    revokeSessions,
    deleteAccount(email) {
      revokeSessions(email);
      accountByEmail.delete(email);
    },
  };
}
