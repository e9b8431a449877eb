import type { ListedTopic } from '@live-topic-voting/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

export type ChangeTopic = <Held extends ListedTopic>(topic: Held) => Held;

/** Says where a query's data holds topics, by returning it with each of them changed. */
export type MapTopics<Data> = (data: Data, change: ChangeTopic) => Data;

/** What the topic cache and the stored cache know of one kind of query. */
export interface CachedKind {
  /** What the keys of these queries begin with. */
  prefix: QueryKey;
  mapTopics?: MapTopics<unknown>;
  /** For a list that a hidden topic just leaves. Any other query that holds one is reloaded. */
  withoutTopic?: (data: unknown, id: string) => unknown;
  stored?: {
    keeps: (key: QueryKey) => boolean;
    /** Checks the data when it is read back. Undefined if it does not fit. */
    read: (json: unknown) => unknown;
    /** For a paged list. */
    maxPages?: number;
  };
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { kind?: CachedKind };
  }
}

export function kindOf(queryClient: QueryClient, key: QueryKey): CachedKind | undefined {
  return queryClient.getQueryDefaults(key).meta?.kind;
}
