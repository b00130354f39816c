import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button, ButtonRow } from '../../../components/Button';
import { Row } from '../../../components/Flex';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';

// Every state reserves the same height, so the fields below do not move when the result arrives.
const MIN_HEIGHT = 160;
const STACKED_MIN_HEIGHT = 240;

export interface ReadingPanelContent {
  title: string;
  body: ReactNode;
  action?: { label: string; onPress(): void };
}

export function ReadingPanel({
  title,
  body,
  action,
  onDismiss,
}: ReadingPanelContent & { onDismiss(): void }): ReactElement {
  const { t } = useTranslation();
  const { fontScale, isLargeText } = useLayout();
  useAnnouncement(title);
  return (
    <Container style={{ minHeight: (isLargeText ? STACKED_MIN_HEIGHT : MIN_HEIGHT) * fontScale }}>
      <Row $gap={6}>
        <Icon name="scan-outline" size={16} color="accent" />
        <Text variant="label" color="accent">
          {title}
        </Text>
      </Row>
      {typeof body === 'string' ? <Text variant="caption">{body}</Text> : body}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          grow={1}
          label={t('reading.dismiss')}
          onPress={onDismiss}
        />
        {action && <Button isCompact grow={1} {...action} />}
      </ButtonRow>
    </Container>
  );
}

const Container = styled.View`
  justify-content: space-between;
  gap: 6px;
  padding: 12px;
  border-radius: 16px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.accentTint};
`;
