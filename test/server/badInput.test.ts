import { errorBodySchema } from '@vigenta/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { MAX_JSON_BODY_BYTES } from '../../server/src/platform/http/router';
import { ROUTES } from '../../server/src/routes';
import { setUpSuiteServer } from '../support/suiteServer';
import { createRouteFixture, getRouteName, type RouteFixture } from './routeFixture';

const BOUNDARY_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  1e308,
  '',
  ' ',
  'a\0b',
  '\ud800',
  'x'.repeat(5000),
  "'; --",
  '0000-01-01',
  '9999-12-31',
  '00000000-0000-0000-0000-000000000000',
  [],
  [null],
  [['x']],
  {},
  { length: 1 },
  { toString: null },
];

const jsonRouteNames = ROUTES.filter(({ body, hasUpload }) => body && !hasUpload).map(getRouteName);
const uploadRouteNames = ROUTES.filter(({ hasUpload }) => hasUpload).map(getRouteName);

let fixture: RouteFixture;
const server = setUpSuiteServer();

beforeAll(() => {
  // A 429 would hide the validation that these tests exercise.
  vi.spyOn(server.context.rateLimiter, 'consume').mockResolvedValue();
});

beforeEach(async () => {
  fixture = await createRouteFixture(server);
});

function getAuthorizedUser(routeName: string) {
  const { access } = ROUTES.find((route) => getRouteName(route) === routeName);
  return access === 'reviewer' ? fixture.company.reviewer : fixture.owner;
}

function sendJson(routeName: string, body: unknown) {
  return getAuthorizedUser(routeName).request(fixture.resolveRoute(routeName), body);
}

async function sendRawBody(routeName: string, headers: Record<string, string>, body: string) {
  const [method, path] = fixture.resolveRoute(routeName).split(' ');
  const authorization = `Bearer ${getAuthorizedUser(routeName).session.accessToken}`;
  const response = await fetch(server.url + path, {
    method,
    headers: { ...headers, authorization },
    body,
  });
  return { status: response.status, body: await response.json() };
}

function expectClientError({ status, body }: { status: number; body: unknown }) {
  expect(String(status)).toMatch(/^4/);
  expect(v.safeParse(errorBodySchema, body).success).toBe(true);
}

describe.each(jsonRouteNames)('%s', (routeName) => {
  it('answers 4xx to generated JSON', async () => {
    const property = fc.asyncProperty(fc.jsonValue(), async (body) =>
      expectClientError(await sendJson(routeName, body)),
    );
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  it('never answers 5xx to a boundary value in one field of a valid body', async () => {
    const validBody = await fixture.createBody(routeName);
    for (const fieldName of Object.keys(validBody)) {
      for (const value of BOUNDARY_VALUES) {
        const { status } = await sendJson(routeName, {
          ...(await fixture.createBody(routeName)),
          [fieldName]: value,
        });
        expect(status, `${fieldName} = ${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
  });

  it('answers 4xx to a body that is not readable JSON', async () => {
    const json = { 'Content-Type': 'application/json' };
    expectClientError(await sendRawBody(routeName, json, '{"email":'));
    expectClientError(await sendRawBody(routeName, json, ''));
    expectClientError(await sendRawBody(routeName, { ...json, 'Content-Encoding': 'gzip' }, '{}'));
    expectClientError(
      await sendRawBody(routeName, { 'Content-Type': 'application/json; charset=x' }, '{}'),
    );
    expectClientError(await sendRawBody(routeName, { 'Content-Type': 'text/html' }, '<html>'));
  });
});

describe.each(uploadRouteNames)('%s answers 4xx to', (routeName) => {
  const multipart = 'multipart/form-data; boundary=B';
  const createPart = (name: string) =>
    `--B\r\nContent-Disposition: form-data; name="${name}"; filename="a"\r\n\r\n%PDF-\r\n`;

  it.each([
    ['JSON', 'application/json', '{}'],
    ['a form without a boundary', 'multipart/form-data', 'x'],
    ['a form without parts', multipart, '--B--'],
    ['a truncated form', multipart, createPart('file')],
    ['a malformed part header', multipart, '--B\r\n\0\r\n\r\nx\r\n--B--'],
    ['a part with another name', multipart, `${createPart('photo')}--B--`],
    ['two files', multipart, `${createPart('file')}${createPart('file')}--B--`],
  ])('%s', async (_name, contentType, body) => {
    expectClientError(await sendRawBody(routeName, { 'Content-Type': contentType }, body));
  });
});

it.each(ROUTES.filter(({ params }) => params).map(getRouteName))(
  '%s answers 4xx to a malformed id',
  async (routeName) => {
    for (const id of ['1', 'null', '%00', '%E0%A4%A', '..%2Fincoming']) {
      const body = await fixture.createBody(routeName);
      expectClientError(
        await getAuthorizedUser(routeName).request(routeName.replace(':id', id), body),
      );
    }
  },
);

it.each([
  ['GET /company/drivers', 'offset=-1'],
  ['GET /company/drivers', 'filter=constructor'],
  ['GET /company/drivers', 'search=%00'],
  ['GET /company/drivers', 'search=a&search=b'],
  ['GET /company/review-queue', 'offset=1e30'],
  ['DELETE /documents/:id', 'scope=everything'],
])('%s answers 400 to the query %s', async (routeName, query) => {
  const { status } = await getAuthorizedUser(routeName).request(
    `${fixture.resolveRoute(routeName)}?${query}`,
  );
  expect(status).toBe(400);
});

it('answers 413 to a JSON body past the limit', async () => {
  const response = await sendJson('POST /documents', { notes: 'x'.repeat(MAX_JSON_BODY_BYTES) });
  expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
});
