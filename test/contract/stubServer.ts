import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { onTestFinished, vi } from 'vitest';
import { signInHttpPhone } from './httpPhone';

export type StubServer = Awaited<ReturnType<typeof startStubServer>>;

export const STUB_USER_ID = '00000000-0000-4000-8000-000000000001';

export function createSession(name: string) {
  return {
    accessToken: `${name}-access`,
    refreshToken: `${name}-refresh`,
    user: { id: STUB_USER_ID, email: 'driver@example.com', role: 'driver' },
  };
}

export function respondWithHtml(status: number): RequestHandler {
  return (_request, response) =>
    void response.status(status).type('html').send('<html>Not the API</html>');
}

/**
 * Starts a loopback server for the current test, with a phone signed in to it. The test adds routes
 * to `app`. Signing in with the password NAME yields the tokens NAME-access and NAME-refresh.
 */
export async function startStubServer() {
  const app = express();
  const requests: { path: string; authorization?: string }[] = [];
  app.use(express.json(), ({ path, headers }, _response, next) => {
    requests.push({ path, authorization: headers.authorization });
    next();
  });
  app.post(
    '/auth/sign-in',
    ({ body }, response) => void response.json(createSession(body.password)),
  );

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const phone = await signInHttpPhone(url, { email: 'driver@example.com', password: 'initial' });
  const expiryListener = vi.fn();
  phone.accounts.onSessionExpired(expiryListener);

  return {
    app,
    url,
    phone,
    expiryListener,
    listRequests: (path: string) => requests.filter((request) => request.path === path),
    /** Resolves to the response of the first request to `path`, for the test to complete. */
    interceptResponse: (path: string) =>
      new Promise<express.Response>((resolve) => {
        let isIntercepted = false;
        app.all(path, (_request, response, next) => {
          if (isIntercepted) return next();
          isIntercepted = true;
          resolve(response);
        });
      }),
  };
}
