import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { BRAND_MARK } from '../../assets/brandMark';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={BRAND_MARK.viewBox}>
      <G
        fill="none"
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={BRAND_MARK.ringPath} stroke={colors.onDark} />
        <Path d={BRAND_MARK.tickPath} stroke={colors.gaugeGreen} />
      </G>
    </Svg>
  );
}
