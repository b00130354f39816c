import { expect, it } from 'vitest';
import { createMemoryKeyValueStorage } from '../../../dev/memory/storage';
import { StorageFullError } from '../../device/storage';
import { createAddDraft } from './draft';
import { openDraftStore } from './draftStore';

const PAGE = { fileName: 'front.jpg', mime: 'image/jpeg', fileId: null };

async function startDraft() {
  const storage = createMemoryKeyValueStorage();
  const store = await openDraftStore(storage, 'account-a');
  const draft = createAddDraft('licence');
  store.startDraft(draft);
  return { storage, store, draftId: draft.id };
}

it('restores only modified drafts', async () => {
  const { storage, store, draftId } = await startDraft();
  store.startDraft(createAddDraft('cap'));
  await store.setPage(draftId, 0, PAGE);
  expect((await openDraftStore(storage, 'account-a')).listDrafts()).toMatchObject([
    { id: draftId, pages: [PAGE] },
  ]);
});

it('hides a draft from another account', async () => {
  const { storage, store, draftId } = await startDraft();
  await store.setPage(draftId, 0, PAGE);
  expect((await openDraftStore(storage, 'account-b')).listDrafts()).toEqual([]);
});

it('keeps a page in memory when its write fails', async () => {
  const { storage, store, draftId } = await startDraft();
  storage.isFull = true;
  await expect(store.setPage(draftId, 0, PAGE)).rejects.toThrow(StorageFullError);
  expect(store.listFileNames()).toEqual(['front.jpg']);
});
