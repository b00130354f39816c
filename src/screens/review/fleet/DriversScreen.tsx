import { DRIVER_FILTERS } from '@vigenta/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/FilterChips';
import { IconTile } from '../../../components/IconTile';
import { PageTitle } from '../../../components/layout/PageTitle';
import { EmptyState } from '../../../components/states/EmptyState';
import type { TabScreenProps } from '../../../navigation/routes';
import { useListDriversInfiniteQuery } from '../../../store/reviewApi';
import { PagedListScreen } from '../PagedListScreen';
import { DriverRow } from './DriverRow';
import { NoDriversState } from './NoDriversState';
import { SearchField } from './SearchField';

export function DriversScreen({ navigation, route }: TabScreenProps<'Drivers'>): ReactElement {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'all';
  const [search, setSearch] = useState('');
  const query = useListDriversInfiniteQuery({ filter, search });
  // `data` keeps the previous filter's counts while `currentData` loads.
  const driverCounts = query.data?.pages[0]?.driverCounts;
  const isFleetEmpty = search === '' && driverCounts?.all === 0;

  return (
    <PagedListScreen
      query={query}
      items={query.currentData?.pages.flatMap((page) => page.drivers)}
      getItemKey={(driver) => driver.id}
      renderItem={(driver) => <DriverRow driver={driver} />}
      header={
        <>
          <PageTitle>{t('tabs.Drivers')}</PageTitle>
          <SearchField label={t('drivers.search')} onSearch={setSearch} />
          <FilterChips
            options={DRIVER_FILTERS.map((value) => ({
              value,
              label: t(`drivers.filters.${value}`),
              count: driverCounts?.[value],
            }))}
            selectedValue={filter}
            onSelect={(value) => navigation.setParams({ filter: value })}
          />
        </>
      }
      emptyState={
        isFleetEmpty ? (
          <NoDriversState />
        ) : (
          <EmptyState
            illustration={<IconTile icon="search-outline" size={64} />}
            title={t('drivers.noMatchTitle')}
            message={t('drivers.noMatchMessage')}
          />
        )
      }
    />
  );
}
