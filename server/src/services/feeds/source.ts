import type { SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import type { Key } from '~/lib/paging';
import type { Criteria } from '../search/criteria';
import type { TopicRow } from '../topics/topic-row';

export interface FeedEntry {
  topic: TopicRow;
  /** What a cursor needs in order to go on from here. */
  key: Key;
}

/** A search and filters. They leave topics out of a view, and never change its order. */
export interface Narrowing extends Criteria {
  /** For "Not voted yet": a test of the topic's row. */
  unvoted?: SQL;
}

export interface FeedRequest {
  cursor?: string;
  limit: number;
  narrowing?: Narrowing;
}

/** A view's next `limit` topics, before any viewer's mutes. Fewer means that the view has ended. */
export type FeedSource = (context: Context, request: FeedRequest) => Promise<FeedEntry[]>;
