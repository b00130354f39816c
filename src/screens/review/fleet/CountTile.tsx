import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../../components/Card';
import { FlexColumn } from '../../../components/Flex';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLayout } from '../../../hooks/useLayout';

interface CountTileProps {
  icon: IconName;
  count: number;
  label: string;
  onPress(): void;
}

export function CountTile({ icon, count, label, onPress }: CountTileProps): ReactElement {
  const { isNarrow, isLargeText } = useLayout();
  return (
    <Touchable style={{ flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%' }} onPress={onPress}>
      <Content>
        {!isNarrow && <IconTile icon={icon} />}
        <FlexColumn>
          <Text variant="title">{count}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </FlexColumn>
      </Content>
    </Touchable>
  );
}

const Content = styled(Card)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 12px;
`;
