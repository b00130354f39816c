import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, which dims and shrinks while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = { opacity: 0.8, transform: [{ scale: isMotionReduced ? 1 : 0.97 }] };
  return (
    <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && pressedStyle]} />
  );
}
