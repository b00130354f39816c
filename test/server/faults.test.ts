import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { cleanupJob } from '../../server/src/jobs';
import { HOUR_MS } from '../../server/src/platform/clock';
import {
  createDriver,
  createFileForm,
  createImage,
  listDocuments,
  listStoredFileIds,
  postDocument,
  sendRequest,
  uploadFile,
  type TestUser,
} from '../support';
import { createDeployment, type Deployment } from '../support/deployment';
import { buildServer, type ServerBuild } from '../support/serverProcess';
import { startTcpProxy } from '../support/tcpProxy';

const POLL_OPTIONS = { timeout: 30_000, interval: 20 };
const PARALLEL_SAVE_COUNT = 4;

let build: ServerBuild;
let deployment: Deployment;
let driver: TestUser;
let page: Buffer;

beforeAll(async () => {
  page = Buffer.concat([await createImage().jpeg().toBuffer()], 400_000);
  build = await buildServer();
  return build.remove;
});

beforeEach(async () => {
  deployment = await createDeployment(build);
  driver = await createDriver(deployment);
  return deployment.destroy;
});

/** Saves documents without pause, and repeats a request after a network error or a 503, as the app does. */
function startSaveLoad(client: Pick<TestUser, 'request'> = driver) {
  const acknowledgedIds: string[] = [];
  let isRunning = true;

  const request = (route: string, body?: unknown) =>
    vi.waitFor(async () => {
      const response = await client.request(route, body);
      expect(response.status).not.toBe(503);
      return response;
    }, POLL_OPTIONS);

  const completion = Promise.all(
    Array.from({ length: PARALLEL_SAVE_COUNT }, async () => {
      while (isRunning) {
        const fileIds = [await uploadFile({ request }, page)];
        acknowledgedIds.push((await postDocument({ request }, { fileIds })).id);
      }
    }),
  );

  return {
    async waitForSaves(saveCount: number) {
      const expectedCount = acknowledgedIds.length + saveCount;
      await Promise.race([
        completion,
        vi.waitUntil(() => acknowledgedIds.length >= expectedCount, POLL_OPTIONS),
      ]);
    },
    async stop() {
      isRunning = false;
      await completion;
      return acknowledgedIds;
    },
  };
}

