import type {
  ListedTopic,
  Topic,
  TopicOption,
  UnavailableTopic,
} from '@live-topic-voting/contract';
import {
  QueryObserver,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';
import { useSession } from '~/hooks/session';
import { useWrite, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { hasResults } from './merge';
import { setTopic, topicQuery } from './queries';

/** A topic without its counts. What draws only this is left alone by tallies. */
export interface TopicOutline extends Omit<Topic, 'voteCount' | 'participantCount' | 'options'> {
  options: Omit<TopicOption, 'voteCount'>[];
  hasResults: boolean;
}

type Outlined = TopicOutline | UnavailableTopic;

function outlineOf(topic: Topic): TopicOutline {
  const { voteCount, participantCount, options, ...rest } = topic;
  return {
    ...rest,
    options: options.map(({ id, label, position }) => ({ id, label, position })),
    hasResults: hasResults(topic),
  };
}

function selectOutline(topic: ListedTopic): Outlined {
  return topic.status === 'hidden' ? topic : outlineOf(topic);
}

/** Loads a topic. A copy from any list shows meanwhile, and offline. */
export function useTopic(id: string): UseQueryResult<Outlined> {
  const { topics } = useSession();
  return useQuery({
    ...topicQuery.options({ id }),
    select: selectOutline,
    initialData: () => topics.find(id),
    initialDataUpdatedAt: 0,
    refetchOnMount: 'always',
  });
}

function countedTopic(queryClient: QueryClient, id: string): Topic | undefined {
  const topic = queryClient.getQueryData(topicQuery.key({ id }));
  return topic?.status === 'hidden' ? undefined : topic;
}

/**
 * The topic with its counts, for the few parts that draw them. It follows `useTopic` and loads
 * nothing. Tallies render as transitions, which yield to a touch. With `useQuery` each would be
 * urgent, and on a slow phone would keep restarting the render of the one before.
 */
export function useCountedTopic(id: string): Topic | undefined {
  const { queryClient } = useSession();
  const [topic, show] = useState(() => countedTopic(queryClient, id));
  useEffect(() => {
    const follow = (): void => startTransition(() => show(countedTopic(queryClient, id)));
    follow();
    const options = { ...topicQuery.options({ id }), enabled: false };
    return new QueryObserver(queryClient, options).subscribe(follow);
  }, [queryClient, id]);
  return topic?.id === id ? topic : countedTopic(queryClient, id);
}

/** One fact about a cached topic. It loads nothing, and renders again only when the fact changes. */
export function useTopicFact<Fact>(id: string, select: (topic: Topic) => Fact): Fact | undefined {
  return useQuery({
    ...topicQuery.options({ id }),
    enabled: false,
    select: (topic) => (topic.status === 'hidden' ? undefined : select(topic)),
  }).data;
}

export function useCloseTopic(id: string): Write {
  return useWrite({
    key: ['close', id],
    send: async (_, session) => setTopic(session, await api('POST /topics/:id/close', { id })),
  });
}
