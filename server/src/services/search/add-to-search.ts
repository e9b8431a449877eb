import { searchableText } from '@live-topic-voting/contract';
import type { Tx } from '~/lib/db/database';
import { topicSearch } from '~/lib/db/schema';
import type { TopicRow } from '../topics/topic-row';

export async function addToSearch(tx: Tx, topic: TopicRow): Promise<void> {
  const { id, createdAt, categoryId, format, title, description, options } = topic;
  const labels = options.map(({ label }) => label);
  const folded = searchableText(title, description, labels);
  await tx.insert(topicSearch).values({ topicId: id, createdAt, categoryId, format, folded });
}
