import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/Button';
import type { ReviewActions } from './useReviewDecision';

interface DecisionFooterProps {
  actions: ReviewActions;
  approveLabel: string;
  /** The decision in force is not offered again. */
  status: 'unreviewed' | 'pending' | 'approved' | 'rejected';
}

export function DecisionFooter({
  actions,
  approveLabel,
  status,
}: DecisionFooterProps): ReactElement {
  const { t } = useTranslation();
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
          onPress={actions.approveSubject}
        />
      )}
    </ButtonRow>
  );
}
