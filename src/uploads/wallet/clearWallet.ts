import type { WalletOptions } from './openWallet';
import { listAccountFiles } from './pageStore';
import { isSave } from './walletState';
import { createWalletStorage } from './walletStorage';

type StorageOptions = Pick<WalletOptions, 'accountId' | 'keyValueStorage' | 'fileStorage'>;

async function deleteAccountFiles(
  { accountId, fileStorage }: StorageOptions,
  retainedFileNames: string[],
): Promise<void> {
  for (const fileName of await listAccountFiles(fileStorage, accountId)) {
    if (!retainedFileNames.includes(fileName)) await fileStorage.deleteFile(fileName);
  }
}

/** For sign-out, after `close`. Keeps the queue, its files and the draft's files. */
export async function clearWalletCache(
  options: StorageOptions & Pick<WalletOptions, 'getRetainedFileNames'>,
): Promise<void> {
  const storage = createWalletStorage(options.keyValueStorage, options.accountId);
  const draftFileNames = options.getRetainedFileNames();
  await storage.removeCache();
  const { queue } = await storage.readState();
  const queuedFileNames = queue
    .filter(isSave)
    .flatMap(({ pages }) => pages.map((page) => page.fileName));
  await deleteAccountFiles(options, [...queuedFileNames, ...draftFileNames]);
}

/** For account deletion, after `close`. */
export async function deleteWalletData(options: StorageOptions): Promise<void> {
  const storage = createWalletStorage(options.keyValueStorage, options.accountId);
  await storage.removeQueue();
  await storage.removeCache();
  await deleteAccountFiles(options, []);
}
