import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  isUnderlined?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  isUnderlined = false,
}: TextButtonProps): ReactElement {
  return (
    <Container onPress={() => onPress()}>
      <Text
        variant="action"
        color={color}
        style={isUnderlined && { textDecorationLine: 'underline' }}
      >
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  justify-content: center;
  max-width: 100%;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;
