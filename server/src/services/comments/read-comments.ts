import {
  idSchema,
  type Comment,
  type InputOf,
  type Page,
  type Reply,
} from '@live-topic-voting/contract';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '~/lib/context';
import { comments, likes, users } from '~/lib/db/schema';
import {
  cursorTime,
  cutPage,
  keyset,
  mapPage,
  pageProbe,
  type Key,
  type Keyset,
} from '~/lib/paging';
import type { Viewer } from '../accounts/member';
import { visibleTopic } from '../topics/topic-row';
import { reachableComment } from './comment-row';
import { presentComment, type ShownComment } from './present-comment';

const byTime = ({ createdAt, id }: ShownComment): Key => [createdAt, id];

const sorts = {
  newest: { order: keyset('desc', [comments.createdAt, comments.id]), keyOf: byTime },
  top: {
    order: keyset(
      'desc',
      [comments.score, comments.createdAt, comments.id],
      z.tuple([z.int32(), cursorTime, idSchema]),
    ),
    keyOf: (comment: ShownComment): Key => [comment.score, ...byTime(comment)],
  },
};
const oldestFirst = keyset('asc', [comments.createdAt, comments.id]);

function findComments(
  { db }: Context,
  viewer: Viewer,
  where: SQL | undefined,
  order: Keyset,
  limit: number,
): Promise<ShownComment[]> {
  const liked = viewer
    ? sql<boolean>`exists (select from ${likes} where ${likes.userId} = ${viewer.id} and ${likes.commentId} = ${comments.id})`
    : sql<boolean>`false`;
  return db
    .select({ ...getTableColumns(comments), authorHandle: users.handle, liked })
    .from(comments)
    .leftJoin(users, eq(users.id, comments.authorId))
    .where(where)
    .orderBy(...order.orderBy)
    .limit(limit);
}

function replyPage(rows: ShownComment[], viewer: Viewer): Page<Reply> {
  return mapPage(cutPage(rows, byTime), (reply) => presentComment(reply, viewer));
}

/** The first page of replies in each of these threads. */
function firstReplies(
  context: Context,
  viewer: Viewer,
  threadIds: string[],
): Promise<ShownComment[]> {
  const firstOfEach = sql`${comments.id} = any(array(
    select reply.id from unnest(${sql.param(threadIds)}::uuid[]) as thread(id), lateral (
      select id from comments where parent_id = thread.id order by created_at, id limit ${pageProbe}) as reply))`;
  return findComments(context, viewer, firstOfEach, oldestFirst, threadIds.length * pageProbe);
}

export async function readComments(
  context: Context,
  viewer: Viewer,
  { id, sort, cursor }: InputOf<'GET /topics/:id/comments'>,
): Promise<Page<Comment>> {
  await visibleTopic(context, id, viewer);
  const { order, keyOf } = sorts[sort];
  const threads = and(eq(comments.topicId, id), isNull(comments.parentId), order.after(cursor));
  const page = cutPage(await findComments(context, viewer, threads, order, pageProbe), keyOf);
  const replies = await firstReplies(
    context,
    viewer,
    page.items.map((thread) => thread.id),
  );

  return mapPage(page, (thread) => {
    const { items, nextCursor } = replyPage(
      replies.filter(({ parentId }) => parentId === thread.id),
      viewer,
    );
    return { ...presentComment(thread, viewer), replies: items, repliesCursor: nextCursor };
  });
}

export async function readReplies(
  context: Context,
  viewer: Viewer,
  id: string,
  cursor?: string,
): Promise<Page<Reply>> {
  await reachableComment(context, id, viewer);
  const thread = and(eq(comments.parentId, id), oldestFirst.after(cursor));
  return replyPage(await findComments(context, viewer, thread, oldestFirst, pageProbe), viewer);
}
