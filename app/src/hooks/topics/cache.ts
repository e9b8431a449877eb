import type { ListedTopic, Topic } from '@live-topic-voting/contract';
import {
  notifyManager,
  replaceEqualDeep,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import type { ChangeTopic, MapTopics } from '~/hooks/cache/cached-kind';
import type { Events } from '~/hooks/events';
import type { Emitter } from '~/lib/listeners';
import { mergeTopic } from './merge';

const topicsRemembered = 1000;

const ifAvailable =
  (change: (topic: Topic) => Topic): ChangeTopic =>
  (topic) =>
    topic.status === 'hidden' ? topic : (change(topic) as typeof topic);

function topicsIn({ meta, state: { data } }: Query): ListedTopic[] {
  const found: ListedTopic[] = [];
  if (data !== undefined) meta?.kind?.mapTopics?.(data, (topic) => (found.push(topic), topic));
  return found;
}

function copyIn(query: Query, id: string): Topic | undefined {
  return topicsIn(query).find(
    (topic): topic is Topic => topic.id === id && topic.status !== 'hidden',
  );
}

/** Keeps every cached copy of a topic in step, whichever query holds it. */
export class TopicCache {
  /**
   * The latest state of the topics heard of in this session, least recent first. Replies merge with
   * this and not with the queries, so that a fresh load replaces a copy from an earlier launch.
   */
  private readonly latest = new Map<string, Topic>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly events: Emitter<Events>,
  ) {}

  /** The topic as any query holds it, so that its screen can open without a skeleton. */
  find(id: string): Topic | undefined {
    for (const query of this.queries()) {
      const topic = copyIn(query, id);
      if (topic) return topic;
    }
    return undefined;
  }

  /** Changes a topic in every query at once. */
  update(id: string, change: (topic: Topic) => Topic): void {
    const known = this.latest.get(id);
    if (known) this.remember(change(known));
    this.rewrite(this.queries(), (topic) => {
      if (topic.id !== id) return topic;
      return known ? this.withLatest(topic) : replaceEqualDeep(topic, change(topic));
    });
  }

  /** Merges a reply's topics with what is known, everywhere, and returns the reply as it now stands. */
  absorb<Reply>(reply: Reply, mapTopics: MapTopics<Reply>): Reply {
    const heard = new Set<string>();
    const merged = mapTopics(
      reply,
      ifAvailable((topic) => {
        heard.add(topic.id);
        const known = this.latest.get(topic.id);
        return this.remember(known ? mergeTopic(known, topic) : topic);
      }),
    );
    this.rewrite(this.queries(), (topic) => (heard.has(topic.id) ? this.withLatest(topic) : topic));
    return merged;
  }

  /** As `absorb`, for a reply that is one topic. */
  absorbOne<Held extends ListedTopic>(topic: Held): Held {
    return this.absorb(topic, (one, change) => change(one));
  }

  /** For a query that has just loaded. */
  reconcile(query: Query): void {
    // A list that reloads page by page can finish with pages that a tally has since overtaken.
    this.rewrite([query], (topic) => this.withLatest(topic));
    for (const { id, status } of topicsIn(query)) if (status === 'hidden') this.withdraw(id);
  }

  /** Takes a hidden topic out of the queries that still show it, each in its own way. */
  withdraw(id: string): void {
    const reloaded: Query[] = [];
    for (const query of this.holders(id)) {
      const data = query.meta?.kind?.withoutTopic?.(query.state.data, id);
      if (data) query.setState({ data });
      else reloaded.push(query);
    }
    this.reload(reloaded);
  }

  /** For when the server may know better than what the topic's holders show. */
  reloadHolders(id: string): void {
    this.reload(this.holders(id));
  }

  /** Whether a read that is on its way could bring a copy of this topic. */
  mayContainTopic(query: Query, id: string): boolean {
    const isList = query.queryType === 'infinite' && !!query.meta?.kind?.mapTopics;
    return isList || copyIn(query, id) !== undefined;
  }

  private queries(): Query[] {
    return this.queryClient.getQueryCache().getAll();
  }

  private holders(id: string): Query[] {
    return this.queries().filter((query) => copyIn(query, id));
  }

  private reload(queries: Query[]): void {
    void this.queryClient.invalidateQueries({ predicate: (query) => queries.includes(query) });
  }

  private remember(topic: Topic): Topic {
    const shared = replaceEqualDeep(this.latest.get(topic.id), topic);
    this.latest.delete(topic.id);
    this.latest.set(topic.id, shared);
    const [oldest] = this.latest.keys();
    if (oldest && this.latest.size > topicsRemembered) this.latest.delete(oldest);
    return shared;
  }

  private withLatest(topic: Topic): Topic {
    const known = this.latest.get(topic.id);
    return known && known !== topic ? replaceEqualDeep(topic, known) : topic;
  }

  private rewrite(queries: Query[], change: (topic: Topic) => Topic): void {
    const closed = new Map<string, Topic>();
    let changes = 0;
    const changeAndNote = ifAvailable((topic) => {
      const next = change(topic);
      if (next !== topic) changes += 1;
      if (topic.status === 'open' && next.status === 'closed') closed.set(next.id, next);
      return next;
    });
    notifyManager.batch(() => {
      for (const query of queries) {
        const held = query.state.data;
        if (held === undefined) continue;
        changes = 0;
        const data = query.meta?.kind?.mapTopics?.(held, changeAndNote);
        // Unlike setQueryData, this does not pass a whole list off as fresh because one topic is.
        if (changes > 0) query.setState({ data: replaceEqualDeep(held, data) });
      }
    });
    for (const topic of closed.values()) this.events.emit('topicClosed', topic);
  }
}
