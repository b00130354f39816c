import {
  isRequirementMet,
  type Gauge,
  type GaugeColor,
  type RequirementStatus,
} from '@vigenta/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GaugeCard, type LegendItem } from '../../components/gauge/GaugeCard';
import { useGauge } from '../../hooks/useWalletState';
import type { ColorName } from '../../theme/colors';
import { CompanyChip } from './CompanyChip';

const RING_COLORS: Record<GaugeColor, ColorName> = {
  green: 'gaugeGreen',
  amber: 'gaugeAmber',
  red: 'gaugeRed',
};

const LEGEND_ICONS: Record<RequirementStatus, Pick<LegendItem, 'icon' | 'color'>> = {
  valid: { icon: 'checkmark-circle', color: 'gaugeGreen' },
  expiring: { icon: 'time', color: 'gaugeAmber' },
  expired: { icon: 'alert-circle', color: 'gaugeRed' },
  rejected: { icon: 'close-circle', color: 'gaugeRed' },
  missing: { icon: 'ellipse-outline', color: 'gaugeRed' },
};

function getHeadline(
  t: TFunction,
  { color, requirements, validCount, totalCount }: Gauge<unknown>,
): string {
  const countStatus = (status: RequirementStatus): number =>
    requirements.filter((requirement) => requirement.status === status).length;
  if (color === 'green') return t('home.headline.allValid');
  if (color === 'amber') return t('home.headline.expiring', { count: countStatus('expiring') });
  const count = totalCount - validCount;
  return t(count === countStatus('missing') ? 'home.headline.missing' : 'home.headline.invalid', {
    count,
  });
}

export function DriverGauge(): ReactElement {
  const { t } = useTranslation();
  const gauge = useGauge();
  return (
    <GaugeCard
      ratio={t('common.ratio', { part: gauge.validCount, total: gauge.totalCount })}
      caption={t('home.gaugeCaption')}
      headline={getHeadline(t, gauge)}
      segments={gauge.requirements.map((requirement) => ({
        weight: 1,
        color: RING_COLORS[gauge.color],
        isThin: !isRequirementMet(requirement),
      }))}
      legend={gauge.requirements.map(({ type, status }) => ({
        ...LEGEND_ICONS[status],
        label: t(`typesShort.${type}`),
        accessibilityLabel: `${t(`types.${type}`)}: ${t(`requirementStatus.${status}`)}`,
      }))}
      footer={<CompanyChip />}
    />
  );
}
