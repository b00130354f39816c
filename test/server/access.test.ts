import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import * as v from 'valibot';
import { ROUTES } from '../../server/src/routes';
import {
  createCompany,
  createDriver,
  listDocuments,
  listNotices,
  registerDevice,
  sendRequest,
  uploadFile,
  type TestUser,
} from '../support';
import { setUpSuiteServer } from '../support/suiteServer';
import { createRouteFixture, getRouteName, type RouteFixture } from './routeFixture';

const ACTORS = [
  'nobody',
  'the owner',
  'another driver',
  "the company's reviewer",
  "another company's reviewer",
  'the reviewer after a rejection',
  'the reviewer after an unlink',
] as const;

/** The expected status for each of `ACTORS`. Every `:id` names a resource of the owner. */
// prettier-ignore
const ACCESS_TABLE: Record<string, number[]> = {
  'GET /health':                      [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/sign-up':               [202, 202, 202, 202, 202, 202, 202],
  'POST /auth/otp/request':           [202, 202, 202, 202, 202, 202, 202],
  'POST /auth/password-reset':        [202, 202, 202, 202, 202, 202, 202],
  'POST /auth/otp/verify':            [400, 400, 400, 400, 400, 400, 400],
  'POST /auth/sign-in':               [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/refresh':               [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/sign-out':              [204, 204, 204, 204, 204, 204, 204],
  'DELETE /account':                  [401, 204, 204, 204, 204, 204, 204],
  'GET /profile':                     [401, 200, 200, 404, 404, 404, 404],
  'PUT /profile':                     [401, 200, 200, 404, 404, 404, 404],
  'POST /files':                      [401, 201, 201, 404, 404, 404, 404],
  'GET /files/:id':                   [401, 200, 404, 200, 404, 404, 404],
  'GET /files/:id/thumbnail':         [401, 200, 404, 200, 404, 404, 404],
  'GET /files/:id/pages/:page':       [401, 200, 404, 200, 404, 404, 404],
  'POST /readings':                   [401, 200, 200, 404, 404, 404, 404],
  'GET /documents':                   [401, 200, 200, 404, 404, 404, 404],
  'POST /documents':                  [401, 201, 201, 404, 404, 404, 404],
  'GET /documents/:id':               [401, 200, 404, 200, 404, 404, 404],
  'PUT /documents/:id':               [401, 200, 404, 404, 404, 404, 404],
  'DELETE /documents/:id':            [401, 204, 404, 404, 404, 404, 404],
  'POST /documents/:id/review':       [401, 404, 404, 200, 404, 404, 404],
  'GET /notification-prefs':          [401, 200, 200, 200, 200, 200, 200],
  'PUT /notification-prefs':          [401, 200, 200, 200, 200, 200, 200],
  'POST /devices':                    [401, 204, 204, 204, 204, 204, 204],
  'DELETE /devices':                  [401, 204, 204, 204, 204, 204, 204],
  'GET /notices':                     [401, 200, 200, 200, 200, 200, 200],
  'POST /notices/:id/ack':            [401, 204, 204, 204, 204, 204, 204],
  'GET /company-link':                [401, 200, 200, 404, 404, 404, 404],
  'POST /company-link/preview':       [401, 200, 200, 404, 404, 404, 404],
  'POST /company-link':               [401, 201, 201, 404, 404, 404, 404],
  'DELETE /company-link':             [401, 204, 204, 404, 404, 404, 404],
  'GET /company':                     [401, 404, 404, 200, 200, 200, 200],
  'PUT /company':                     [401, 404, 404, 200, 200, 200, 200],
  'POST /company/invite-code':        [401, 404, 404, 200, 200, 200, 200],
  'GET /company/overview':            [401, 404, 404, 200, 200, 200, 200],
  'GET /company/review-queue':        [401, 404, 404, 200, 200, 200, 200],
  'GET /company/drivers':             [401, 404, 404, 200, 200, 200, 200],
  'GET /company/drivers/:id':         [401, 404, 404, 200, 404, 404, 404],
  'DELETE /company/drivers/:id':      [401, 404, 404, 204, 404, 404, 404],
  'POST /company/drivers/:id/review': [401, 404, 404, 200, 404, 404, 404],
};

const server = setUpSuiteServer();

/** Returns null for nobody. */
async function prepareActor(
  actor: (typeof ACTORS)[number],
  { owner, company: { reviewer } }: RouteFixture,
) {
  switch (actor) {
    case 'nobody':
      return null;
    case 'the owner':
      return owner;
    case 'another driver':
      return createDriver(server);
    case "the company's reviewer":
      return reviewer;
    case "another company's reviewer":
      return (await createCompany(server)).reviewer;
    case 'the reviewer after a rejection':
      await reviewer.request(`POST /company/drivers/${owner.id}/review`, {
        decision: 'rejected',
        reason: 'Unknown driver',
        revision: 1,
      });
      return reviewer;
    case 'the reviewer after an unlink':
      await owner.request('DELETE /company-link');
      return reviewer;
  }
}

async function sendRequestAs(user: TestUser | null, route: string, body?: unknown) {
  return sendRequest(server.url, route, body, await user?.getAccessToken());
}

it('has a row in the table for every route', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(ROUTES.map(getRouteName).sort());
});

describe.each(ACTORS)('as %s', (actor) => {
  const getExpectedStatus = (routeName: string) => ACCESS_TABLE[routeName][ACTORS.indexOf(actor)];
  let fixture: RouteFixture;
  let user: TestUser | null;

  async function resetFixture() {
    fixture = await createRouteFixture(server);
    user = await prepareActor(actor, fixture);
  }

  beforeAll(resetFixture);

  it.each(ROUTES.map((route) => [getRouteName(route), route] as const))(
    '%s answers as declared',
    async (routeName, route) => {
      const requestBody = await fixture.createBody(
        routeName,
        user?.role === 'driver' ? user : undefined,
      );
      const { status, headers, body } = await sendRequestAs(
        user,
        fixture.resolveRoute(routeName),
        requestBody,
      );
      const isSuccess = status < 300;
      if (isSuccess && route.method !== 'get') onTestFinished(resetFixture);

      expect(status).toBe(getExpectedStatus(routeName));
      expect(headers.get('Cache-Control')).toBe('no-store');
      // Parsing drops unknown keys, so equality also shows that no undeclared field leaks.
      if (isSuccess && 'schema' in route.response)
        expect(body).toEqual(v.parse(route.response.schema, body));
    },
  );

  it.each(['GET /files/:id', 'GET /files/:id/thumbnail'])(
    '%s treats the selfie like a page',
    async (routeName) => {
      const { status } = await sendRequestAs(user, routeName.replace(':id', fixture.selfieFileId));
      expect(status).toBe(getExpectedStatus(routeName));
    },
  );
});

it("hides an unattached upload from the company's reviewer", async () => {
  const { owner, company } = await createRouteFixture(server);
  expect((await company.reviewer.request(`GET /files/${await uploadFile(owner)}`)).status).toBe(
    404,
  );
});

describe('another driver', () => {
  let fixture: RouteFixture;
  let driver: TestUser;

  beforeEach(async () => {
    fixture = await createRouteFixture(server);
    driver = await createDriver(server);
    await registerDevice(driver);
  });

  it("cannot tell the owner's document from one that does not exist", async () => {
    const { body } = await driver.request(fixture.resolveRoute('GET /documents/:id'));
    expect(body).toEqual((await driver.request(`GET /documents/${randomUUID()}`)).body);
  });

  it("lists none of the owner's documents or notices", async () => {
    expect(await listDocuments(driver)).toEqual([]);
    expect(await listNotices(driver)).toEqual([]);
  });

  it("cannot acknowledge the owner's notice", async () => {
    await driver.request(fixture.resolveRoute('POST /notices/:id/ack'));
    expect(await listNotices(fixture.owner)).toHaveLength(1);
  });
});
