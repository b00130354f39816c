import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import { useDriverData } from '../../hooks/useDriverData';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { clearSession } from '../../store/sessionThunks';
import type { DriverData } from '../../uploads/driverData';

export interface AccountActions {
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  pendingAction: 'signOut' | 'deleteAccount' | null;
}

/** `driverData` is null for a reviewer. */
export function useAccountActions(driverData: DriverData | null): AccountActions {
  const { t } = useTranslation();
  const { accounts } = useServices().backend;
  const dispatch = useAppDispatch();
  const { confirmAction } = useDialogs();
  const { showError } = useFeedback();
  const hasUnsentWork = useAppSelector(
    ({ wallet }) =>
      wallet.queuedOperationCount > 0 || wallet.drafts.some((draft) => draft.isModified),
  );
  const [pendingAction, setPendingAction] = useState<AccountActions['pendingAction']>(null);
  const role = driverData ? 'driver' : 'reviewer';

  async function endSession(action: 'signOut' | 'deleteAccount'): Promise<void> {
    setPendingAction(action);
    try {
      await accounts[action]();
      await driverData?.close();
      await dispatch(clearSession({ keepUnsentWork: action === 'signOut' }));
    } catch (error) {
      showError(error);
      setPendingAction(null);
    }
  }

  return {
    pendingAction,
    async signOut() {
      const isConfirmed = await confirmAction({
        title: t('settings.signOutTitle'),
        message: t(`settings.signOutMessage.${hasUnsentWork ? 'unsent' : role}`),
        confirmLabel: t('settings.signOut'),
      });
      if (isConfirmed) await endSession('signOut');
    },
    async deleteAccount() {
      const isConfirmed = await confirmAction({
        title: t('settings.deleteTitle'),
        message: t(`settings.deleteMessage.${role}`),
        confirmLabel: t('settings.deleteConfirm'),
        isDestructive: true,
      });
      if (isConfirmed) await endSession('deleteAccount');
    },
  };
}

export function useDriverAccountActions(): AccountActions {
  return useAccountActions(useDriverData());
}
