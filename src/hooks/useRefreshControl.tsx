import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useFeedback } from './useFeedback';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, and shows its rejection. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { showError } = useFeedback();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (onRefresh === undefined) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh()
      .catch(showError)
      .finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.muted}
      colors={[colors.brand]}
    />
  );
}
