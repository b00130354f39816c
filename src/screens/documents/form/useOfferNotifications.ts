import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePermission } from '../../../hooks/usePermission';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { settingsChanged } from '../../../store/settingsSlice';

/** Returns a function that explains notifications before the system prompt, once per installation. */
export function useOfferNotifications(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirmAction } = useDialogs();
  const { status, requestPermission } = usePermission('notifications');
  const hasOffered = useAppSelector((state) => state.settings.hasOfferedNotifications);

  return async () => {
    if (hasOffered || status !== 'undetermined') return;
    dispatch(settingsChanged({ hasOfferedNotifications: true }));
    const isAccepted = await confirmAction({
      title: t('notifications.offer.title'),
      message: t('notifications.offer.message'),
      confirmLabel: t('notifications.offer.confirm'),
      cancelLabel: t('notifications.offer.cancel'),
    });
    if (isAccepted) await requestPermission();
  };
}
