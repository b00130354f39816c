import type { DocumentRecord, ReviewRequest } from '@vigenta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/OverlayHost';
import { useFeedback } from '../../../hooks/useFeedback';
import { useAppSelector } from '../../../hooks/useStore';
import { toFailure, type Failure } from '../../../store/failure';
import { useReviewDocumentMutation, useReviewDriverMutation } from '../../../store/reviewApi';
import { RejectionDialog, type ReviewSubject } from './RejectionDialog';

const OFFLINE_FAILURE: Failure = { failureCode: 'network_unavailable' };
const STALE_SUBJECT_CODES: Failure['failureCode'][] = ['revision_conflict', 'not_found'];

export interface ReviewActions {
  approveSubject(): Promise<void>;
  rejectSubject(): void;
  isApproving: boolean;
}

function useReviewDecision(
  subject: ReviewSubject,
  revision: number,
  sendDecision: (request: ReviewRequest) => Promise<void>,
): ReviewActions {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { showSuccess, showError } = useFeedback();
  const isConnected = useAppSelector((state) => state.device.isConnected);
  const [isApproving, setIsApproving] = useState(false);

  /** Rejects only when sending the same decision again could succeed. */
  async function submitDecision(request: ReviewRequest): Promise<void> {
    try {
      await sendDecision(request);
      showSuccess(t(`review.${subject}.${request.decision}`));
    } catch (error) {
      if (!STALE_SUBJECT_CODES.includes(toFailure(error).failureCode)) throw error;
      showError(error);
    }
  }

  return {
    isApproving,
    async approveSubject() {
      setIsApproving(true);
      await submitDecision({ decision: 'approved', reason: null, revision }).catch(showError);
      setIsApproving(false);
    },
    rejectSubject() {
      if (!isConnected) {
        showError(OFFLINE_FAILURE);
        return;
      }
      void showOverlay(
        (close) => (
          <RejectionDialog
            subject={subject}
            revision={revision}
            onSubmit={(request) => submitDecision(request).then(() => close(null))}
            onCancel={() => close(null)}
          />
        ),
        { isDismissible: false },
      );
    },
  };
}

export function useDocumentDecision(
  document: DocumentRecord,
  onDecided?: () => void,
): ReviewActions {
  const [reviewDocument] = useReviewDocumentMutation();
  return useReviewDecision('document', document.revision, async (request) => {
    await reviewDocument({ documentId: document.id, request }).unwrap();
    onDecided?.();
  });
}

export function useDriverDecision(
  driverId: string,
  linkRevision: number,
  onRejected: () => void,
): ReviewActions {
  const [reviewDriver] = useReviewDriverMutation();
  return useReviewDecision('driver', linkRevision, async (request) => {
    await reviewDriver({ driverId, request }).unwrap();
    if (request.decision === 'rejected') onRejected();
  });
}
