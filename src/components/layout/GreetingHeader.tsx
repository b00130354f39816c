import type { Language } from '@vigenta/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector, useLanguage } from '../../hooks/useStore';
import { Avatar } from '../Avatar';
import { FlexColumn, Row } from '../Flex';
import { Text } from '../Text';

interface GreetingHeaderProps {
  fullName: string;
  displayName: string;
  action: ReactNode;
}

const START_HOURS = {
  en: { morning: 5, afternoon: 12, evening: 18 },
  es: { morning: 5, afternoon: 14, evening: 21 },
};

function getDayPeriod(hour: number, language: Language): 'morning' | 'afternoon' | 'evening' {
  const startHours = START_HOURS[language];
  if (hour < startHours.morning || hour >= startHours.evening) return 'evening';
  return hour < startHours.afternoon ? 'morning' : 'afternoon';
}

export function GreetingHeader({
  fullName,
  displayName,
  action,
}: GreetingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const language = useLanguage();
  const dayPeriod = useAppSelector((state) => getDayPeriod(state.device.hour, language));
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
