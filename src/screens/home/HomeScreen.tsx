import { isRequirementMet } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { GreetingHeader } from '../../components/layout/GreetingHeader';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/list/ListGroup';
import { Section } from '../../components/list/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefreshWallet } from '../../hooks/useRefreshWallet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useCurrentDocuments, useGauge } from '../../hooks/useWalletState';
import { settingsChanged } from '../../store/settingsSlice';
import { RequirementRow } from '../documents/RequirementRow';
import { WalletFallback } from '../documents/WalletFallback';
import { DriverGauge } from './DriverGauge';
import { FrontPageList } from './FrontPageList';
import { UnsentWorkList } from './UnsentWorkList';
import { UpcomingExpiries } from './UpcomingExpiries';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshWallet = useRefreshWallet();
  const fullName = useAppSelector((state) => state.accountCache.profile?.fullName ?? '');
  const isLoaded = useAppSelector((state) => state.wallet.loadStatus === 'ready');
  const hasDocuments = useCurrentDocuments().length > 0;
  return (
    <Screen onRefresh={refreshWallet}>
      <GreetingHeader
        fullName={fullName}
        displayName={fullName.split(' ')[0] ?? ''}
        action={
          <IconButton
            icon="notifications-outline"
            color="primary"
            fill="card"
            label={t('notifications.title')}
            onPress={() => navigation.navigate('Notifications')}
          />
        }
      />
      {isLoaded && <DriverGauge />}
      <UnsentWorkList />
      {hasDocuments ? <UpcomingExpiries /> : <WalletFallback />}
      {isLoaded && <UnmetRequirements />}
      {hasDocuments && <FrontPageList />}
      {hasDocuments && <OriginalsNotice />}
    </Screen>
  );
}

function UnmetRequirements(): ReactElement | null {
  const { t } = useTranslation();
  const requirements = useGauge().requirements.filter(
    (requirement) => !isRequirementMet(requirement),
  );
  if (requirements.length === 0) return null;
  return (
    <Section title={t('home.needsAttention')}>
      <ListGroup>
        {requirements.map((requirement) => (
          <RequirementRow key={requirement.type} requirement={requirement} />
        ))}
      </ListGroup>
    </Section>
  );
}

function OriginalsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDismissed = useAppSelector((state) => state.settings.hasDismissedOriginalsNotice);
  if (isDismissed) return null;
  return (
    <Banner
      tone="accent"
      icon="information-circle"
      message={t('home.originalsNotice')}
      actions={[
        {
          label: t('common.understood'),
          onPress: () => dispatch(settingsChanged({ hasDismissedOriginalsNotice: true })),
        },
      ]}
    />
  );
}
