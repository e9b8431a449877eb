import { focusManager, notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { whenUserChanges } from '~/store/session';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed read offers Retry at once, and runs again by itself on reconnecting.
    queries: { retry: false, staleTime: 30_000, refetchOnReconnect: 'always' },
    // By default a write made offline is held and sent later. Nothing here is ever queued.
    mutations: { retry: false, networkMode: 'always' },
  },
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state !== 'background'),
  );
  return () => subscription.remove();
});

/** Hears of each query whose own request has just brought its data. */
export function onQueryLoaded(listener: (query: Query) => void): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual)
      listener(event.query as Query);
  });
}

/** `resetQueries` would not do: it puts back a query's initial data, which was the member's too. */
function forgetEverything(): void {
  const cache = queryClient.getQueryCache();
  notifyManager.batch(() => {
    for (const query of cache.getAll()) {
      query.reset();
      query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
      if (query.getObserversCount() === 0) cache.remove(query);
    }
  });
}

// What a guest saw is public, so it may stay on screen while it reloads. What a member saw may not.
whenUserChanges((before) => {
  if (before) forgetEverything();
  void queryClient.invalidateQueries();
});
