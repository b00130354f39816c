import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column } from '../Flex';
import { Text } from '../Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column $gap={12}>
      <Title role="heading" variant="section" color="muted">
        {title}
      </Title>
      {children}
    </Column>
  );
}

const Title = styled(Text)`
  margin: 8px 4px -4px;
`;
