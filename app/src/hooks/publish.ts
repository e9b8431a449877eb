import type { NewTopic, Topic } from '@live-topic-voting/contract';
import { api } from '~/lib/http/api';
import { queryClient } from '~/lib/query-client';
import { setTopic } from '~/lib/topics/cache';
import { topicKeys } from '~/lib/topics/keys';

export async function publishTopic(input: NewTopic, idempotencyKey: string): Promise<Topic> {
  const topic = await api('POST /topics', input, { idempotencyKey });
  setTopic(topic);
  void queryClient.invalidateQueries({ queryKey: topicKeys.feeds });
  void queryClient.invalidateQueries({ queryKey: topicKeys.mine });
  return topic;
}
