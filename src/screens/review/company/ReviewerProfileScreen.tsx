import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../../components/AccountCard';
import { IconTile } from '../../../components/IconTile';
import { PageTitle } from '../../../components/layout/PageTitle';
import { Screen } from '../../../components/layout/Screen';
import { ListGroup } from '../../../components/list/ListGroup';
import { ListRow } from '../../../components/list/ListRow';
import { Section } from '../../../components/list/Section';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useGetCompanyQuery } from '../../../store/reviewApi';
import { InviteCodeCard } from './InviteCodeCard';

export function ReviewerProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useGetCompanyQuery();
  const company = query.data;
  return (
    <Screen onRefresh={() => query.refetch().unwrap()}>
      <PageTitle>{t('tabs.Profile')}</PageTitle>
      {company ? (
        <>
          <AccountCard name={company.name} detail={`${t('profile.taxId')} ${company.taxId}`} />
          <Section title={t('company.inviteCode')}>
            <InviteCodeCard company={company} />
          </Section>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
      <ListGroup>
        <ListRow
          title={t('mandatory.title')}
          subtitle={company?.mandatoryTypes.map((type) => t(`typesShort.${type}`)).join(', ')}
          leading={<IconTile icon="options-outline" />}
          onPress={() => navigation.navigate('MandatoryTypes')}
        />
        <ListRow
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          leading={<IconTile icon="settings-outline" />}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}
