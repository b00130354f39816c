import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/AccountCard';
import { Icon } from '../../components/Icon';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/list/ListGroup';
import { ListRow } from '../../components/list/ListRow';
import { ProfileDetails } from '../../components/ProfileDetails';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefreshWallet } from '../../hooks/useRefreshWallet';
import { useAppSelector } from '../../hooks/useStore';

export function ProfileScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshWallet = useRefreshWallet();
  const profile = useAppSelector((state) => state.accountCache.profile);
  if (!profile) return null;
  return (
    <Screen onRefresh={refreshWallet}>
      <PageTitle>{t('tabs.Profile')}</PageTitle>
      <AccountCard name={profile.fullName} />
      <ListGroup>
        <ListRow
          title={t('profile.edit')}
          leading={<Icon name="create-outline" color="primary" />}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          title={t('settings.title')}
          leading={<Icon name="settings-outline" color="primary" />}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
      <ProfileDetails profile={profile} />
    </Screen>
  );
}
