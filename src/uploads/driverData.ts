import { hasCategories, type DocumentFields } from '@vigenta/core';
import type { Services } from '../services';
import type { Draft } from './drafts/draft';
import { getDraftsStorageKey, openDraftStore, type DraftStore } from './drafts/draftStore';
import { clearWalletCache, deleteWalletData } from './wallet/clearWallet';
import { openWallet } from './wallet/openWallet';
import type { Wallet } from './walletTypes';

/** Everything that one driver's account keeps on the phone. */
export interface DriverData {
  accountId: string;
  wallet: Wallet;
  draftStore: DraftStore;
  close(): Promise<void>;
}

export async function openDriverData(services: Services, accountId: string): Promise<DriverData> {
  // After a failed write, the persisted store can name an earlier account than the keystore does.
  services.backend.accounts.resumeSession(accountId);
  const draftStore = await openDraftStore(services.keyValueStorage, accountId);
  const wallet = await openWallet({
    ...services,
    accountId,
    records: services.backend.records,
    getRetainedFileNames: draftStore.listFileNames,
  });
  return { accountId, wallet, draftStore, close: () => wallet.close() };
}

function enqueueDraft(
  wallet: Wallet,
  { id, target, pages }: Draft,
  fields: DocumentFields,
): Promise<void> {
  const content = {
    ...fields,
    categories: hasCategories(fields.type) ? fields.categories : [],
    pages,
  };
  if (target.kind === 'edit')
    return wallet.editDocument(target.documentId, content, target.baseRevision);

  return target.kind === 'renew'
    ? wallet.renewDocument(id, content, target.documentId)
    : wallet.addDocument(id, content);
}

/** Moves a draft into the upload queue. The draft is deleted only after the queue is durable. */
export async function saveDraft(
  { wallet, draftStore }: DriverData,
  draft: Draft,
  fields: DocumentFields,
): Promise<void> {
  await enqueueDraft(wallet, draft, fields);
  await draftStore.deleteDraft(draft.id);
}

/** Keeps the drafts and the queue for the account's next sign-in. */
export async function clearDriverCache(services: Services, accountId: string): Promise<void> {
  const draftStore = await openDraftStore(services.keyValueStorage, accountId);
  await clearWalletCache({
    ...services,
    accountId,
    getRetainedFileNames: draftStore.listFileNames,
  });
}

export async function deleteDriverData(services: Services, accountId: string): Promise<void> {
  await services.keyValueStorage.removeItem(getDraftsStorageKey(accountId));
  await deleteWalletData({ ...services, accountId });
}
