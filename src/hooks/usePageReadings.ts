import { isCardType, type PageReading } from '@vigenta/core';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { driverApi } from '../store/driverApi';
import type { Draft } from '../uploads/drafts/draft';
import { useDriverData } from './useDriverData';
import { useAppDispatch, useAppSelector } from './useStore';

interface PageReadings {
  /** One entry for each page of the draft; undefined for a page that has not been read. */
  readings: (PageReading | undefined)[];
  /** Identifies the pages that are read. It is empty when there are none. */
  requestKey: string;
  isPending: boolean;
  hasFailed: boolean;
  abortReadings(): void;
}

const { readPage } = driverApi.endpoints;

/** Sends each page of a card to the reader once, and returns the results so far. */
export function usePageReadings({
  pages,
  initialFileNames,
  values: { type },
}: Draft): PageReadings {
  const dispatch = useAppDispatch();
  const { accountId } = useDriverData();
  const requests = useMemo(() => {
    // A suggestion depends on both sides, so one new page has the unchanged pages read too.
    const hasNewPage = pages.some(({ fileName }) => !initialFileNames.includes(fileName));
    return pages.map((file) => (isCardType(type) && hasNewPage ? { accountId, type, file } : null));
  }, [accountId, type, pages, initialFileNames]);
  const activeRequests = useMemo(() => requests.filter((request) => request !== null), [requests]);
  const selectors = useMemo(
    () => requests.map((request) => request && readPage.select(request)),
    [requests],
  );

  useEffect(() => {
    const subscriptions = activeRequests.map((request) => dispatch(readPage.initiate(request)));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, activeRequests]);

  return {
    readings: useAppSelector(
      (state) => selectors.map((select) => select?.(state).data),
      shallowEqual,
    ),
    isPending: useAppSelector((state) =>
      selectors.some((select) => select && !select(state).isSuccess && !select(state).isError),
    ),
    hasFailed: useAppSelector((state) => selectors.some((select) => select?.(state).isError)),
    requestKey: activeRequests
      .map((request) => `${request.type}:${request.file.fileName}`)
      .sort()
      .join(),
    abortReadings() {
      activeRequests.forEach((request) =>
        dispatch(driverApi.util.getRunningQueryThunk('readPage', request))?.abort(),
      );
    },
  };
}
