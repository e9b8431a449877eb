import { statusAt, type TopicStatus } from '@live-topic-voting/contract';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { batched } from '~/lib/batched';
import type { Context } from '~/lib/context';
import { topics } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import type { Viewer } from '../accounts/member';
import { isOpen } from './closing';
import { shownAuthor, type Author } from './topic-author';
import { isRemoved, notRemoved, visibilityOf, type Removable } from './visibility';

const { idempotencyKey, hiddenAt, ...shownColumns } = getTableColumns(topics);

export const topicColumns = {
  ...shownColumns,
  author: sql<Author | null>`${sql.raw(shownAuthor)}`,
};
export type TopicRow = Pick<typeof topics.$inferSelect, keyof typeof shownColumns> & {
  author: Author | null;
};

export const loadTopicRow = batched<string, TopicRow>(({ db }) => {
  const query = db
    .select(topicColumns)
    .from(topics)
    .where(sql`${topics.id} = any(${sql.placeholder('ids')})`)
    .prepare('topics_by_id');
  return async (ids) => new Map((await query.execute({ ids })).map((row) => [row.id, row]));
});

export async function loadTopicRows(context: Context, ids: string[]): Promise<TopicRow[]> {
  const rows = await Promise.all(ids.map((id) => loadTopicRow(context, id)));
  return rows.filter((row) => row !== undefined);
}

export function statusOf(
  row: Removable & Pick<TopicRow, 'closesAt' | 'closedEarly'>,
  now: Date,
): TopicStatus {
  const closesAt = row.closedEarly ? -Infinity : row.closesAt.getTime();
  return statusAt({ hidden: isRemoved(row), closesAt }, now.getTime());
}

/** The topic, hidden or not, if this viewer may know of it. */
export async function knownTopic(context: Context, id: string, viewer: Viewer): Promise<TopicRow> {
  const row = await loadTopicRow(context, id);
  if (!row || visibilityOf(row, viewer, context.clock.now()) === 'unknown')
    throw new Refusal('not_found');
  return row;
}

export async function visibleTopic(
  context: Context,
  id: string,
  viewer: Viewer,
): Promise<TopicRow> {
  const row = await knownTopic(context, id, viewer);
  if (isRemoved(row)) throw new Refusal('topic_hidden');
  return row;
}

/**
 * The topics that still await this member's ballot, or will once they open. OFFSET 0 keeps it a
 * probe for each topic, never a read of the member's whole history.
 */
export function openAndUnvoted(userId: string, now: Date): SQL {
  return sql`${notRemoved} and ${isOpen(now)} and not exists (
    select from votes as mine where mine.topic_id = ${topics}.id and mine.user_id = ${userId} offset 0)`;
}
