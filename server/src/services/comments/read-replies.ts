import type { Comment, InputOf, Page, Reply, Thread } from '@live-topic-voting/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { comments } from '~/lib/db/schema';
import { cutPage, encodeCursor, mapPage, pageProbe } from '~/lib/paging';
import type { Viewer } from '../accounts/member';
import { reachableComment } from './comment-row';
import { byTime, findComments, latestFirst, oldestFirst } from './find-comments';
import { presentComment, type ShownComment } from './present-comment';

function replyPage(rows: ShownComment[], viewer: Viewer): Page<Reply> {
  return mapPage(cutPage(rows, byTime), (reply) => presentComment(reply, viewer));
}

function withReplies(thread: ShownComment, rows: ShownComment[], viewer: Viewer): Comment {
  const { items, nextCursor } = replyPage(rows, viewer);
  return { ...presentComment(thread, viewer), replies: items, repliesCursor: nextCursor };
}

export async function withFirstReplies(
  context: Context,
  viewer: Viewer,
  threads: ShownComment[],
): Promise<Comment[]> {
  const ids = threads.map(({ id }) => id);
  const firstOfEach = sql`${comments.id} = any(array(
    select reply.id from unnest(${sql.param(ids)}::uuid[]) as thread(id), lateral (
      select id from comments where parent_id = thread.id order by created_at, id limit ${pageProbe}) as reply))`;
  const replies = await findComments(
    context,
    viewer,
    firstOfEach,
    oldestFirst,
    ids.length * pageProbe,
  );
  return threads.map((thread) =>
    withReplies(
      thread,
      replies.filter(({ parentId }) => parentId === thread.id),
      viewer,
    ),
  );
}

export async function readReplies(
  context: Context,
  viewer: Viewer,
  { id, direction, cursor }: InputOf<'GET /comments/:id/replies'>,
): Promise<Page<Reply>> {
  await reachableComment(context, id, viewer);
  const order = direction === 'later' ? oldestFirst : latestFirst;
  const where = and(eq(comments.parentId, id), order.after(cursor));
  return replyPage(await findComments(context, viewer, where, order, pageProbe), viewer);
}

/** Enough to show what a reply answers. */
const repliesBefore = 2;

/** A comment's thread, with the replies around it, however far down it is. */
export async function readThread(context: Context, viewer: Viewer, id: string): Promise<Thread> {
  const wanted = await reachableComment(context, id, viewer);
  const threadId = wanted.parentId ?? id;
  const inThread = eq(comments.parentId, threadId);
  const key = byTime(wanted);
  // Every reply follows its thread's first comment, even if the clock stepped back between them.
  const [isEarlier, isLater] = wanted.parentId
    ? [latestFirst.past(key), sql`${[comments.createdAt, comments.id]} >= ${key}`]
    : [sql`false`, undefined];
  const [first, earlier, later] = await Promise.all([
    findComments(context, viewer, eq(comments.id, threadId), oldestFirst, 1),
    findComments(context, viewer, and(inThread, isEarlier), latestFirst, repliesBefore + 1),
    findComments(context, viewer, and(inThread, isLater), oldestFirst, pageProbe),
  ]);
  const before = earlier.slice(0, repliesBefore).reverse();
  const [earliest] = before;
  return {
    ...withReplies(only(first), [...before, ...later], viewer),
    earlierCursor:
      earliest && earlier.length > repliesBefore ? encodeCursor(byTime(earliest)) : null,
  };
}
