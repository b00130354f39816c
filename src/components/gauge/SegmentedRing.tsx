import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { CenteredFill } from '../Flex';
import { AnimatedArc, Arc } from './Arc';

export interface RingSegment {
  /** The segment's share of the ring, relative to the other segments. */
  weight: number;
  color: ColorName;
  isThin?: boolean;
}

interface SegmentedRingProps {
  size: number;
  strokeWidth: number;
  segments: RingSegment[];
  isAnimated?: boolean;
  accessibilityLabel: string;
  children: ReactNode;
}

/** Round caps take one stroke width of each gap. */
const GAP_STROKE_WIDTHS = 1.6;
const THIN_STROKE_FRACTION = 0.3;

export function SegmentedRing({
  size,
  strokeWidth,
  segments,
  isAnimated = false,
  accessibilityLabel,
  children,
}: SegmentedRingProps): ReactElement {
  const { colors } = useTheme();
  const SegmentArc = isAnimated ? AnimatedArc : Arc;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const gapLength = segments.length > 1 ? strokeWidth * GAP_STROKE_WIDTHS : 0;
  const lengthPerWeight = (circumference - gapLength * segments.length) / sumWeights(segments);

  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <Svg width={size} height={size}>
        {segments.map(({ weight, color, isThin }, index) => {
          const startLength =
            sumWeights(segments.slice(0, index)) * lengthPerWeight + (index + 0.5) * gapLength;
          const startDegrees = (startLength / circumference) * 360 - 90;
          return (
            <SegmentArc
              key={index}
              cx={center}
              cy={center}
              r={radius}
              fill="none"
              stroke={colors[color]}
              strokeWidth={isThin ? strokeWidth * THIN_STROKE_FRACTION : strokeWidth}
              strokeLinecap="round"
              arcLength={weight * lengthPerWeight}
              circumference={circumference}
              transform={`rotate(${startDegrees} ${center} ${center})`}
            />
          );
        })}
      </Svg>
      <CenteredFill style={{ padding: strokeWidth }}>{children}</CenteredFill>
    </View>
  );
}

function sumWeights(segments: RingSegment[]): number {
  return segments.reduce((total, { weight }) => total + weight, 0);
}
