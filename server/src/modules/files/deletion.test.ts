import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, expect, it, vi } from 'vitest';
import {
  createCompany,
  createDriver,
  linkDriver,
  listStoredFileIds,
  postDocument,
  prepareDocumentRequest,
  uploadFile,
  type TestUser,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { DAY_MS, HOUR_MS } from '../../platform/clock';
import { deleteOrphanFiles } from './deletion';

let driver: TestUser;
const server = setUpSuiteServer();

beforeEach(async () => {
  driver = await createDriver(server);
});

it.each([
  [23, true],
  [24, false],
])('after %i hours, an orphan file exists: %s', async (hourCount, exists) => {
  const fileId = await uploadFile(driver);
  server.clock.advance(hourCount * HOUR_MS);
  await server.runCleanupJob();
  expect((await listStoredFileIds(server)).includes(fileId)).toBe(exists);
});

it('keeps pages and selfies', async () => {
  const document = await postDocument(driver);
  const { selfieFileId } = await linkDriver(server, driver, await createCompany(server));
  server.clock.advance(2 * DAY_MS);
  await server.runCleanupJob();
  expect(await listStoredFileIds(server)).toEqual(
    expect.arrayContaining([document.files[0].id, selfieFileId]),
  );
});

it('names only the cleaned-up page when a save arrives 25 hours after its upload', async () => {
  const expiredFileId = await uploadFile(driver);
  server.clock.advance(25 * HOUR_MS);
  await server.runCleanupJob();
  const request = await prepareDocumentRequest(driver, {
    fileIds: [expiredFileId, await uploadFile(driver)],
  });
  expect(await driver.request('POST /documents', request)).toMatchObject({
    status: 409,
    body: { code: 'files_missing', missingFileIds: [expiredFileId] },
  });
});

it('removes the partial upload of a killed process after 24 hours', async () => {
  const filePath = path.join(server.context.fileStore.incomingDirectory, 'partial');
  await writeFile(filePath, 'partial');
  const modifiedAt = new Date(Date.now() - 25 * HOUR_MS);
  await utimes(filePath, modifiedAt, modifiedAt);
  await server.runCleanupJob();
  expect(await listStoredFileIds(server)).not.toContain('partial');
});

it('later removes the bytes that a deletion failed to remove', async () => {
  const { id, files } = await postDocument(driver);
  vi.spyOn(server.context.fileStore, 'remove').mockRejectedValueOnce(new Error('EIO'));
  expect((await driver.request(`DELETE /documents/${id}`)).status).toBe(204);
  expect(await listStoredFileIds(server)).toContain(files[0].id);
  await server.runCleanupJob();
  expect(await listStoredFileIds(server)).not.toContain(files[0].id);
});

it('never leaves a document without its page when the clean-up races the save', async () => {
  for (let delayMs = 0; delayMs < 40; delayMs++) {
    const request = await prepareDocumentRequest(driver);
    server.clock.advance(25 * HOUR_MS);
    const [save] = await Promise.all([
      driver.request('POST /documents', request),
      sleep(delayMs / 2).then(() => deleteOrphanFiles(server.context)),
    ]);
    const download = await driver.request(`GET /files/${request.fileIds[0]}`);
    expect([save.status, download.status]).toBeOneOf([
      [201, 200],
      [409, 404],
    ]);
  }
});
