import { LEAD_DAY_OPTIONS, type NotificationPrefs } from '@vigenta/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleItem } from '../../components/form/toggleItem';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/layout/Screen';
import { ChoiceRow } from '../../components/list/ChoiceRow';
import { ListGroup } from '../../components/list/ListGroup';
import { Section } from '../../components/list/Section';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppSelector } from '../../hooks/useStore';
import {
  useGetNotificationPrefsQuery,
  useSaveNotificationPrefsMutation,
} from '../../store/driverApi';
import { NextReminder } from './NextReminder';
import { PermissionBanners } from './PermissionBanners';

/** A channel, or a lead day. */
type SwitchId = 'push' | 'email' | number;

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const prefsQuery = useGetNotificationPrefsQuery();
  const prefs = useAppSelector((state) => state.accountCache.notificationPrefs);
  return (
    <Screen title={t('notifications.title')}>
      <PermissionBanners />
      {prefs ? <PrefsEditor prefs={prefs} /> : <QueryFallback query={prefsQuery} />}
    </Screen>
  );
}

/** A switch moves only after the server has stored the change. */
function PrefsEditor({ prefs }: { prefs: NotificationPrefs }): ReactElement {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const [savePrefs] = useSaveNotificationPrefsMutation();
  const [savingId, setSavingId] = useState<SwitchId | null>(null);

  async function saveChange(switchId: SwitchId, change: Partial<NotificationPrefs>): Promise<void> {
    if (savingId !== null) return;
    setSavingId(switchId);
    await savePrefs({ ...prefs, ...change })
      .unwrap()
      .catch(showError);
    setSavingId(null);
  }

  return (
    <>
      <ListGroup>
        <ChoiceRow
          role="switch"
          title={t('notifications.push')}
          subtitle={t('notifications.pushHint')}
          leading={<IconTile icon="notifications-outline" />}
          isChecked={prefs.pushEnabled}
          isBusy={savingId === 'push'}
          onPress={() => saveChange('push', { pushEnabled: !prefs.pushEnabled })}
        />
        <ChoiceRow
          role="switch"
          title={t('notifications.email')}
          subtitle={t('notifications.emailHint')}
          leading={<IconTile icon="mail-outline" />}
          isChecked={prefs.emailEnabled}
          isBusy={savingId === 'email'}
          onPress={() => saveChange('email', { emailEnabled: !prefs.emailEnabled })}
        />
      </ListGroup>
      <Section title={t('notifications.leadDays')}>
        <ListGroup>
          {LEAD_DAY_OPTIONS.map((leadDay) => (
            <ChoiceRow
              key={leadDay}
              role="switch"
              title={t('notifications.leadDay', { count: leadDay })}
              isChecked={prefs.leadDays.includes(leadDay)}
              isBusy={savingId === leadDay}
              onPress={() => saveChange(leadDay, { leadDays: toggleItem(prefs.leadDays, leadDay) })}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('notifications.next')}>
        <ListGroup>
          <NextReminder prefs={prefs} />
        </ListGroup>
      </Section>
    </>
  );
}
