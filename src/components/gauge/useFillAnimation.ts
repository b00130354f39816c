import { useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Runs from 0 to 1 after mount. With reduced motion, Reanimated jumps straight to 1. */
export function useFillAnimation(): number {
  const progress = useSharedValue(0);
  const [fraction, setFraction] = useState(0);
  useAnimatedReaction(
    () => progress.get(),
    (value) => scheduleOnRN(setFraction, value),
  );
  useEffect(() => {
    progress.set(withTiming(1, { duration: 700, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return fraction;
}
