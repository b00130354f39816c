import { isCardType, type DocumentType, type Requirement } from '@vigenta/core';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDialogs } from '../../hooks/useDialogs';
import { useDriverData } from '../../hooks/useDriverData';
import {
  createAddDraft,
  createEditDraft,
  createRenewDraft,
  type Draft,
} from '../../uploads/drafts/draft';
import type { WalletDocument } from '../../uploads/walletTypes';
import { useAcquirePages } from '../capture/useAcquirePages';

interface DocumentActions {
  addDocument(type: DocumentType): Promise<void>;
  renewDocument(document: WalletDocument): Promise<void>;
  editDocument(document: WalletDocument): void;
  /** Adds a missing document, renews an expired one, or edits a rejected one. */
  resolveRequirement(requirement: Requirement<WalletDocument>): void;
}

/** The entry points to the document form. */
export function useDocumentActions(): DocumentActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { wallet, draftStore } = useDriverData();
  const { askChoice } = useDialogs();
  const acquirePages = useAcquirePages();

  function startWithPages(draft: Draft, title: string): Promise<void> {
    draftStore.startDraft(draft);
    return acquirePages({ title, draft, pageIndex: 0, isFirstStep: true });
  }

  function renewDocument(document: WalletDocument): Promise<void> {
    return startWithPages(
      createRenewDraft(document),
      t('capture.renewTitle', { type: t(`typesInline.${document.type}`) }),
    );
  }

  function editDocument(document: WalletDocument): void {
    const unfinishedDraft = draftStore
      .listDrafts()
      .find(
        ({ target, isModified }) =>
          isModified && target.kind === 'edit' && target.documentId === document.id,
      );
    const draft = unfinishedDraft ?? createEditDraft(document);
    if (!unfinishedDraft) draftStore.startDraft(draft);
    navigation.navigate('DocumentForm', { draftId: draft.id });
  }

  async function addDocument(type: DocumentType): Promise<void> {
    const typeName = t(`typesInline.${type}`);
    const existingDocument = wallet
      .getSnapshot()
      .documents.find((document) => document.isCurrent && document.type === type);
    if (existingDocument && isCardType(type)) {
      const choice = await askChoice({
        title: t('alreadyHeld.title', { type: typeName }),
        message: t('alreadyHeld.message'),
        choices: [
          { value: 'renew', label: t('alreadyHeld.renew'), variant: 'primary' },
          { value: 'add', label: t('alreadyHeld.add'), variant: 'secondary' },
        ],
      });
      if (choice === null) return;
      if (choice === 'renew') return renewDocument(existingDocument);
    }
    return startWithPages(createAddDraft(type), t('capture.addTitle', { type: typeName }));
  }

  function resolveRequirement({ type, status, document }: Requirement<WalletDocument>): void {
    if (document === null) void addDocument(type);
    else if (status === 'rejected') editDocument(document);
    else void renewDocument(document);
  }

  return { addDocument, renewDocument, editDocument, resolveRequirement };
}
