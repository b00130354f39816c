import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useOverlays } from '../components/overlays/OverlayHost';
import { useAppNavigation } from './useAppNavigation';
import { useDialogs } from './useDialogs';

interface DiscardGuard {
  /** Calls `navigate` without asking, unless the user left the screen during a slow save. */
  leaveScreen(navigate: () => void): void;
}

/** Asks before any back action leaves a screen with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmAction } = useDialogs();
  const { dismissOverlays } = useOverlays();
  const isDisabledRef = useRef(false);

  // A swipe moves the screen away before the guard can ask.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !hasUnsavedChanges && Platform.OS === 'ios' }),
    [navigation, hasUnsavedChanges],
  );

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isDisabledRef.current) {
      const isConfirmed = await confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    leaveScreen(navigate) {
      if (!navigation.isFocused()) return;
      isDisabledRef.current = true;
      dismissOverlays();
      navigate();
    },
  };
}
