import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  fill?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  fill = 'transparent',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Container aria-label={label} onPress={() => onPress()} disabled={isDisabled} $fill={fill}>
      <Icon name={icon} size={22} color={color} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $fill: ColorName }>`
  align-items: center;
  justify-content: center;
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  border-radius: ${MIN_TOUCH_SIZE / 2}px;
  border-width: ${({ $fill }) => ($fill === 'card' ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
  opacity: ${({ disabled }) => (disabled ? 0.35 : 1)};
`;
