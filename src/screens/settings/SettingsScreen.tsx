import { LANGUAGES } from '@vigenta/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/list/ListGroup';
import { ListRow } from '../../components/list/ListRow';
import { RadioGroup } from '../../components/list/RadioGroup';
import { Section } from '../../components/list/Section';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { APPEARANCES, settingsChanged } from '../../store/settingsSlice';
import { PermissionBanners } from './PermissionBanners';
import {
  useAccountActions,
  useDriverAccountActions,
  type AccountActions,
} from './useAccountActions';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export function DriverSettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const accountActions = useDriverAccountActions();
  return (
    <SettingsScreen accountActions={accountActions}>
      <PermissionBanners />
      <ListGroup>
        <ListRow
          title={t('notifications.title')}
          subtitle={t('settings.notificationsSummary')}
          leading={<IconTile icon="notifications-outline" />}
          onPress={() => navigation.navigate('Notifications')}
        />
      </ListGroup>
    </SettingsScreen>
  );
}

export function ReviewerSettingsScreen(): ReactElement {
  const accountActions = useAccountActions(null);
  return <SettingsScreen accountActions={accountActions} />;
}

function SettingsScreen({
  accountActions,
  children,
}: {
  accountActions: AccountActions;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const { signOut, deleteAccount, pendingAction } = accountActions;
  return (
    <Screen title={t('settings.title')}>
      {children}
      <RadioGroup
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS.map((value) => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        selectedValue={settings.language}
        onSelect={(language) => dispatch(settingsChanged({ language }))}
      />
      <RadioGroup
        title={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        selectedValue={settings.appearance}
        onSelect={(appearance) => dispatch(settingsChanged({ appearance }))}
      />
      <Section title={t('settings.account')}>
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t('settings.signOut')}
          isLoading={pendingAction === 'signOut'}
          onPress={signOut}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('settings.deleteAccount')}
          isLoading={pendingAction === 'deleteAccount'}
          onPress={deleteAccount}
        />
      </Section>
    </Screen>
  );
}
