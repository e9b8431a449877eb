import type {
  ListedTopic,
  Topic,
  TopicOption,
  UnavailableTopic,
} from '@live-topic-voting/contract';
import {
  QueryObserver,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';
import { useClock } from '~/lib/clock';
import { api } from '~/lib/http/api';
import { hasCode } from '~/lib/http/api-error';
import { queryClient } from '~/lib/query-client';
import { cachedTopic } from '~/lib/topics/cache';
import { isClosed, type Deadline } from '~/lib/topics/deadline';
import { ballotCounted } from '~/lib/topics/events';
import { topicKeys } from '~/lib/topics/keys';
import { hasResults } from '~/lib/topics/merge';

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

export async function loadTopic(id: string, signal?: AbortSignal): Promise<ListedTopic> {
  try {
    const held = cachedTopic(id);
    const topic = await api('GET /topics/:id', { id }, { signal });
    if (held?.myOptionIds === null && topic.myOptionIds) ballotCounted.emit(topic);
    return topic;
  } catch (error) {
    if (hasCode(error, 'topic_hidden', 'not_found', 'invalid')) return { id, status: 'hidden' };
    throw error;
  }
}

export function topicQuery(id: string): UseQueryOptions<ListedTopic> {
  return { queryKey: topicKeys.one(id), queryFn: ({ signal }) => loadTopic(id, signal) };
}

/** Loads a topic. A copy from any list shows meanwhile, and offline. */
export function useTopic(id: string): UseQueryResult<Outlined> {
  return useQuery({
    ...topicQuery(id),
    select: selectOutline,
    initialData: () => cachedTopic(id),
    initialDataUpdatedAt: 0,
    refetchOnMount: 'always',
  });
}

function countedTopic(id: string): Topic | undefined {
  const topic = queryClient.getQueryData<ListedTopic>(topicKeys.one(id));
  return topic?.status === 'hidden' ? undefined : topic;
}

/**
 * The topic with its counts, for the few parts that draw them. It follows `useTopic` and loads
 * nothing. Tallies render as transitions, which yield to a touch. With `useQuery` each would be
 * urgent, and on a slow phone would keep restarting the render of the one before.
 */
export function useCountedTopic(id: string): Topic | undefined {
  const [topic, setTopic] = useState(() => countedTopic(id));
  useEffect(() => {
    const follow = (): void => startTransition(() => setTopic(countedTopic(id)));
    follow();
    return new QueryObserver(queryClient, { ...topicQuery(id), enabled: false }).subscribe(follow);
  }, [id]);
  return topic?.id === id ? topic : countedTopic(id);
}

export function useIsClosed(topic: Deadline): boolean {
  return useClock((now) => isClosed(topic, now));
}

export function useCloseTopic(id: string): UseMutationResult<Topic, Error, void> {
  return useMutation({
    mutationFn: () => api('POST /topics/:id/close', { id }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: topicKeys.feeds }),
  });
}
