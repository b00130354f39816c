import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { PaddedCard } from '../../components/Card';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useRefreshWallet } from '../../hooks/useRefreshWallet';
import { useCompanyLink } from '../../hooks/useWalletState';
import { useGetCompanyLinkQuery } from '../../store/driverApi';
import { InviteCodeForm } from './InviteCodeForm';
import { LinkDetails } from './LinkDetails';

export function CompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshWallet = useRefreshWallet();
  return (
    <Screen onRefresh={refreshWallet}>
      <PageTitle>{t('tabs.Company')}</PageTitle>
      <CompanyContent />
    </Screen>
  );
}

function CompanyContent(): ReactElement {
  const { t } = useTranslation();
  const linkQuery = useGetCompanyLinkQuery();
  const link = useCompanyLink();
  if (link === undefined) return <QueryFallback query={linkQuery} />;
  if (link.status !== 'none') return <LinkDetails link={link} />;
  return (
    <>
      <PaddedCard>
        <ScreenIntro
          icon="business-outline"
          title={t('company.introTitle')}
          message={t('company.introMessage')}
        />
        <InviteCodeForm />
      </PaddedCard>
      <Banner tone="accent" icon="information-circle" message={t('company.optional')} />
    </>
  );
}
