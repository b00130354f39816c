import { getReminderText, type NotificationPrefs } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_ICONS } from '../../components/documents/documentIcons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/list/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useLanguage } from '../../hooks/useStore';
import { useCurrentDocuments } from '../../hooks/useWalletState';
import { planReminders } from '../../reminders/planReminders';

export function NextReminder({ prefs }: { prefs: NotificationPrefs }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const documents = useCurrentDocuments();

  if (!prefs.pushEnabled && !prefs.emailEnabled) {
    return (
      <ListRow
        title={t('notifications.allOff')}
        subtitle={t('notifications.allOffHint')}
        leading={<IconTile icon="notifications-off-outline" tone="warning" />}
      />
    );
  }
  const reminder = planReminders(documents, prefs.leadDays, clock.now()).find(
    ({ isOverdue }) => !isOverdue,
  );
  if (reminder === undefined) {
    return (
      <ListRow
        title={t('notifications.none')}
        subtitle={t('notifications.noneHint')}
        leading={<IconTile icon="calendar-clear-outline" />}
      />
    );
  }
  const { date } = reminder;
  return (
    <ListRow
      title={getReminderText(reminder.documentType, reminder.expiryDate, date, language).title}
      subtitle={t('notifications.nextAt', { date: formatDate(date, 'weekday') })}
      leading={<IconTile icon={DOCUMENT_ICONS[reminder.documentType]} />}
    />
  );
}
