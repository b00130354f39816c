import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column } from '../Flex';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface ScreenIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function ScreenIntro({ icon, title, message }: ScreenIntroProps): ReactElement {
  return (
    <Container>
      <IconTile icon={icon} size={64} />
      <Column $gap={4} style={{ alignSelf: 'stretch' }}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
  gap: 14px;
  padding: 8px 0;
`;
