import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useLayout } from '../hooks/useLayout';
import type { Tone } from '../theme/colors';
import { FlexColumn } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

export interface BannerAction {
  label: string;
  onPress(): void;
}

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  actions?: BannerAction[];
}

export function Banner({ tone, icon, title, message, actions = [] }: BannerProps): ReactElement {
  const { isLargeText } = useLayout();
  const textColor = tone === 'accent' ? 'text' : tone;
  return (
    <Container $tone={tone}>
      {!isLargeText && <Icon name={icon} color={tone} />}
      <FlexColumn $gap={2}>
        {title !== undefined && (
          <Text variant="row" color={textColor}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={textColor}>
          {message}
        </Text>
        {actions.length > 0 && (
          <Actions>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} color={tone} isUnderlined />
            ))}
          </Actions>
        )}
      </FlexColumn>
    </Container>
  );
}

const Container = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  gap: 12px;
  padding: 14px;
  border-radius: 16px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

const Actions = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: 20px;
  margin: -4px 0 -10px;
`;
