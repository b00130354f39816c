import type { RequestHandler } from 'express';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectErrorCode } from '../../../test/contract/expectErrorCode';
import { createHttpPhone } from '../../../test/contract/httpPhone';
import {
  createSession,
  respondWithHtml,
  startStubServer,
  STUB_USER_ID,
  type StubServer,
} from '../../../test/contract/stubServer';

const UNAUTHORIZED_BODY = { code: 'unauthorized', message: 'The token has expired' };

let stub: StubServer;
beforeEach(async () => {
  stub = await startStubServer();
});

function respondWithJson(status: number, body: object): RequestHandler {
  return (_request, response) => void response.status(status).json(body);
}

/** From now on, only a refreshed access token can list documents. */
function expireAccessToken(handleRefresh = respondWithJson(200, createSession('refreshed'))) {
  stub.app.post('/auth/refresh', handleRefresh);
  stub.app.get('/documents', ({ headers }, response) => {
    if (headers.authorization === 'Bearer refreshed-access') response.json({ documents: [] });
    else response.status(401).json(UNAUTHORIZED_BODY);
  });
}

function listDocuments() {
  return stub.phone.records.listDocuments();
}

describe('after a 401', () => {
  it('five concurrent requests share one refresh', async () => {
    expireAccessToken();

    expect(await Promise.all(Array.from({ length: 5 }, listDocuments))).toEqual([
      [],
      [],
      [],
      [],
      [],
    ]);
    expect(stub.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it('a slow request uses the refresh that has completed meanwhile', async () => {
    const slowResponse = stub.interceptResponse('/documents');
    expireAccessToken();
    const slowRequest = listDocuments();
    const response = await slowResponse;
    await listDocuments();
    response.status(401).json(UNAUTHORIZED_BODY);

    expect(await slowRequest).toEqual([]);
    expect(stub.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it('both new tokens are stored in the one keystore entry', async () => {
    expireAccessToken();
    await listDocuments();

    expect(JSON.parse(stub.phone.keystore.secret!)).toEqual({
      formatVersion: 1,
      accessToken: 'refreshed-access',
      refreshToken: 'refreshed-refresh',
      user: { id: STUB_USER_ID },
    });
  });

  it('a request is repeated only once', async () => {
    expireAccessToken(respondWithJson(200, createSession('unaccepted')));

    await expectErrorCode(listDocuments(), 'unauthorized');
    expect(stub.listRequests('/documents')).toHaveLength(2);
  });

  it("the API's refusal of the refresh token ends the session, once", async () => {
    expireAccessToken(respondWithJson(401, UNAUTHORIZED_BODY));
    await Promise.all(
      [listDocuments(), listDocuments()].map((request) => expectErrorCode(request, 'unauthorized')),
    );

    expect(stub.expiryListener).toHaveBeenCalledOnce();
    expect(stub.phone.keystore.secret).toBeNull();
  });
});

describe('the session survives', () => {
  const dropConnection: RequestHandler = ({ socket }) => void socket.destroy();

  it.each([
    ['a dropped connection', dropConnection, 'network_unavailable'],
    ['an API 500', respondWithJson(500, { code: 'internal_error', message: '' }), 'internal_error'],
    ['an API 429', respondWithJson(429, { code: 'rate_limited', message: '' }), 'rate_limited'],
    ["a portal's HTML 200", respondWithHtml(200), 'network_unavailable'],
    ["a proxy's HTML 401", respondWithHtml(401), 'network_unavailable'],
  ] as const)('a refresh that gets %s', async (_name, handleRefresh, expectedCode) => {
    expireAccessToken(handleRefresh);

    await expectErrorCode(listDocuments(), expectedCode);
    expect(stub.expiryListener).not.toHaveBeenCalled();
    expect(stub.phone.keystore.secret).toContain('initial-refresh');
  });

  it('a keystore that is locked when the app starts', async () => {
    expireAccessToken();
    const { records, keystore } = createHttpPhone(stub.url, stub.phone.keystore);
    keystore.isLocked = true;
    await expectErrorCode(records.listDocuments(), 'service_unavailable');

    keystore.isLocked = false;
    expect(await records.listDocuments()).toEqual([]);
  });

  it('a keystore that is locked during a refresh', async () => {
    expireAccessToken();
    stub.phone.keystore.isLocked = true;
    await expectErrorCode(listDocuments(), 'service_unavailable');

    stub.phone.keystore.isLocked = false;
    expect(await listDocuments()).toEqual([]);
  });
});

describe('when another account signs in', () => {
  /** Starts a list request, and signs in again while the server holds the request to `path`. */
  async function switchAccountDuring(path: string) {
    const pendingResponse = stub.interceptResponse(path);
    expireAccessToken();
    const request = listDocuments();
    const response = await pendingResponse;
    await stub.phone.accounts.signIn({ email: 'other@example.com', password: 'other' });
    return { request, response };
  }

  it("the first account's request is not repeated", async () => {
    const { request, response } = await switchAccountDuring('/documents');
    response.status(401).json(UNAUTHORIZED_BODY);

    await expectErrorCode(request, 'unauthorized');
    expect(stub.listRequests('/documents')).toMatchObject([
      { authorization: 'Bearer initial-access' },
    ]);
  });

  it("the first account's response is not delivered", async () => {
    const { request, response } = await switchAccountDuring('/documents');
    response.json({ documents: [] });

    await expectErrorCode(request, 'unauthorized');
  });

  it.each([
    ['successful', 200, createSession('refreshed')],
    ['refused', 401, UNAUTHORIZED_BODY],
  ])(
    "the first account's %s refresh leaves the new session intact",
    async (_name, status, body) => {
      const { request, response } = await switchAccountDuring('/auth/refresh');
      response.status(status).json(body);

      await expectErrorCode(request, 'unauthorized');
      expect(stub.phone.keystore.secret).toContain('other-refresh');
      expect(stub.expiryListener).not.toHaveBeenCalled();
    },
  );
});
