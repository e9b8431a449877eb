import type { ListedTopic, Topic, TopicOption } from '@live-topic-voting/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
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

type Outlined = TopicOutline | Exclude<ListedTopic, Topic>;

export function outlineOf(topic: Topic): TopicOutline {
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

/** The topic with its counts, for the few parts that draw them. It follows `useTopic` and loads nothing. */
export function useCountedTopic(id: string): Topic | undefined {
  const { data } = useQuery({ ...topicQuery(id), enabled: false });
  return data?.status === 'hidden' ? undefined : data;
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
