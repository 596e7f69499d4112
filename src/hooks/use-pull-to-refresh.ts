import { useState } from 'react';

/** A list's pull-to-refresh props. The spinner shows only for a pull, not for a refetch in the background. */
export function usePullToRefresh(reloadItems: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void reloadItems().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
