import type { Draft } from '../uploads/drafts/draft';
import { useLastDefined } from './useLastDefined';
import { useAppSelector } from './useStore';
import { useWalletDocument } from './useWalletState';

export function useDraft(draftId: string): Draft {
  const draft = useLastDefined(
    useAppSelector((state) => state.wallet.drafts.find(({ id }) => id === draftId)),
  );
  if (draft === undefined)
    throw new Error(`No draft has id ${draftId}; call startDraft before navigating`);
  return draft;
}

/** The company's reason, while the draft edits a rejected document. */
export function useRejectionReason({ target }: Draft): string | null {
  const document = useWalletDocument(target.kind === 'edit' ? target.documentId : undefined);
  return document?.reviewStatus === 'rejected' ? document.reviewReason : null;
}
