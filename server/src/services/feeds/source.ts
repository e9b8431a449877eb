import type { Context } from '~/lib/context';
import type { Key } from '~/lib/paging';
import type { TopicRow } from '../topics/topic-row';

export interface FeedEntry {
  topic: TopicRow;
  /** What a cursor needs in order to go on from here. */
  key: Key;
}

/** A view's next `limit` topics, before any viewer's mutes. Fewer means that the view has ended. */
export type FeedSource = (
  context: Context,
  cursor: string | undefined,
  limit: number,
) => Promise<FeedEntry[]>;
