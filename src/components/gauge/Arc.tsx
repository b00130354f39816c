import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, type CircleProps } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ArcProps extends CircleProps {
  arcLength: number;
  circumference: number;
}

export function Arc({ arcLength, circumference, ...circleProps }: ArcProps): ReactElement {
  return <Circle {...circleProps} strokeDasharray={[arcLength, circumference]} />;
}

/** Grows to `arcLength` after mount. With reduced motion, Reanimated skips the animation. */
export function AnimatedArc({ arcLength, circumference, ...circleProps }: ArcProps): ReactElement {
  const hiddenFraction = useSharedValue(1);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength * hiddenFraction.get(),
  }));
  useEffect(() => {
    hiddenFraction.set(withTiming(0, { duration: 700, easing: Easing.out(Easing.cubic) }));
  }, [hiddenFraction]);
  return (
    <AnimatedCircle
      {...circleProps}
      strokeDasharray={[arcLength, circumference]}
      animatedProps={animatedProps}
    />
  );
}
