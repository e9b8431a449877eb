import { listedTopicSchema, type ListedTopic } from '@live-topic-voting/contract';
import { defineQuery } from '~/hooks/cache/define';
import type { Session } from '~/hooks/session';
import { api } from '~/lib/http/api';
import { hasCode } from '~/lib/http/api-error';

export async function loadTopic(
  { topics, events }: Session,
  id: string,
  signal?: AbortSignal,
): Promise<ListedTopic> {
  try {
    const held = topics.find(id);
    const topic = topics.absorbOne(await api('GET /topics/:id', { id }, { signal }));
    if (held?.myOptionIds === null && topic.myOptionIds) events.emit('voted', topic);
    return topic;
  } catch (error) {
    if (hasCode(error, 'topic_hidden', 'not_found', 'invalid')) return { id, status: 'hidden' };
    throw error;
  }
}

export const topicQuery = defineQuery({
  prefix: ['topic'],
  keyOf: ({ id }: { id: string }) => [id],
  source: {
    load: ({ id }, { session, signal }) => loadTopic(session, id, signal),
    schema: listedTopicSchema,
  },
  topics: (topic, change) => change(topic),
  stored: {},
});

/** Gives a topic's own query, and every other copy, what was learned by a write or a tally. */
export function setTopic({ queryClient, topics }: Session, topic: ListedTopic): void {
  queryClient.setQueryData(topicQuery.key({ id: topic.id }), topics.absorbOne(topic));
  if (topic.status === 'hidden') topics.withdraw(topic.id);
}

/** Reads a topic again, whether or not a screen has opened it. Joins a read that is on its way. */
export function reloadTopic({ queryClient }: Session, id: string): void {
  void queryClient.prefetchQuery({ ...topicQuery.options({ id }), staleTime: 0 });
}
