import type { DriverDetail } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { NotFoundState } from '../../components/states/NotFoundState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { toFailure } from '../../store/failure';
import { useGetDriverQuery } from '../../store/reviewApi';

interface DriverLoaderProps {
  driverId: string;
  fallbackTitle: string;
  children(driver: DriverDetail): ReactElement;
}

/** Renders `children` with the driver, or a whole screen for the loading, error and unlinked states. */
export function DriverLoader({
  driverId,
  fallbackTitle,
  children,
}: DriverLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetDriverQuery(driverId, { refetchOnMountOrArgChange: true });
  if (query.isError && toFailure(query.error).failureCode === 'not_found') {
    return (
      <Screen title={fallbackTitle}>
        <NotFoundState message={t('review.driverUnlinked')} />
      </Screen>
    );
  }
  return query.currentData ? (
    children(query.currentData)
  ) : (
    <Screen title={fallbackTitle}>
      <QueryFallback query={query} />
    </Screen>
  );
}
