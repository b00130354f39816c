import type { FleetOverview } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { DaysLeftBadge } from '../../../components/Badge';
import { WrapRow } from '../../../components/Flex';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { GreetingHeader } from '../../../components/layout/GreetingHeader';
import { Screen } from '../../../components/layout/Screen';
import { ListGroup } from '../../../components/list/ListGroup';
import { ListRow } from '../../../components/list/ListRow';
import { Section } from '../../../components/list/Section';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useGetCompanyQuery, useGetFleetOverviewQuery } from '../../../store/reviewApi';
import { CountTile } from './CountTile';
import { FleetGauge } from './FleetGauge';
import { NoDriversState } from './NoDriversState';

export function FleetHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const companyQuery = useGetCompanyQuery();
  const overviewQuery = useGetFleetOverviewQuery();
  const companyName = companyQuery.data?.name ?? 'Vigenta';
  const queries = [companyQuery, overviewQuery];
  const refetch = (): void => queries.forEach((query) => query.refetch());
  return (
    <Screen onRefresh={() => Promise.all(queries.map((query) => query.refetch().unwrap()))}>
      <GreetingHeader
        fullName={companyName}
        displayName={companyName}
        action={
          <IconButton
            icon="options-outline"
            color="primary"
            fill="card"
            label={t('mandatory.title')}
            onPress={() => navigation.navigate('MandatoryTypes')}
          />
        }
      />
      {overviewQuery.data ? (
        <Overview overview={overviewQuery.data} />
      ) : (
        <QueryFallback query={{ ...overviewQuery, refetch }} />
      )}
    </Screen>
  );
}

function Overview({ overview }: { overview: FleetOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { driverCounts, unreviewedCount, upcomingExpiries } = overview;
  if (driverCounts.all === 0) return <NoDriversState />;
  return (
    <>
      <FleetGauge driverCounts={driverCounts} />
      <WrapRow $gap={12}>
        <CountTile
          icon="person-add-outline"
          count={driverCounts.pending}
          label={t('fleet.linkRequests', { count: driverCounts.pending })}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Drivers', params: { filter: 'pending' } })
          }
        />
        <CountTile
          icon="documents-outline"
          count={unreviewedCount}
          label={t('fleet.toReview')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Documents' })}
        />
      </WrapRow>
      <Section title={t('home.upcoming')}>
        <ListGroup>
          {upcomingExpiries.length === 0 && (
            <ListRow
              title={t('home.noUpcoming')}
              leading={<IconTile icon="checkmark-done-outline" tone="success" />}
            />
          )}
          {upcomingExpiries.map(({ documentId, driverId, driverName, type, expiryDate }) => (
            <ListRow
              key={documentId}
              title={driverName}
              subtitle={t(`types.${type}`)}
              leading={<Avatar name={driverName} size={44} isTinted />}
              status={<DaysLeftBadge expiryDate={expiryDate} />}
              onPress={() => navigation.navigate('DocumentReview', { driverId, documentId })}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
