import type { NewTopic, Topic } from '@live-topic-voting/contract';
import { api } from '~/lib/http/api';
import { queryClient } from '~/lib/query-client';
import { topicKeys } from '~/lib/topics/keys';

export async function publishTopic(input: NewTopic, idempotencyKey: string): Promise<Topic> {
  const topic = await api('POST /topics', input, { idempotencyKey });
  queryClient.setQueryData(topicKeys.one(topic.id), topic);
  void queryClient.invalidateQueries({ queryKey: topicKeys.feeds });
  void queryClient.invalidateQueries({ queryKey: topicKeys.mine });
  return topic;
}
