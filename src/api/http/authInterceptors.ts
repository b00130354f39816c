import { isAxiosError, type AxiosInstance } from 'axios';
import type { SessionStore, Tokens } from './sessionStore';
import { toApiError } from './toApiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The `SessionStore` generation that authorizes the request. Absent on public routes. */
    sessionGeneration?: number;
    isRetry?: boolean;
  }
}

function formatAuthorization({ accessToken }: Tokens): string {
  return `Bearer ${accessToken}`;
}

/** Adds the access token to each request, and repeats a request once after a 401 and a refresh. */
export function addAuthInterceptors(
  instance: AxiosInstance,
  sessionStore: SessionStore,
  requestTokens: (refreshToken: string) => Promise<Tokens>,
): void {
  const pendingRefreshByToken = new Map<string, Promise<void>>();

  async function refreshTokens(generation: number, refreshToken: string): Promise<void> {
    try {
      await sessionStore.replaceTokens(generation, await requestTokens(refreshToken));
    } catch (error) {
      if (toApiError(error).code === 'unauthorized') await sessionStore.expireSession(generation);
      throw error;
    }
  }

  function refreshTokensOnce(generation: number, refreshToken: string): Promise<void> {
    const pendingRefresh =
      pendingRefreshByToken.get(refreshToken) ??
      refreshTokens(generation, refreshToken).finally(() => {
        pendingRefreshByToken.delete(refreshToken);
      });
    pendingRefreshByToken.set(refreshToken, pendingRefresh);
    return pendingRefresh;
  }

  instance.interceptors.request.use(async (config) => {
    if (config.sessionGeneration !== undefined) {
      const tokens = await sessionStore.getTokens(config.sessionGeneration);
      config.headers.Authorization = formatAuthorization(tokens);
    }
    return config;
  });

  // A response that outlives its session could otherwise be stored as the next account's data.
  instance.interceptors.response.use((response) => {
    const { sessionGeneration } = response.config;
    if (sessionGeneration !== undefined) sessionStore.assertGeneration(sessionGeneration);
    return response;
  });

  instance.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) ? error.config : undefined;
    if (config?.sessionGeneration === undefined || config.isRetry) throw error;
    if (toApiError(error).code !== 'unauthorized') throw error;

    const tokens = await sessionStore.getTokens(config.sessionGeneration);
    // A slow request can get its 401 after another request has completed the refresh.
    if (config.headers.Authorization === formatAuthorization(tokens)) {
      await refreshTokensOnce(config.sessionGeneration, tokens.refreshToken);
    }
    return instance.request({ ...config, isRetry: true });
  });
}
