import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { LaunchView } from '../components/brand/LaunchView';
import { DriverDataProvider } from '../hooks/useDriverData';
import { useServices } from '../hooks/useServices';
import { useAppDispatch } from '../hooks/useStore';
import { walletChanged } from '../store/walletSlice';
import { openDriverData, type DriverData } from '../uploads/driverData';

/** Opens the account's wallet and drafts, mirrors them into the store, and closes them on unmount. */
export function DriverDataGate({
  accountId,
  children,
}: {
  accountId: string;
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [driverData, setDriverData] = useState<DriverData | null>(null);
  const [openError, setOpenError] = useState<unknown>(null);

  useEffect(() => {
    let isMounted = true;
    const opening = openDriverData(services, accountId).then((data) => {
      function publishState(): void {
        if (isMounted)
          dispatch(
            walletChanged({ ...data.wallet.getSnapshot(), drafts: data.draftStore.listDrafts() }),
          );
      }
      data.wallet.subscribe(publishState);
      data.draftStore.subscribe(publishState);
      publishState();
      setDriverData(data);
      return data;
    }, setOpenError);
    return () => {
      isMounted = false;
      void opening.then((data) => data?.close());
    };
  }, [services, accountId, dispatch]);

  if (openError !== null) throw openError;
  return driverData ? (
    <DriverDataProvider value={driverData}>{children}</DriverDataProvider>
  ) : (
    <LaunchView />
  );
}
