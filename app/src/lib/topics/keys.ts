import type { FeedView } from '@live-topic-voting/contract';

export const topicKeys = {
  singles: ['topic'] as const,
  one: (id: string) => ['topic', id] as const,
  insights: (id: string) => ['insights', id] as const,
  feeds: ['feed'] as const,
  feed: (view: FeedView) => ['feed', view] as const,
  mine: ['my-topics'] as const,
};
