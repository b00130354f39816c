import {
  countDaysBetween,
  type DocumentBadge,
  type ExistingCompanyLink,
  type IsoDate,
} from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useToday } from '../hooks/useStore';
import type { Tone } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeStatus = DocumentBadge | ExistingCompanyLink['status'] | 'archived';

const APPEARANCES: Record<BadgeStatus, { tone: Tone; icon: IconName }> = {
  valid: { tone: 'success', icon: 'checkmark-circle' },
  expiring: { tone: 'warning', icon: 'time' },
  expired: { tone: 'danger', icon: 'alert-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  pending_review: { tone: 'accent', icon: 'hourglass' },
  pending: { tone: 'accent', icon: 'hourglass' },
  approved: { tone: 'success', icon: 'shield-checkmark' },
  archived: { tone: 'neutral', icon: 'archive' },
};

export function Badge({ status, label }: { status: BadgeStatus; label?: string }): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = APPEARANCES[status];
  return (
    <Pill $tone={tone}>
      <Icon name={icon} size={14} color={tone} />
      <Text variant="badge" color={tone}>
        {label ?? t(`badges.${status}`)}
      </Text>
    </Pill>
  );
}

export function LinkBadge({ status }: Pick<ExistingCompanyLink, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge status={status} label={t(`linkStatus.${status}`)} />;
}

export function DaysLeftBadge({ expiryDate }: { expiryDate: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Badge
      status="expiring"
      label={t('expiry.days', { count: countDaysBetween(today, expiryDate) })}
    />
  );
}

const Pill = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  padding: 5px 9px 5px 7px;
  border-radius: 14px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
