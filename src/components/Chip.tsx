import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps): ReactElement {
  return (
    <TouchArea role={role} aria-checked={isSelected} onPress={onPress}>
      <Pill $isSelected={isSelected}>
        <Text variant="action" color={isSelected ? 'onPrimary' : 'text'} align="center">
          {label}
        </Text>
      </Pill>
    </TouchArea>
  );
}

const TouchArea = styled(Touchable)`
  justify-content: center;
  max-width: 100%;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 3px 0;
`;

const Pill = styled.View<{ $isSelected?: boolean }>`
  padding: 8px 11px;
  border-radius: 20px;
  border-width: 1px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.border)};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.card)};
`;

export const ChipGroup = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: 4px;
`;
