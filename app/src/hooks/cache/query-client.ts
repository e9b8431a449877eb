import { QueryClient, type Query, type QueryFilters } from '@tanstack/react-query';
import type { Stop } from '~/lib/listeners';
import type { CachedKind } from './cached-kind';

export function createQueryClient(kinds: CachedKind[]): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A failed read offers Retry at once, and runs again by itself on reconnecting.
      queries: { retry: false, staleTime: 30_000, refetchOnReconnect: 'always' },
      // By default a write made offline is held and sent later. Nothing here is ever queued.
      mutations: { retry: false, networkMode: 'always', gcTime: 0 },
    },
  });
  for (const kind of kinds) queryClient.setQueryDefaults(kind.prefix, { meta: { kind } });
  return queryClient;
}

/** Hears of each query whose own request has just brought its data. */
export function onQueryLoaded(queryClient: QueryClient, listener: (query: Query) => void): Stop {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual)
      listener(event.query as Query);
  });
}

/** Starts again the reads that are on their way, since their replies may predate a write. */
export async function restartReads(queryClient: QueryClient, which: QueryFilters): Promise<void> {
  const overtaken = queryClient
    .getQueryCache()
    .findAll({ ...which, fetchStatus: 'fetching' })
    // Starting a list again would lose the page that it is adding.
    .filter((query) => !query.state.fetchMeta?.fetchMore);
  const filters = { predicate: (query: Query) => overtaken.includes(query) };
  await queryClient.cancelQueries(filters);
  await queryClient.refetchQueries(filters);
}
