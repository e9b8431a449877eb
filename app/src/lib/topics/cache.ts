// Keeps every cached copy of a topic in step, whichever query holds it and in whatever shape.
import type { ListedTopic, Topic } from '@live-topic-voting/contract';
import { notifyManager, replaceEqualDeep, type Query } from '@tanstack/react-query';
import { onQueryLoaded, queryClient } from '~/lib/query-client';
import { whenUserChanges } from '~/store/session';
import { topicKeys } from './keys';
import { findTopic, hiddenIdsIn, mapTopics } from './map-topics';
import { mergeTopic } from './merge';

const topicsRemembered = 1000;

/**
 * The latest state of the topics heard of since launch, least recent first. Replies merge with
 * this and not with the query cache, so that a fresh load replaces a copy from an earlier launch.
 */
const latest = new Map<string, Topic>();

function remember(topic: Topic): Topic {
  const shared = replaceEqualDeep(latest.get(topic.id), topic);
  latest.delete(topic.id);
  latest.set(topic.id, shared);
  const [oldest] = latest.keys();
  if (oldest && latest.size > topicsRemembered) latest.delete(oldest);
  return shared;
}

function withLatest(topic: Topic): Topic {
  const known = latest.get(topic.id);
  return known && known !== topic ? replaceEqualDeep(topic, known) : topic;
}

function rewrite(query: Query, change: (topic: Topic) => Topic): void {
  const data = mapTopics(query.state.data, change);
  // Unlike setQueryData, this does not pass a whole list off as fresh because one topic is.
  if (data !== query.state.data) query.setState({ data });
}

function rewriteAll(change: (topic: Topic) => Topic): void {
  notifyManager.batch(() => {
    for (const query of queryClient.getQueryCache().getAll()) rewrite(query, change);
  });
}

/** Changes a topic in every cached query at once. */
export function updateTopic(id: string, change: (topic: Topic) => Topic): void {
  const known = latest.get(id);
  if (known) remember(change(known));
  rewriteAll((topic) => {
    if (topic.id !== id) return topic;
    return known ? withLatest(topic) : replaceEqualDeep(topic, change(topic));
  });
}

/** Merges the topics of a reply with what is known, and returns the reply as it now stands. */
export function absorbTopics<Reply>(reply: Reply): Reply {
  const heard = new Set<string>();
  const merged = mapTopics(reply, (topic) => {
    heard.add(topic.id);
    const known = latest.get(topic.id);
    return remember(known ? mergeTopic(known, topic) : topic);
  });
  if (heard.size > 0) rewriteAll((topic) => (heard.has(topic.id) ? withLatest(topic) : topic));
  return merged;
}

/** The topic as any query holds it, so that its screen can open without a skeleton. */
export function cachedTopic(id: string): Topic | undefined {
  for (const query of queryClient.getQueryCache().getAll()) {
    const topic = findTopic(query.state.data, id);
    if (topic) return topic;
  }
  return undefined;
}

/** Reloads whatever shows this topic, since each list has its own way to treat a hidden one. */
export function reloadListsHolding(id: string): void {
  void queryClient.invalidateQueries({
    predicate: ({ state }) => findTopic(state.data, id) !== undefined,
  });
}

/** Gives a topic's own query what was learned some other way than by its request. */
export function setTopic(topic: ListedTopic): void {
  queryClient.setQueryData(topicKeys.one(topic.id), topic);
  if (topic.status === 'hidden') reloadListsHolding(topic.id);
}

onQueryLoaded((query) => {
  // A list that reloads page by page can finish with pages that a tally has since overtaken.
  rewrite(query, withLatest);
  hiddenIdsIn(query.state.data).forEach(reloadListsHolding);
});

whenUserChanges(() => latest.clear());
