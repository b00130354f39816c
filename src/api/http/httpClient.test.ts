import { once } from 'node:events';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { expectErrorCode } from '../../../test/contract/expectErrorCode';
import { storeJpeg } from '../../../test/contract/httpPhone';
import {
  respondWithHtml,
  startStubServer,
  type StubServer,
} from '../../../test/contract/stubServer';
import { STALL_TIMEOUT_MS, UPLOAD_RESPONSE_TIMEOUT_MS } from './requestWatchdog';

let stub: StubServer;
beforeEach(async () => {
  stub = await startStubServer();
});

async function uploadPage() {
  return stub.phone.records.uploadFile(await storeJpeg(stub.phone.fileStorage));
}

describe('a response that is not from the API', () => {
  it.each([
    ['a list', () => stub.phone.records.listDocuments()],
    ['an upload', uploadPage],
    ['a deletion', () => stub.phone.records.deleteDocument('id', 'all')],
    ['a download', () => stub.phone.records.downloadFile('id')],
    ['a code request', () => stub.phone.accounts.requestOtp({ email: 'driver@example.com' })],
    [
      'a review',
      () =>
        stub.phone.review.reviewDriver('id', { decision: 'approved', reason: null, revision: 1 }),
    ],
  ])("is network_unavailable for a portal's HTML 200 to %s", async (_name, sendRequest) => {
    stub.app.use(respondWithHtml(200));

    await expectErrorCode(sendRequest(), 'network_unavailable');
  });

  it.each([401, 404, 502])("is network_unavailable for a proxy's HTML %i", async (status) => {
    stub.app.use(respondWithHtml(status));

    await expectErrorCode(stub.phone.records.getProfile(), 'network_unavailable');
  });

  it("is file_too_large for a proxy's HTML 413", async () => {
    stub.app.use(respondWithHtml(413));

    await expectErrorCode(uploadPage(), 'file_too_large');
  });

  it('does not count as an account deletion', async () => {
    stub.app.use(respondWithHtml(200));

    await expectErrorCode(stub.phone.accounts.deleteAccount(), 'network_unavailable');
    expect(stub.phone.keystore.secret).not.toBeNull();
  });
});

describe('without a connection', () => {
  it('no request is sent', async () => {
    stub.phone.network.setConnected(false);

    await expectErrorCode(stub.phone.review.getCompany(), 'network_unavailable');
    expect(stub.listRequests('/company')).toEqual([]);
  });
});

describe('a transfer', () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] }));
  afterEach(() => void vi.useRealTimers());

  async function startDownload() {
    const controller = new AbortController();
    const onProgress = vi.fn();
    const pendingResponse = stub.interceptResponse('/files/id');
    const download = stub.phone.records.downloadFile('id', {
      signal: controller.signal,
      onProgress,
    });
    return { download, controller, onProgress, response: await pendingResponse };
  }

  async function startUpload() {
    const pendingResponse = stub.interceptResponse('/files');
    const upload = uploadPage();
    const response = await pendingResponse;
    await once(response.req.resume(), 'end');
    return { upload, response };
  }

  it('is aborted when it stalls', async () => {
    const { download } = await startDownload();
    vi.advanceTimersByTime(STALL_TIMEOUT_MS);

    await expectErrorCode(download, 'network_unavailable');
  });

  it('is aborted when the device disconnects', async () => {
    const { download } = await startDownload();
    stub.phone.network.setConnected(false);

    await expectErrorCode(download, 'network_unavailable');
  });

  it("is aborted by the caller's signal", async () => {
    const { download, controller } = await startDownload();
    controller.abort();

    await expectErrorCode(download, 'network_unavailable');
  });

  it('outlasts the timeout while it makes progress', async () => {
    const { download, response, onProgress } = await startDownload();
    response.type('jpeg').set('Content-Length', '4');
    for (const byteCount of [1, 2, 3]) {
      response.write('x');
      await vi.waitFor(() => expect(onProgress).toHaveBeenCalledWith(byteCount / 4));
      vi.advanceTimersByTime(STALL_TIMEOUT_MS / 2);
    }
    response.end('x');

    expect(await download).toHaveLength(4);
  });

  it('waits longer for the response once the whole upload is buffered', async () => {
    const { upload, response } = await startUpload();
    vi.advanceTimersByTime(UPLOAD_RESPONSE_TIMEOUT_MS - 1);
    response.status(400).json({ code: 'file_damaged', message: '' });

    await expectErrorCode(upload, 'file_damaged');
  });

  it('is aborted when an upload gets no response', async () => {
    const { upload } = await startUpload();
    vi.advanceTimersByTime(UPLOAD_RESPONSE_TIMEOUT_MS);

    await expectErrorCode(upload, 'network_unavailable');
  });
});
