import type { Topic, UnavailableTopic } from '@live-topic-voting/contract';

function isTopic(value: object): value is Topic {
  return 'myOptionIds' in value && 'participantCount' in value;
}

/** A hidden comment has the same status, and more fields than these two. */
function isUnavailableTopic(value: object): value is UnavailableTopic {
  const { status, id, ...rest } = value as Record<string, unknown>;
  return status === 'hidden' && id !== undefined && Object.keys(rest).length === 0;
}

/** Maps every topic inside any JSON value. Whatever holds no changed topic keeps its identity. */
export function mapTopics<Value>(value: Value, change: (topic: Topic) => Topic): Value {
  if (typeof value !== 'object' || value === null) return value;
  if (isTopic(value)) return change(value) as Value;

  let copy: object | undefined;
  for (const [key, child] of Object.entries(value as Record<string, unknown>)) {
    const mapped = mapTopics(child, change);
    if (mapped === child) continue;
    copy ??= Array.isArray(value) ? [...(value as unknown[])] : { ...value };
    Reflect.set(copy, key, mapped);
  }
  return (copy ?? value) as Value;
}

export function findTopic(value: unknown, id: string): Topic | undefined {
  let found: Topic | undefined;
  mapTopics(value, (topic) => {
    if (topic.id === id) found = topic;
    return topic;
  });
  return found;
}

/** The topics that any JSON value holds as "Topic unavailable", without their text. */
export function hiddenIdsIn(value: unknown): string[] {
  if (typeof value !== 'object' || value === null || isTopic(value)) return [];
  if (isUnavailableTopic(value)) return [value.id];
  return Object.values(value).flatMap(hiddenIdsIn);
}
