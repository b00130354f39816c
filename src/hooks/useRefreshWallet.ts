import { useCallback } from 'react';
import { backendApi } from '../store/backendApi';
import { useDriverData } from './useDriverData';
import { useAppDispatch } from './useStore';

/** Returns a function that sends the queue and fetches the documents, profile and company link. */
export function useRefreshWallet(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { wallet } = useDriverData();
  return useCallback(() => {
    dispatch(backendApi.util.invalidateTags(['Profile', 'CompanyLink']));
    return wallet.syncNow();
  }, [dispatch, wallet]);
}
