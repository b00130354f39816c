import { useEffect } from 'react';
import {
  useGetNotificationPrefsQuery,
  useSaveNotificationPrefsMutation,
} from '../../store/driverApi';
import { useAppSelector, useLanguage } from '../useStore';

/** Reports the phone's time zone and the app's language. A failed report is repeated after the next fetch. */
export function useLocaleSync(): void {
  const { data: prefs, fulfilledTimeStamp } = useGetNotificationPrefsQuery();
  const [savePrefs] = useSaveNotificationPrefsMutation();
  const timeZone = useAppSelector((state) => state.device.timeZone);
  const language = useLanguage();

  useEffect(() => {
    if (prefs && (prefs.timeZone !== timeZone || prefs.language !== language)) {
      void savePrefs({ ...prefs, timeZone, language });
    }
  }, [prefs, fulfilledTimeStamp, timeZone, language, savePrefs]);
}
