import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../hooks/useStore';
import { Avatar } from '../Avatar';
import { FlexColumn, Row } from '../Flex';
import { Text } from '../Text';

interface GreetingHeaderProps {
  fullName: string;
  displayName: string;
  action: ReactNode;
}

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 20 ? 'afternoon' : 'evening';
}

export function GreetingHeader({
  fullName,
  displayName,
  action,
}: GreetingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const dayPeriod = useAppSelector((state) => getDayPeriod(state.device.hour));
  return (
    <Container $gap={12}>
      {!isLargeText && <Avatar name={fullName} />}
      <FlexColumn>
        <Text variant="caption" color="muted">
          {t(`greeting.${dayPeriod}`)}
        </Text>
        <Text role="heading" variant="title">
          {displayName}
        </Text>
      </FlexColumn>
      {action}
    </Container>
  );
}

const Container = styled(Row)`
  margin-bottom: 4px;
`;
