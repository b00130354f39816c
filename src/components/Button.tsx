import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'card', border: 'border', content: 'primary' },
  danger: { fill: 'card', border: 'border', content: 'danger' },
  success: { fill: 'successTint', border: 'successTint', content: 'success' },
  primaryOnDark: { fill: 'onDark', border: 'onDark', content: 'darkBackground' },
  secondaryOnDark: { fill: 'onDarkFill', border: 'transparent', content: 'onDark' },
} satisfies Record<string, Record<string, ColorName>>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The button's share of the free space in a `ButtonRow`. */
  grow?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  grow = 0,
}: ButtonProps): ReactElement {
  const { content } = VARIANTS[variant];
  return (
    <Container
      onPress={() => onPress()}
      disabled={isLoading || isDisabled}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      $variant={variant}
      $isCompact={isCompact}
      $isDimmed={isDisabled && !isLoading}
      $grow={grow}
    >
      {isLoading ? <Spinner color={content} /> : icon && <Icon name={icon} color={content} />}
      <Text variant={isCompact ? 'action' : 'button'} color={content} align="center">
        {label}
      </Text>
    </Container>
  );
}

export const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 10px;
`;

const Container = styled(Touchable)<{
  $variant: ButtonVariant;
  $isCompact: boolean;
  $isDimmed: boolean;
  $grow: number;
}>`
  flex-direction: row;
  flex-grow: ${({ $grow }) => $grow};
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  min-height: ${({ $isCompact }) => ($isCompact ? MIN_TOUCH_SIZE : 56)}px;
  padding: 8px 16px;
  border-radius: ${({ $isCompact }) => ($isCompact ? 12 : 16)}px;
  border-width: 1px;
  border-color: ${({ theme, $variant }) => theme.colors[VARIANTS[$variant].border]};
  background-color: ${({ theme, $variant }) => theme.colors[VARIANTS[$variant].fill]};
  opacity: ${({ $isDimmed }) => ($isDimmed ? 0.5 : 1)};
`;
