import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { ConnectionPill } from './ConnectionPill';
import { ScreenHeader } from './ScreenHeader';

/** The background, top inset and keyboard avoidance of a screen. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <Frame behavior="padding" style={{ paddingTop: insets.top }}>
      <ConnectionPill />
      {children}
    </Frame>
  );
}

interface DarkScreenProps {
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A pushed screen that is dark in both appearances, for the camera and the viewer. */
export function DarkScreen({ title, headerAction, children }: DarkScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <DarkFrame style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <LightStatusBar />
      <ScreenHeader title={title} action={headerAction} color="onDark" />
      {children}
    </DarkFrame>
  );
}

export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

const Frame = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const DarkFrame = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.darkBackground};
`;
