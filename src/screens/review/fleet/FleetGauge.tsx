import type { FleetOverview } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GaugeCard } from '../../../components/gauge/GaugeCard';

const GROUPS = [
  { filter: 'valid', icon: 'checkmark-circle', color: 'gaugeGreen' },
  { filter: 'expiring', icon: 'time', color: 'gaugeAmber' },
  { filter: 'not_in_order', icon: 'alert-circle', color: 'gaugeRed' },
] as const;

export function FleetGauge({ driverCounts }: Pick<FleetOverview, 'driverCounts'>): ReactElement {
  const { t } = useTranslation();
  return (
    <GaugeCard
      ratio={t('common.ratio', {
        part: driverCounts.all - driverCounts.not_in_order,
        total: driverCounts.all,
      })}
      caption={t('fleet.gaugeCaption')}
      headline={t('fleet.headline')}
      segments={GROUPS.map(({ filter, color }) => ({ weight: driverCounts[filter], color })).filter(
        ({ weight }) => weight > 0,
      )}
      legend={GROUPS.map(({ filter, icon, color }) => ({
        icon,
        color,
        label: t(`fleet.legend.${filter}`, { total: driverCounts[filter] }),
      }))}
    />
  );
}
