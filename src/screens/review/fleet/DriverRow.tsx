import {
  countDaysBetween,
  isRequirementMet,
  type FleetDriver,
  type GaugeColor,
  type IsoDate,
} from '@vigenta/core';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { SegmentedRing } from '../../../components/gauge/SegmentedRing';
import { ListRow } from '../../../components/list/ListRow';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLayout } from '../../../hooks/useLayout';
import { useToday } from '../../../hooks/useStore';
import type { ColorName } from '../../../theme/colors';

const RING_COLORS: Record<GaugeColor, ColorName> = {
  green: 'ringGreen',
  amber: 'ringAmber',
  red: 'ringRed',
};

/** Returns the one fact about a driver that most needs the reviewer's attention. */
function summarizeDriver(
  t: TFunction,
  { requirements, unreviewedCount }: FleetDriver,
  today: IsoDate,
): string {
  const unmet = requirements.filter((requirement) => !isRequirementMet(requirement));
  if (unmet.length > 1) {
    return t(
      unmet.every(({ status }) => status === 'missing')
        ? 'drivers.manyMissing'
        : 'drivers.manyInvalid',
      { total: unmet.length },
    );
  }
  if (unmet[0])
    return `${t(`typesShort.${unmet[0].type}`)}: ${t(`requirementStatus.${unmet[0].status}`).toLowerCase()}`;

  const [nextExpiry] = requirements
    .flatMap(({ type, status, expiryDate }) =>
      status === 'expiring' && expiryDate !== null
        ? [{ type, daysLeft: countDaysBetween(today, expiryDate) }]
        : [],
    )
    .sort((first, second) => first.daysLeft - second.daysLeft);
  if (nextExpiry)
    return `${t(`typesShort.${nextExpiry.type}`)}: ${t('expiry.days', { count: nextExpiry.daysLeft }).toLowerCase()}`;

  return unreviewedCount > 0
    ? t('drivers.toReview', { total: unreviewedCount })
    : t('drivers.allValid');
}

export const DriverRow = memo(function DriverRow({
  driver,
}: {
  driver: FleetDriver;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { fontScale, isLargeText } = useLayout();
  const ratio = t('common.ratio', { part: driver.validCount, total: driver.totalCount });
  const summary = summarizeDriver(t, driver, today);
  return (
    <ListRow
      title={driver.fullName}
      subtitle={isLargeText ? `${ratio} · ${summary}` : summary}
      leading={
        <SegmentedRing
          size={46 * fontScale}
          strokeWidth={4}
          accessibilityLabel={ratio}
          segments={driver.requirements.map((_requirement, index) => ({
            weight: 1,
            color: index < driver.validCount ? RING_COLORS[driver.color] : 'border',
          }))}
        >
          <Text
            variant="badge"
            color={driver.validCount === 0 ? 'danger' : 'text'}
          >{`${driver.validCount}/${driver.totalCount}`}</Text>
        </SegmentedRing>
      }
      status={<Badge status={driver.linkStatus} />}
      onPress={() => navigation.navigate('DriverReview', { driverId: driver.id })}
    />
  );
});
