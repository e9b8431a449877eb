import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Tx } from '~/lib/db/database';
import { comments, scoreChanges, topics } from '~/lib/db/schema';

/** Call it last in a transaction, because ballots wait on these topics' rows until the commit. */
export async function addToCommentCounts(tx: Tx, added: Map<string, number>): Promise<void> {
  if (added.size === 0) return;
  const ids = sql`${sql.param([...added.keys()])}::uuid[]`;
  // In id order, as a batch of ballots locks them, so that the two cannot deadlock.
  if (added.size > 1)
    await tx.execute(sql`select from topics where id = any(${ids}) order by id for no key update`);
  await tx
    .update(topics)
    .set({ commentCount: sql`${topics.commentCount} + added.comments` })
    .from(sql`unnest(${ids}, ${sql.param([...added.values()])}::int[]) as added(id, comments)`)
    .where(eq(topics.id, sql`added.id`));
}

const isVisible = (score: number): number => (score >= 0 ? 1 : 0);

/**
 * Every like, hide and deletion goes through here, which keeps each topic's count of visible
 * comments, and the record of scores that Top pages by. Call it last in a transaction.
 */
export async function changeComments(
  tx: Tx,
  which: SQL | undefined,
  change: PgUpdateSetSource<typeof comments>,
): Promise<void> {
  const before = tx
    .select({ id: comments.id, score: comments.score })
    .from(comments)
    .where(which)
    .orderBy(comments.id)
    .for('no key update')
    .as('before');
  const changed = await tx
    .update(comments)
    .set(change)
    .from(before)
    .where(eq(comments.id, before.id))
    .returning({
      commentId: comments.id,
      topicId: comments.topicId,
      parentId: comments.parentId,
      scoreBefore: before.score,
      score: comments.score,
    });

  const moved = changed.filter(
    ({ parentId, score, scoreBefore }) => !parentId && score !== scoreBefore,
  );
  if (moved.length > 0)
    await tx.execute(sql`
      insert into ${scoreChanges} (topic_id, comment_id, score_before)
      select * from json_to_recordset(${JSON.stringify(moved)})
        as moved("topicId" uuid, "commentId" uuid, "scoreBefore" int)`);

  const added = new Map<string, number>();
  for (const { topicId, score, scoreBefore } of changed) {
    const difference = isVisible(score) - isVisible(scoreBefore);
    if (difference !== 0) added.set(topicId, (added.get(topicId) ?? 0) + difference);
  }
  await addToCommentCounts(tx, added);
}
