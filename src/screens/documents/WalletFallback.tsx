import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { SkeletonList } from '../../components/states/SkeletonList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefreshWallet } from '../../hooks/useRefreshWallet';
import { useAppSelector } from '../../hooks/useStore';
import { CardsIllustration } from './CardsIllustration';

/** Stands in for the documents while there are none to show: loading, failed or empty. */
export function WalletFallback(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshWallet = useRefreshWallet();
  const loadStatus = useAppSelector((state) => state.wallet.loadStatus);
  if (loadStatus === 'loading') return <SkeletonList />;
  if (loadStatus === 'failed')
    return <ErrorState message={t('documents.loadFailed')} onRetry={refreshWallet} />;
  return (
    <EmptyState
      illustration={<CardsIllustration />}
      title={t('documents.emptyTitle')}
      message={t('documents.emptyMessage')}
      action={
        <Button
          icon="add"
          label={t('documents.add')}
          onPress={() => navigation.navigate('ChooseType')}
        />
      }
    />
  );
}
