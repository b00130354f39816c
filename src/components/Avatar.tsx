import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useLayout } from '../hooks/useLayout';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  isTinted?: boolean;
}

function getInitials(name: string): string {
  return name
    .split(' ')
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 48, isTinted = false }: AvatarProps): ReactElement {
  const { fontScale } = useLayout();
  return (
    <Circle aria-hidden $size={Math.max(size, 34 * fontScale)} $isTinted={isTinted}>
      <Text variant="button" color={isTinted ? 'primary' : 'onPrimary'}>
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

const Circle = styled.View<{ $size: number; $isTinted: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme, $isTinted }) => ($isTinted ? theme.colors.accentTint : theme.colors.primary)};
`;
