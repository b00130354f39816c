import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { AbsoluteFill } from '../Flex';

/** Fills its parent, behind the parent's other children. */
export function BrandGradient(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <AbsoluteFill aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={colors.brandStart} />
            <Stop offset="0.55" stopColor={colors.brand} />
            <Stop offset="1" stopColor={colors.brandEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </AbsoluteFill>
  );
}
