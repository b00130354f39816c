import { sessionSchema, type User } from '@vigenta/core';
import type { AccountsApi } from '../backend';
import type { HttpClient } from './httpClient';
import type { SessionStore } from './sessionStore';

const REVOCATION_TIMEOUT_MS = 5_000;

export function createAccountsApi(client: HttpClient, sessionStore: SessionStore): AccountsApi {
  function requestCode(url: string, data: object): Promise<void> {
    return client.requestEmpty({ method: 'POST', url, data, isPublic: true });
  }

  async function requestSession(url: string, data: object): Promise<User> {
    const session = await client.requestJson(sessionSchema, {
      method: 'POST',
      url,
      data,
      isPublic: true,
    });
    await sessionStore.startSession(session);
    return session.user;
  }

  async function revokeSession(refreshToken: string): Promise<void> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REVOCATION_TIMEOUT_MS);
    try {
      await client.requestEmpty({
        method: 'POST',
        url: '/auth/sign-out',
        data: { refreshToken },
        isPublic: true,
        signal: controller.signal,
      });
    } catch {
      // Sign-out must succeed offline, and the only copy of the tokens is already deleted.
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    signUp: (request) => requestCode('/auth/sign-up', request),
    requestOtp: (request) => requestCode('/auth/otp/request', request),
    requestPasswordReset: (request) => requestCode('/auth/password-reset', request),
    verifyOtp: (request) => requestSession('/auth/otp/verify', request),
    signIn: (request) => requestSession('/auth/sign-in', request),
    resumeSession: sessionStore.resumeSession,
    async signOut() {
      const tokens = await sessionStore.endSession();
      if (tokens !== null) await revokeSession(tokens.refreshToken);
    },
    async deleteAccount() {
      await client.requestEmpty({ method: 'DELETE', url: '/account' });
      await sessionStore.endSession();
    },
    onSessionExpired: sessionStore.onExpired,
  };
}
