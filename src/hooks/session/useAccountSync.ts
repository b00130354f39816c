import { useEffect, useRef } from 'react';
import { useGetCompanyLinkQuery, useGetProfileQuery } from '../../store/driverApi';
import { useDriverData } from '../useDriverData';
import { useCompanyLink } from '../useWalletState';
import { useLocaleSync } from './useLocaleSync';

/** Keeps the driver's cached profile, company link and preferences up to date. */
export function useAccountSync(): void {
  const { wallet } = useDriverData();
  const linkStatus = useCompanyLink()?.status;
  const previousLinkStatusRef = useRef(linkStatus);
  useGetProfileQuery();
  useGetCompanyLinkQuery();
  useLocaleSync();

  // A document's review status depends on the link.
  useEffect(() => {
    const previousStatus = previousLinkStatusRef.current;
    previousLinkStatusRef.current = linkStatus;
    if (previousStatus !== undefined && previousStatus !== linkStatus) void wallet.syncNow();
  }, [linkStatus, wallet]);
}
