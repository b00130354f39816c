import type { KeyValueStorage } from '../../device/storage';
import { createEmitter, type Unsubscribe } from '../../device/subscription';
import type { Page } from '../walletTypes';
import type { Draft, DraftValues } from './draft';

interface StoredDrafts {
  version: 1;
  drafts: Draft[];
}

/**
 * A change is visible at once, and durable when its promise resolves. After a failed write the
 * change stays in memory. Unreferenced page files are deleted when the wallet next opens.
 */
export interface DraftStore {
  listDrafts(): Draft[];
  listFileNames(): string[];
  subscribe(listener: () => void): Unsubscribe;
  /** The draft is persisted from its first modification on. */
  startDraft(draft: Draft): void;
  setValues(draftId: string, values: DraftValues): Promise<void>;
  /** Replaces the page at `pageIndex`, or appends when there is none. */
  setPage(draftId: string, pageIndex: number, page: Page): Promise<void>;
  movePage(draftId: string, fromIndex: number, toIndex: number): Promise<void>;
  removePage(draftId: string, pageIndex: number): Promise<void>;
  deleteDraft(draftId: string): Promise<void>;
  /** Forgets the draft unless it was modified, so that it no longer retains its document's files. */
  releaseDraft(draftId: string): void;
}

export function getDraftsStorageKey(accountId: string): string {
  return `drafts:${accountId}`;
}

export async function openDraftStore(
  storage: KeyValueStorage,
  accountId: string,
): Promise<DraftStore> {
  const storageKey = getDraftsStorageKey(accountId);
  const storedJson = await storage.getItem(storageKey);
  const changes = createEmitter();
  let drafts = storedJson === null ? [] : (JSON.parse(storedJson) as StoredDrafts).drafts;
  let lastWrite = Promise.resolve();

  function writeDrafts(): Promise<void> {
    const stored: StoredDrafts = { version: 1, drafts: drafts.filter((draft) => draft.isModified) };
    return storage.setItem(storageKey, JSON.stringify(stored));
  }

  function replaceDrafts(nextDrafts: Draft[]): Promise<void> {
    drafts = nextDrafts;
    changes.emit();
    lastWrite = lastWrite.then(writeDrafts, writeDrafts);
    return lastWrite;
  }

  function updateDraft(
    draftId: string,
    getChanges: (draft: Draft) => Partial<Draft>,
  ): Promise<void> {
    return replaceDrafts(
      drafts.map((draft) =>
        draft.id === draftId ? { ...draft, ...getChanges(draft), isModified: true } : draft,
      ),
    );
  }

  function updatePages(draftId: string, mutatePages: (pages: Page[]) => void): Promise<void> {
    return updateDraft(draftId, (draft) => {
      const pages = [...draft.pages];
      mutatePages(pages);
      return { pages };
    });
  }

  return {
    listDrafts: () => drafts,
    listFileNames: () => drafts.flatMap((draft) => draft.pages.map((page) => page.fileName)),
    subscribe: changes.subscribe,
    startDraft(draft) {
      drafts = [...drafts, draft];
      changes.emit();
    },
    releaseDraft(draftId) {
      drafts = drafts.filter((draft) => draft.id !== draftId || draft.isModified);
      changes.emit();
    },
    setValues: (draftId, values) => updateDraft(draftId, () => ({ values })),
    setPage: (draftId, pageIndex, page) =>
      updatePages(draftId, (pages) => pages.splice(pageIndex, 1, page)),
    movePage: (draftId, fromIndex, toIndex) =>
      updatePages(draftId, (pages) => {
        const movedPages = pages.splice(fromIndex, 1);
        pages.splice(toIndex, 0, ...movedPages);
      }),
    removePage: (draftId, pageIndex) => updatePages(draftId, (pages) => pages.splice(pageIndex, 1)),
    deleteDraft: (draftId) => replaceDrafts(drafts.filter((draft) => draft.id !== draftId)),
  };
}
