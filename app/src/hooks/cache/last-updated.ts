import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { lastUpdatedAt } from './stored-cache';

export function useLastUpdatedAt(): number | undefined {
  const queryClient = useQueryClient();
  const watchCache = useCallback(
    // Deferred, because the cache also changes while other components render.
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  return useSyncExternalStore(watchCache, () => lastUpdatedAt(queryClient));
}
