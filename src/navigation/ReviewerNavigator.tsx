import type { ReactElement } from 'react';
import { useLocaleSync } from '../hooks/session/useLocaleSync';
import { useAppDispatch } from '../hooks/useStore';
import { MandatoryTypesScreen } from '../screens/review/company/MandatoryTypesScreen';
import { ReviewerProfileScreen } from '../screens/review/company/ReviewerProfileScreen';
import { DocumentReviewScreen } from '../screens/review/documents/DocumentReviewScreen';
import { ReviewQueueScreen } from '../screens/review/documents/ReviewQueueScreen';
import { DriverDetailsScreen } from '../screens/review/driver/DriverDetailsScreen';
import { DriverReviewScreen } from '../screens/review/driver/DriverReviewScreen';
import { DriversScreen } from '../screens/review/fleet/DriversScreen';
import { FleetHomeScreen } from '../screens/review/fleet/FleetHomeScreen';
import { ReviewViewerScreen } from '../screens/review/ReviewViewerScreen';
import { ReviewerSettingsScreen } from '../screens/settings/SettingsScreen';
import { backendApi } from '../store/backendApi';
import { StackNavigator, StackScreen } from './Stack';
import { TabNavigator, TabScreen } from './Tabs';

export function ReviewerNavigator(): ReactElement {
  useLocaleSync();
  return (
    <StackNavigator>
      <StackScreen name="Tabs" component={ReviewerTabs} />
      <StackScreen name="DriverReview" component={DriverReviewScreen} />
      <StackScreen name="DriverDetails" component={DriverDetailsScreen} />
      <StackScreen name="DocumentReview" component={DocumentReviewScreen} />
      <StackScreen name="ReviewViewer" component={ReviewViewerScreen} />
      <StackScreen name="MandatoryTypes" component={MandatoryTypesScreen} />
      <StackScreen name="Settings" component={ReviewerSettingsScreen} />
    </StackNavigator>
  );
}

function ReviewerTabs(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <TabNavigator onTabChange={() => dispatch(backendApi.util.invalidateTags(['Fleet']))}>
      <TabScreen name="Home" component={FleetHomeScreen} />
      <TabScreen name="Documents" component={ReviewQueueScreen} />
      <TabScreen name="Drivers" component={DriversScreen} />
      <TabScreen name="Profile" component={ReviewerProfileScreen} />
    </TabNavigator>
  );
}