/** Each acknowledged save exists once with its bytes, and a day later no other file remains. */
async function expectExactlyStored(acknowledgedIds: string[]) {
  const documents = await listDocuments(driver);
  expect(documents.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
  const files = documents.flatMap((document) => document.files);
  for (const { url } of files)
    expect(page.equals((await driver.request(`GET ${url}`)).bytes)).toBe(true);

  deployment.clock.advance(25 * HOUR_MS);
  await cleanupJob.run(deployment.context);
  await deployment.context.fileStore.removeStaleIncomingFiles(0);
  expect(await listStoredFileIds(deployment)).toEqual(files.map(({ id }) => id).sort());
}

/** Resolves once the server is writing the upload, whose last bytes are still unsent. */
async function startPartialUpload() {
  const form = new Response(createFileForm(page));
  const bytes = Buffer.from(await form.arrayBuffer());
  const headers = {
    ...Object.fromEntries(form.headers),
    Authorization: `Bearer ${driver.session.accessToken}`,
    'X-Forwarded-Proto': 'https',
  };
  const request = http.request(`${deployment.url}/files`, { method: 'POST', headers });
  request.write(bytes.subarray(0, -1000));
  await expect
    .poll(() => readdir(deployment.context.fileStore.incomingDirectory), POLL_OPTIONS)
    .toHaveLength(1);
  return { request, remainingBytes: bytes.subarray(-1000) };
}

it('loses and doubles nothing when the server is killed during uploads and saves', async () => {
  let instance = await deployment.startInstance();
  const load = startSaveLoad();
  for (let index = 0; index < 4; index++) {
    await load.waitForSaves(8);
    await instance.stop('SIGKILL');
    instance = await deployment.startInstance();
  }
  await expectExactlyStored(await load.stop());
});

it('loses and doubles nothing when requests alternate between two instances', async () => {
  const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  let requestCount = 0;
  const load = startSaveLoad({
    request: (route, body) =>
      sendRequest(instances[requestCount++ % 2].url, route, body, driver.session.accessToken),
  });
  await load.waitForSaves(30);
  await expectExactlyStored(await load.stop());
});

describe('when PostgreSQL restarts', () => {
  let proxy: Awaited<ReturnType<typeof startTcpProxy>>;

  beforeEach(async () => {
    proxy = await startTcpProxy(deployment.environment.DATABASE_URL, 5432);
    await deployment.startInstance({ DATABASE_URL: proxy.url });
    return proxy.stop;
  });

  async function simulateRestart() {
    proxy.stop();
    await sleep(200);
    await proxy.restart();
  }

  it('loses and doubles nothing', async () => {
    const load = startSaveLoad();
    for (let index = 0; index < 6; index++) {
      await load.waitForSaves(8);
      await simulateRestart();
    }
    await expectExactlyStored(await load.stop());
  });

  it('answers 503 meanwhile, so that no driver is signed out', async () => {
    proxy.stop();
    expect((await driver.request('GET /health')).status).toBe(503);
    expect((await driver.request('GET /documents')).status).toBe(503);
    expect((await driver.request('POST /auth/refresh', driver.session)).status).toBe(503);
  });

  it('resumes its jobs unaided', async () => {
    await simulateRestart();
    await driver.request('POST /auth/otp/request', { email: driver.email });
    expect(await deployment.mailbox.waitForCode(driver.email)).toHaveLength(6);
  });
});

describe('a mail queued while SMTP is down', () => {
  let instance: Awaited<ReturnType<Deployment['startInstance']>>;

  beforeEach(async () => {
    instance = await deployment.startInstance();
    await deployment.mailbox.stop();
    expect((await driver.request('POST /auth/otp/request', { email: driver.email })).status).toBe(
      202,
    );
    const failedJobsSql = 'SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL';
    await expect
      .poll(() => deployment.context.database.query(failedJobsSql), POLL_OPTIONS)
      .not.toEqual([]);
  });

  it('is delivered unaided when SMTP returns', async () => {
    await deployment.mailbox.restart();
    expect(await deployment.mailbox.waitForCode(driver.email)).toHaveLength(6);
  });

  it('survives the server being killed', async () => {
    await instance.stop('SIGKILL');
    await deployment.mailbox.restart();
    await deployment.startInstance();
    expect(await deployment.mailbox.waitForCode(driver.email)).toHaveLength(6);
  });
});

it('answers 503 to an upload that the file store has no room for, and keeps serving', async () => {
  // A file size limit makes the kernel fail the write partway, as a full disk does.
  await deployment.startInstance({}, ['sh', '-c', 'ulimit -f 100 && exec "$@"', 'sh']);
  expect((await driver.request('POST /files', createFileForm(page))).status).toBe(503);
  expect(await listStoredFileIds(deployment)).toEqual([]);
  expect((await postDocument(driver)).files).toHaveLength(1);
});

it('removes the partial file of an upload that the phone abandons', async () => {
  await deployment.startInstance();
  const { request } = await startPartialUpload();
  await once(request.destroy(), 'error');
  await expect.poll(() => listStoredFileIds(deployment), POLL_OPTIONS).toEqual([]);
});

it('finishes a request in flight on SIGTERM, then exits with code 0', async () => {
  const instance = await deployment.startInstance();
  const { request, remainingBytes } = await startPartialUpload();
  const exitCode = instance.stop('SIGTERM');
  await vi.waitFor(() => expect(driver.request('GET /health')).rejects.toThrow(), POLL_OPTIONS);

  const [response] = await once(request.end(remainingBytes), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});
