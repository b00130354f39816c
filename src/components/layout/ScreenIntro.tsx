import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { BrandGradient } from '../brand/BrandGradient';
import { Column } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface ScreenIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function ScreenIntro({ icon, title, message }: ScreenIntroProps): ReactElement {
  return (
    <Container>
      <Emblem>
        <BrandGradient />
        <Icon name={icon} size={30} color="onDark" />
      </Emblem>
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

const Emblem = styled.View`
  overflow: hidden;
  align-items: center;
  justify-content: center;
  width: 64px;
  height: 64px;
  border-radius: 20px;
`;

const Container = styled.View`
  align-items: center;
  gap: 14px;
  padding: 8px 0;
`;
