import { useCallback } from 'react';
import { useOverlays } from '../../components/overlays/OverlayHost';
import type { NotificationPress } from '../../device/notifications';
import { useAppNavigation } from '../useAppNavigation';

/** Returns a function that opens a notification's document above Home, or the Company tab. */
export function useOpenNotification(): (press: NotificationPress) => void {
  const navigation = useAppNavigation();
  const { dismissOverlays } = useOverlays();
  return useCallback(
    ({ documentId }) => {
      dismissOverlays();
      const key = navigation.getState().routes[0]?.key;
      // One reset, so that an open form's discard guard asks once and can cancel all of it.
      navigation.reset({
        routes:
          documentId === null
            ? [{ key, name: 'Tabs', params: { screen: 'Company' } }]
            : [
                { key, name: 'Tabs', params: { screen: 'Home' } },
                { name: 'DocumentDetail', params: { documentId } },
              ],
      });
    },
    [navigation, dismissOverlays],
  );
}
