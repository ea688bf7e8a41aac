import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useTheme } from '../../theme';

export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): ScrollViewProps['refreshControl'] {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = (): void => {
    // Offline, a refetch waits for the network, and the spinner would turn until then.
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
