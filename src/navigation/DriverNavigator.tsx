import type { ReactElement } from 'react';
import { useAccountSync } from '../hooks/session/useAccountSync';
import { useNotifications } from '../hooks/session/useNotifications';
import { useRefreshWallet } from '../hooks/useRefreshWallet';
import { useAppSelector } from '../hooks/useStore';
import { CameraScreen } from '../screens/capture/CameraScreen';
import { CompanyScreen } from '../screens/company/CompanyScreen';
import { ConfirmCompanyScreen } from '../screens/company/ConfirmCompanyScreen';
import { SelfieScreen } from '../screens/company/SelfieScreen';
import { ChooseTypeScreen } from '../screens/documents/ChooseTypeScreen';
import { DocumentDetailScreen } from '../screens/documents/detail/DocumentDetailScreen';
import { DocumentFormScreen } from '../screens/documents/form/DocumentFormScreen';
import { DocumentsScreen } from '../screens/documents/list/DocumentsScreen';
import { PageViewerScreen } from '../screens/documents/PageViewerScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { DriverSettingsScreen } from '../screens/settings/SettingsScreen';
import { StackNavigator, StackScreen } from './Stack';
import { TabNavigator, TabScreen } from './Tabs';

export function DriverNavigator(): ReactElement {
  const hasProfile = useAppSelector((state) => Boolean(state.accountCache.profile));
  if (!hasProfile) {
    return (
      <StackNavigator>
        <StackScreen name="ProfileSetup" component={ProfileSetupScreen} />
      </StackNavigator>
    );
  }
  return (
    <StackNavigator>
      <StackScreen name="Tabs" component={DriverTabs} />
      <StackScreen name="ChooseType" component={ChooseTypeScreen} />
      <StackScreen name="Camera" component={CameraScreen} />
      <StackScreen name="DocumentForm" component={DocumentFormScreen} />
      <StackScreen name="DocumentDetail" component={DocumentDetailScreen} />
      <StackScreen name="PageViewer" component={PageViewerScreen} />
      <StackScreen name="ConfirmCompany" component={ConfirmCompanyScreen} />
      <StackScreen name="Selfie" component={SelfieScreen} />
      <StackScreen name="EditProfile" component={EditProfileScreen} />
      <StackScreen name="Settings" component={DriverSettingsScreen} />
      <StackScreen name="Notifications" component={NotificationsScreen} />
    </StackNavigator>
  );
}

function DriverTabs(): ReactElement {
  const refreshWallet = useRefreshWallet();
  return (
    <>
      <BackgroundTasks />
      <TabNavigator onTabChange={refreshWallet}>
        <TabScreen name="Home" component={HomeScreen} />
        <TabScreen name="Documents" component={DocumentsScreen} />
        <TabScreen name="Company" component={CompanyScreen} />
        <TabScreen name="Profile" component={ProfileScreen} />
      </TabNavigator>
    </>
  );
}

/** A component of its own, so that these hooks' updates do not re-render the navigator. */
function BackgroundTasks(): null {
  useAccountSync();
  useNotifications();
  return null;
}
