import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../../../components/Flex';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLayout } from '../../../hooks/useLayout';
import type { Tone } from '../../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../../theme/theme';

interface StatusStripProps {
  tone: Tone;
  icon: IconName;
  message: string;
  actionLabel: string;
  onPress(): void;
}

/** A message with one action, below a document's row. */
export function StatusStrip({
  tone,
  icon,
  message,
  actionLabel,
  onPress,
}: StatusStripProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Container $tone={tone} $isStacked={isLargeText} onPress={() => onPress()}>
      <Message $gap={8}>
        <Icon name={icon} size={17} color={tone} />
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </Message>
      <Text variant="action" color={tone} style={{ flexShrink: 0 }}>
        {actionLabel}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{ $tone: Tone; $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: ${({ $isStacked }) => ($isStacked ? 'stretch' : 'center')};
  justify-content: space-between;
  column-gap: 12px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 8px 14px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

const Message = styled(Row)`
  flex-shrink: 1;
`;
