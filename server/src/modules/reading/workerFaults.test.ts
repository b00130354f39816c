import { beforeAll, expect, it } from 'vitest';
import { IMAGE_WIDTHS } from '../../../../test/reading/faultyOcrWorker';
import { createDriver, createFileForm, createImage } from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { OCR_POOL } from './service';

const { timeoutMs: DEFAULT_TIMEOUT_MS } = OCR_POOL;

const server = setUpSuiteServer();
let driver;

beforeAll(async () => {
  OCR_POOL.workerUrl = new URL('../../../../test/reading/faultyOcrWorker.ts', import.meta.url).href;
  server.clock.set('2027-01-08T10:00:00Z');
  driver = await createDriver(server);
});

async function postImage(width, timeoutMs = DEFAULT_TIMEOUT_MS) {
  OCR_POOL.timeoutMs = timeoutMs;
  const form = createFileForm(await createImage(width, 1).png().toBuffer());
  form.append('type', 'tachograph');
  return driver.request('POST /readings', form);
}

it('reads the next page after the worker crashes', async () => {
  expect((await postImage(IMAGE_WIDTHS.crash)).status).toBe(500);
  expect((await postImage(IMAGE_WIDTHS.noFault)).body.expiryDate.value).toBe('2030-03-14');
});

it('responds with 503 at the timeout and reads the next page', async () => {
  expect((await postImage(IMAGE_WIDTHS.hang, 200)).body.code).toBe('service_unavailable');
  expect((await postImage(IMAGE_WIDTHS.noFault)).body.expiryDate.value).toBe('2030-03-14');
});

it('responds with 503 when the queue is full', async () => {
  const requestCount = OCR_POOL.threadCount + OCR_POOL.maxQueueLength + 1;

  const responses = await Promise.all(
    Array.from({ length: requestCount }, () => postImage(IMAGE_WIDTHS.hang, 4000)),
  );

  expect(responses.filter(({ body }) => body.message.includes('is full'))).toMatchObject([
    { status: 503 },
  ]);
});
