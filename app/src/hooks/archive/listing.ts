// The server's archive query, over topics that the app already holds.
import {
  rangeStart,
  searchableText,
  searchWords,
  type ListedTopic,
  type Topic,
} from '@live-topic-voting/contract';
import { mapPages, type Pages } from '~/lib/http/paging';
import { isClosed } from '~/hooks/topics/deadline';
import type { ArchiveView } from './view';

export type ArchivePages = Pages<ListedTopic>;

function linkedAt(topic: Topic, { segment }: ArchiveView): string | null {
  return segment === 'joined' ? topic.votedAt : topic.savedAt;
}

/** The time that orders and groups a view's topics. Null for one that has since left the view. */
export function listedAt(topic: Topic, view: ArchiveView): number | null {
  const linked = linkedAt(topic, view);
  if (linked === null) return null;
  if (view.filter !== 'unvoted') return Date.parse(linked);
  return topic.myOptionIds ? null : Date.parse(topic.closesAt);
}

/** Lower comes first: the newest, or for "Not voted yet" the soonest to close. */
function rankOf(topic: ListedTopic, view: ArchiveView): number | null {
  const time = topic.status === 'hidden' ? null : listedAt(topic, view);
  return time === null || view.filter === 'unvoted' ? time : -time;
}

function matchesSearch({ title, description, options }: Topic, search: string): boolean {
  if (search === '') return true;
  const labels = options.map(({ label }) => label);
  const text = searchableText(title, description, labels);
  return searchWords(search).every((word) => text.includes(word));
}

function belongsIn(view: ArchiveView, topic: Topic, now: number): boolean {
  const linked = linkedAt(topic, view);
  if (linked === null || Date.parse(linked) < rangeStart(view.range, now)) return false;
  if (view.filter === 'unvoted' && (topic.myOptionIds || isClosed(topic, now))) return false;
  return matchesSearch(topic, view.q);
}

/** A narrowed view of a whole segment. A hidden topic has no date or text to match. */
export function narrow(segment: ListedTopic[], view: ArchiveView, now: number): Topic[] {
  return segment
    .filter((topic): topic is Topic => topic.status !== 'hidden' && belongsIn(view, topic, now))
    .sort((a, b) => (rankOf(a, view) ?? 0) - (rankOf(b, view) ?? 0));
}

export function withoutTopic(list: ArchivePages, id: string): ArchivePages {
  return mapPages(list, (topics) => topics.filter((topic) => topic.id !== id));
}

/**
 * Puts a topic where the server would list it. One that does not belong is left as it is, to be
 * skipped when the list is drawn, so that Undo finds its place even at the end of the last page.
 */
export function withTopic(
  list: ArchivePages,
  view: ArchiveView,
  topic: Topic,
  now: number,
): ArchivePages {
  const rank = rankOf(topic, view);
  if (rank === null || !belongsIn(view, topic, now)) return list;

  const placed = withoutTopic(list, topic.id);
  for (const { items, nextCursor } of placed.pages) {
    const follower = items.findIndex((other) => (rankOf(other, view) ?? -Infinity) > rank);
    if (follower === -1 && nextCursor !== null) continue;
    items.splice(follower === -1 ? items.length : follower, 0, topic);
    return placed;
  }
  // Its place is on a page that has not been loaded.
  return list;
}
