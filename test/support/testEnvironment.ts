import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases';
import { LOCAL_SETTINGS } from '../../dev/server/localSettings';
import { startMailbox } from '../../dev/server/mailbox';
import type { Settings } from '../../server/src/platform/settings';

/** Creates an empty database, a file directory and a mailbox, and the settings that name them. */
export async function createTestEnvironment() {
  const databaseName = `vigenta_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'vigenta-files-'));
  const mailbox = await startMailbox();
  const settings: Settings = {
    ...LOCAL_SETTINGS,
    databaseUrl,
    filesDirectory,
    smtpUrl: mailbox.url,
    port: 0,
  };
  return {
    settings,
    mailbox,
    async destroy() {
      await mailbox.stop();
      await rm(filesDirectory, { recursive: true, force: true });
      await dropDatabase(databaseName);
    },
  };
}
