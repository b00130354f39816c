import { DEFAULT_NOTIFICATION_PREFS } from '@vigenta/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationPress } from '../../device/notifications';
import { createNotificationScheduler } from '../../reminders/notificationScheduler';
import { useDriverData } from '../useDriverData';
import { useServices } from '../useServices';
import { useAppSelector, useLanguage } from '../useStore';
import { useCurrentDocuments } from '../useWalletState';
import { useOpenNotification } from './useOpenNotification';
import { useServerNotices } from './useServerNotices';

/** Keeps the phone's reminder schedule current, shows the server's notices, and handles presses. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const services = useServices();
  const { localNotifications } = services;
  const { accountId } = useDriverData();
  const language = useLanguage();
  const documents = useCurrentDocuments();
  const isLoaded = useAppSelector((state) => state.wallet.loadStatus !== 'loading');
  const prefs = useAppSelector(
    (state) => state.accountCache.notificationPrefs ?? DEFAULT_NOTIFICATION_PREFS,
  );
  const { today, timeZone, isForeground, permissions } = useAppSelector((state) => state.device);
  const openNotification = useOpenNotification();
  const scheduler = useMemo(
    () => createNotificationScheduler(services, accountId),
    [services, accountId],
  );

  // Upload progress changes `documents` many times a second, and must not rebuild the schedule.
  const expirySignature = documents
    .map(({ id, type, expiryDate }) => `${id}:${type}:${expiryDate}`)
    .join();
  const updateSchedule = useEffectEvent(() =>
    // A failed update is repeated on the next foreground.
    scheduler.updateSchedule({ documents, prefs, language }).catch(() => undefined),
  );

  useEffect(() => {
    void localNotifications.configureChannel(t('notifications.channelName'));
  }, [localNotifications, t]);

  useEffect(() => {
    if (isLoaded) void updateSchedule();
  }, [
    isLoaded,
    expirySignature,
    prefs,
    language,
    today,
    timeZone,
    isForeground,
    permissions.notifications,
  ]);

  // The press that launched the app arrives during mount, before the navigator accepts actions.
  const [lastPress, setLastPress] = useState<NotificationPress | null>(null);
  useEffect(() => localNotifications.onPress(setLastPress), [localNotifications]);
  const handlePress = useEffectEvent(openNotification);
  useEffect(() => {
    if (lastPress !== null) handlePress(lastPress);
  }, [lastPress]);

  useServerNotices(scheduler);
}
