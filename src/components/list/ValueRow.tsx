import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SpaceBetweenRow } from '../Flex';
import { Text } from '../Text';

export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Container>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="action" selectable>
        {value}
      </Text>
    </Container>
  );
}

const Container = styled(SpaceBetweenRow)`
  column-gap: 16px;
  row-gap: 2px;
  padding: 13px 14px;
`;
