import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { StackParamList } from './routes';

const Stack = createStackNavigator<StackParamList>();

export const StackScreen = Stack.Screen;

export function StackNavigator({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    // Screens draw `ScreenHeader` themselves, inside their keyboard-avoiding frame.
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        animation: isMotionReduced ? 'none' : 'slide_from_right',
      }}
    >
      {children}
    </Stack.Navigator>
  );
}
