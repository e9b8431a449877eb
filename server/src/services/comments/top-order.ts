// Top's order moves with every like. A cursor names the last change that its first page saw, and
// later pages sort each thread by the score that it had then, so none is repeated or skipped.
import { idSchema, type Page } from '@live-topic-voting/contract';
import { and, desc, eq, gt, lt, max, notInArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { comments, scoreChanges } from '~/lib/db/schema';
import { cursorTime, cutPage, decodeCursor, keyset, mapPage, pageProbe } from '~/lib/paging';

export const bestFirst = keyset('desc', [comments.score, comments.createdAt, comments.id]);

const cursorSchema = z.tuple([z.int().nonnegative(), z.int32(), cursorTime, idSchema]);

async function lastChange({ db }: Context, topicId: string): Promise<number> {
  const { id } = only(
    await db
      .select({ id: max(scoreChanges.id) })
      .from(scoreChanges)
      .where(eq(scoreChanges.topicId, topicId)),
  );
  return id ?? 0;
}

/** A page of the ids of a topic's `threads`. */
export async function topThreadIds(
  context: Context,
  topicId: string,
  threads: SQL | undefined,
  cursor: string | undefined,
): Promise<Page<string>> {
  const { db } = context;
  const [asOf, ...key] = cursor
    ? decodeCursor(cursorSchema, cursor)
    : [await lastChange(context, topicId)];
  const since = and(eq(scoreChanges.topicId, topicId), gt(scoreChanges.id, asOf));
  const earlier = db
    .selectDistinctOn([scoreChanges.commentId], {
      commentId: scoreChanges.commentId,
      score: scoreChanges.scoreBefore,
    })
    .from(scoreChanges)
    .where(since)
    .orderBy(scoreChanges.commentId, scoreChanges.id)
    .as('earlier');
  const earlierOrder = keyset('desc', [earlier.score, comments.createdAt, comments.id]);
  const changedIds = db.select({ id: scoreChanges.commentId }).from(scoreChanges).where(since);
  const { id, createdAt, score } = comments;

  const rows = await db
    .select({ id, createdAt, score })
    .from(comments)
    .where(and(threads, notInArray(id, changedIds), cursor ? bestFirst.past(key) : undefined))
    .orderBy(...bestFirst.orderBy)
    .limit(pageProbe)
    .unionAll(
      db
        .select({ id, createdAt, score: earlier.score })
        .from(earlier)
        .innerJoin(comments, eq(id, earlier.commentId))
        .where(and(threads, cursor ? earlierOrder.past(key) : undefined)),
    )
    .orderBy(desc(sql`score`), desc(sql`created_at`), desc(sql`id`))
    .limit(pageProbe);
  return mapPage(
    cutPage(rows, (row) => [asOf, row.score, row.createdAt, row.id]),
    (row) => row.id,
  );
}

/** A cursor that is more likes behind than this still pages, but may repeat or skip a thread. */
const changesKept = 100_000;

export async function purgeScoreChanges({ db }: Context): Promise<void> {
  const oldest = sql`(select max(id) from ${scoreChanges}) - ${changesKept}`;
  await db.delete(scoreChanges).where(lt(scoreChanges.id, oldest));
}
