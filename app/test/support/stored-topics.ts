import type { Topic } from '@live-topic-voting/contract';
import { topicAfter } from './topics';

export const idOf = (n: number): string => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

/** Topic number `n`, with ids that pass the contract's schema. */
export function validTopic(n: number, overrides: Partial<Topic> = {}): Topic {
  const topic = topicAfter([]);
  const options = topic.options.map((option) => ({ ...option, id: idOf(9000 + option.position) }));
  return { ...topic, id: idOf(n), options, ...overrides };
}
