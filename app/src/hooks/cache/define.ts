// A subject declares each of its queries here once: its key, its source, its topics, and what is stored.
import {
  readReply,
  routes,
  type ListedTopic,
  type Page,
  type ReplyOf,
  type RequestOf,
  type Route,
  type RouteName,
} from '@live-topic-voting/contract';
import type {
  DataTag,
  QueryClient,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';
import { z } from 'zod';
import { sessionOf, type Session } from '~/hooks/session';
import { api } from '~/lib/http/api';
import { mapPages, type Pages } from '~/lib/http/paging';
import type { CachedKind, ChangeTopic, MapTopics } from './cached-kind';

export interface Source<Input, Reply> {
  load: (input: Input, call: { signal: AbortSignal; session: Session }) => Promise<Reply>;
  schema: z.ZodType<Reply>;
}

export function fromRoute<Name extends RouteName>(
  name: Name,
): Source<RequestOf<Name>, ReplyOf<Name>> {
  return {
    load: (input, { signal }) => api(name, input, { signal }),
    schema: (routes[name] as Route).output as z.ZodType<ReplyOf<Name>>,
  };
}

/** For a page whose items are topics. */
export function inItems<Reply extends Page<ListedTopic>>(page: Reply, change: ChangeTopic): Reply {
  return { ...page, items: page.items.map(change) };
}

interface Description<Input, Reply> {
  /** What its keys begin with. Stored keys outlive a release, so changing one takes a migration. */
  prefix: QueryKey;
  /** The rest of a key. Left out, it is the input, unless that is empty. */
  keyOf?: (input: Input) => QueryKey;
  source: Source<Input, Reply>;
  /** Where a reply holds topics. They then follow tallies, votes and saves, as every copy does. */
  topics?: MapTopics<Reply>;
  /** Keeps it on the device. `when` is asked with the rest of a key, and can leave out searches. */
  stored?: { when?: (rest: QueryKey) => boolean };
}

interface ListDescription<Input, Reply> extends Description<Input, Reply> {
  /** Each stored page is a request when the list next reloads. */
  stored?: Description<Input, Reply>['stored'] & { maxPages: number };
  /** A topic that turns out to be hidden just leaves, in place of the list being reloaded. */
  dropsHidden?: boolean;
}

interface Definition<Input, Data, Options> extends CachedKind {
  key: (input: Input) => DataTag<QueryKey, Data, Error>;
  /** For `useQuery` or `useInfiniteQuery`. */
  options: (input: Input) => Options;
  /** Reloads every query of this kind that is on screen, and the others when they are next shown. */
  reload: (session: Pick<Session, 'queryClient'>) => Promise<void>;
}

type QueryOptions<Reply> = Pick<UseQueryOptions<Reply>, 'queryKey' | 'gcTime'> & {
  queryFn: (context: Call) => Promise<Reply>;
};

export type ListOptions<Reply> = Pick<
  UseInfiniteQueryOptions<Reply, Error, unknown, QueryKey, string | undefined>,
  'queryKey' | 'gcTime' | 'initialPageParam'
> & {
  queryFn: (context: Call & { pageParam: string | undefined }) => Promise<Reply>;
  getNextPageParam: (page: Page<unknown>) => string | null;
};

interface Call {
  client: QueryClient;
  signal: AbortSignal;
}

function describe<Input extends object, Reply, Data>(
  { prefix, keyOf, source, topics, stored }: Description<Input, Reply>,
  read: (json: unknown) => unknown,
): Omit<Definition<Input, Data, never>, 'options'> & {
  keyed: (input: Input) => Pick<UseQueryOptions, 'queryKey' | 'gcTime'>;
  load: (input: Input, call: Call) => Promise<Reply>;
} {
  const restOf = keyOf ?? ((input: Input) => (Object.keys(input).length > 0 ? [input] : []));
  const key = (input: Input): DataTag<QueryKey, Data, Error> =>
    [...prefix, ...restOf(input)] as QueryKey as DataTag<QueryKey, Data, Error>;
  const keeps = (whole: QueryKey): boolean =>
    !!stored && (stored.when?.(whole.slice(prefix.length)) ?? true);
  return {
    prefix,
    key,
    stored: stored && { ...stored, keeps, read },
    reload: ({ queryClient }) => queryClient.invalidateQueries({ queryKey: prefix }),
    // A stored query that is collected from memory would be missing from the next write.
    keyed: (input) => ({ queryKey: key(input), ...(keeps(key(input)) && { gcTime: Infinity }) }),
    async load(input, { client, signal }) {
      const session = sessionOf(client);
      const reply = await source.load(input, { signal, session });
      return topics ? session.topics.absorb(reply, topics) : reply;
    },
  };
}

export function defineQuery<Input extends object, Reply>(
  description: Description<Input, Reply>,
): Definition<Input, Reply, QueryOptions<Reply>> {
  const { keyed, load, ...kind } = describe<Input, Reply, Reply>(description, (json) =>
    readReply(description.source.schema, json),
  );
  return {
    ...kind,
    mapTopics: description.topics as MapTopics<unknown> | undefined,
    options: (input) => ({ ...keyed(input), queryFn: (call) => load(input, call) }),
  };
}

function storedPages(page: z.ZodType): z.ZodType {
  // JSON turns the first page's missing cursor into null.
  const cursor = z.string().nullable();
  return z.object({
    pages: z.array(page).min(1),
    pageParams: z.array(cursor.transform((stored) => stored ?? undefined)),
  });
}

/** For a paged list of the API. */
export function defineList<Input extends { cursor?: string }, Reply extends Page<unknown>>(
  description: ListDescription<Input, Reply>,
): Definition<Input, Pages<Reply['items'][number]>, ListOptions<Reply>> {
  const { source, topics, dropsHidden } = description;
  const { keyed, load, ...kind } = describe<Input, Reply, Pages<Reply['items'][number]>>(
    description,
    (json) => readReply(storedPages(source.schema), json),
  );
  return {
    ...kind,
    mapTopics:
      topics &&
      ((data, change) => {
        const list = data as { pages: Reply[] };
        return { ...list, pages: list.pages.map((page) => topics(page, change)) };
      }),
    withoutTopic: dropsHidden
      ? (data, id) => mapPages(data as Pages<ListedTopic>, (all) => all.filter((t) => t.id !== id))
      : undefined,
    options: (input) => ({
      ...keyed(input),
      initialPageParam: undefined,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      queryFn: (call) => load({ ...input, cursor: call.pageParam }, call),
    }),
  };
}
