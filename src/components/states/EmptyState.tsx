import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card } from '../Card';
import { Column } from '../Flex';
import { Text } from '../Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Container>
      <Illustration>{illustration}</Illustration>
      <Column $gap={4}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action}
    </Container>
  );
}

const Container = styled(Card)`
  gap: 14px;
  padding: 20px 16px;
`;

const Illustration = styled.View`
  align-items: center;
`;
