import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { useLayout } from '../../hooks/useLayout';
import type { ColorName } from '../../theme/colors';
import { GUTTER } from '../../theme/theme';
import { BrandGradient } from '../brand/BrandGradient';
import { Row } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { SegmentedRing, type RingSegment } from './SegmentedRing';

const CARD_PADDING = 20;
const RING_SIZE = 144;
/** "4300 of 5000" needs a smaller style to stay inside the ring. */
const MAX_LARGE_RATIO_LENGTH = 8;

export interface LegendItem {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  color: ColorName;
}

interface GaugeRingProps {
  segments: RingSegment[];
  ratio: string;
  caption: string;
}

interface GaugeCardProps extends GaugeRingProps {
  headline: string;
  legend: LegendItem[];
  footer?: ReactNode;
}

export function GaugeCard({
  headline,
  legend,
  footer,
  ...ringProps
}: GaugeCardProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <Container>
      <BrandGradient />
      <Body $isStacked={isNarrow}>
        <GaugeRing {...ringProps} />
        <Summary style={isNarrow ? { maxWidth: '100%' } : { flex: 1 }}>
          <Text variant="header" color="onDark">
            {headline}
          </Text>
          {legend.map(({ label, accessibilityLabel = label, icon, color }) => (
            <Row key={label} $gap={7} accessible role="img" aria-label={accessibilityLabel}>
              <Icon name={icon} size={16} color={color} />
              <Text variant="caption" color="onDark">
                {label}
              </Text>
            </Row>
          ))}
        </Summary>
      </Body>
      {footer ? <Footer>{footer}</Footer> : null}
    </Container>
  );
}

function GaugeRing({ segments, ratio, caption }: GaugeRingProps): ReactElement {
  const { windowWidth, fontScale } = useLayout();
  const size = Math.min(RING_SIZE * fontScale, windowWidth - 2 * GUTTER - CARD_PADDING);
  return (
    <SegmentedRing
      size={size}
      strokeWidth={11}
      segments={segments}
      isAnimated
      accessibilityLabel={`${ratio} ${caption}`}
    >
      <Text
        variant={ratio.length > MAX_LARGE_RATIO_LENGTH ? 'button' : 'figure'}
        color="onDark"
        align="center"
      >
        {ratio}
      </Text>
      <Text variant="tab" color="onDarkMuted" align="center" style={{ maxWidth: size * 0.7 }}>
        {caption}
      </Text>
    </SegmentedRing>
  );
}

const Container = styled.View`
  overflow: hidden;
  border-radius: 24px;
  background-color: ${({ theme }) => theme.colors.brand};
`;

const Body = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: center;
  gap: 18px;
  padding: ${CARD_PADDING}px;
`;

const Summary = styled.View`
  gap: 7px;
`;

const Footer = styled.View`
  margin: 0 ${CARD_PADDING}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.onDarkFill};
`;
