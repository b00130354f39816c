import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { ProfileDetails } from '../../../components/ProfileDetails';
import type { ScreenProps } from '../../../navigation/routes';
import { DriverLoader } from '../DriverLoader';

export function DriverDetailsScreen({ route }: ScreenProps<'DriverDetails'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DriverLoader driverId={route.params.driverId} fallbackTitle={t('review.driverTitle')}>
      {({ profile }) => (
        <Screen title={profile.fullName}>
          <ProfileDetails profile={profile} />
        </Screen>
      )}
    </DriverLoader>
  );
}
