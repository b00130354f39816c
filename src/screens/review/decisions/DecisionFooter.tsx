import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageRequest } from '../../../api/backend';
import { Button, ButtonRow } from '../../../components/Button';
import { DOUBLE_TAP_TIMEOUT_MS, useHasElapsed } from '../../../hooks/useHasElapsed';
import { useAppSelector } from '../../../hooks/useStore';
import { useGetImageDataUriQuery } from '../../../store/reviewApi';
import type { ReviewActions } from './useReviewDecision';

interface DecisionFooterProps {
  actions: ReviewActions;
  approveLabel: string;
  /** The decision in force is not offered again. */
  status: 'unreviewed' | 'pending' | 'approved' | 'rejected';
  /** Approval is disabled until this image has loaded, so nothing is approved unseen. */
  requiredImage: ImageRequest | undefined;
}

export function DecisionFooter({
  actions,
  approveLabel,
  status,
  requiredImage,
}: DecisionFooterProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: dataUri } = useGetImageDataUriQuery(requiredImage ?? skipToken);
  const hasShownImage = useHasElapsed(dataUri !== undefined, DOUBLE_TAP_TIMEOUT_MS);
  // Offline the button stays enabled, so that a press reports the missing connection.
  const isConnected = useAppSelector((state) => state.device.isConnected);
  return (
    <ButtonRow>
      {status !== 'rejected' && (
        <Button
          variant="danger"
          grow={1}
          label={t('review.reject')}
          onPress={actions.rejectSubject}
        />
      )}
      {status !== 'approved' && (
        <Button
          grow={4}
          label={approveLabel}
          isLoading={actions.isApproving}
          isDisabled={isConnected && !hasShownImage}
          onPress={actions.approveSubject}
        />
      )}
    </ButtonRow>
  );
}
