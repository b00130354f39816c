import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { User } from '@vigenta/core';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { ToastHost } from '../components/overlays/ToastHost';
import { useAppSelector } from '../hooks/useStore';
import { selectActiveUser } from '../store/sessionSlice';
import { AuthNavigator } from './AuthNavigator';
import { DriverDataGate } from './DriverDataGate';
import { DriverNavigator } from './DriverNavigator';
import { ReviewerNavigator } from './ReviewerNavigator';

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const user = useAppSelector(selectActiveUser);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  return (
    // The key discards the previous account's screens, dialogs and toasts.
    <ToastHost key={user?.id}>
      <OverlayHost>
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
          <RoleNavigator user={user} />
        </NavigationContainer>
      </OverlayHost>
    </ToastHost>
  );
}

function RoleNavigator({ user }: { user: User | null }): ReactElement {
  if (user === null) return <AuthNavigator />;
  if (user.role === 'reviewer') return <ReviewerNavigator />;
  return (
    <DriverDataGate accountId={user.id}>
      <DriverNavigator />
    </DriverDataGate>
  );
}
