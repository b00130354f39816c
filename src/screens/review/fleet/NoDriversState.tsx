import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function NoDriversState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={<IconTile icon="people-outline" size={64} />}
      title={t('fleet.emptyTitle')}
      message={t('fleet.emptyMessage')}
      action={
        <Button
          label={t('fleet.showInviteCode')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
        />
      }
    />
  );
}
