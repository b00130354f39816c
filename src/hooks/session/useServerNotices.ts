import { getReminderText, type Notice } from '@vigenta/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useToasts } from '../../components/overlays/ToastHost';
import type { NotificationScheduler } from '../../reminders/notificationScheduler';
import { settingsChanged } from '../../store/settingsSlice';
import { useRefreshWallet } from '../useRefreshWallet';
import { useServices } from '../useServices';
import { useAppDispatch, useAppSelector, useLanguage, useToday } from '../useStore';
import { useCurrentDocuments } from '../useWalletState';
import { useOpenNotification } from './useOpenNotification';

/** Registers this phone with the push gateway, and shows each notice through `scheduler`. */
export function useServerNotices(scheduler: NotificationScheduler): void {
  const { t } = useTranslation();
  const { pushGateway, platform } = useServices();
  const { showToast } = useToasts();
  const dispatch = useAppDispatch();
  const refreshWallet = useRefreshWallet();
  const openNotification = useOpenNotification();
  const today = useToday();
  const language = useLanguage();
  const documents = useCurrentDocuments();
  const pushToken = useAppSelector((state) => state.settings.pushToken);
  const isLoaded = useAppSelector((state) => state.wallet.loadStatus === 'ready');

  function getNoticeText(notice: Notice): { title: string; body: string } {
    if (notice.kind === 'reminder')
      return getReminderText(notice.documentType, notice.expiryDate, today, language);
    const values = {
      company: notice.companyName,
      type: notice.documentId === null ? '' : t(`typesInline.${notice.documentType}`),
    };
    return {
      title: t(`notices.${notice.kind}.title`),
      body: t(`notices.${notice.kind}.body`, values),
    };
  }

  const handleNotice = useEffectEvent(async (notice: Notice) => {
    const { key, documentId } = notice;
    if (notice.kind !== 'reminder') {
      void refreshWallet();
    } else if (
      !documents.some(({ id, expiryDate }) => id === documentId && expiryDate === notice.expiryDate)
    ) {
      // One side is out of date. After a sync the server cancels the notice or delivers it again.
      void refreshWallet();
      throw new Error(`Notice ${notice.id} matches no current document`);
    }
    const text = getNoticeText(notice);
    await scheduler.showOnce({ key, documentId, ...text }, () =>
      showToast({ kind: 'notice', ...text, onPress: () => openNotification({ documentId }) }),
    );
  });

  useEffect(() => {
    if (pushToken === null) dispatch(settingsChanged({ pushToken: createUuid() }));
    if (pushToken === null || !isLoaded) return undefined;
    const unsubscribe = pushGateway.onMessage((notice) => handleNotice(notice));
    void pushGateway.register(pushToken, platform);
    return () => {
      unsubscribe();
      void pushGateway.unregister();
    };
  }, [pushGateway, platform, pushToken, isLoaded, dispatch]);
}
