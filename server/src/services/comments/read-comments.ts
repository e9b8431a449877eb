import type { InputOf, Page, Reply, ReplyOf } from '@live-topic-voting/contract';
import { and, eq, inArray, isNull, not, type SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { comments } from '~/lib/db/schema';
import { cutPage, encodeCursor, pageProbe } from '~/lib/paging';
import type { Viewer } from '../accounts/member';
import { viewerFilter } from '../filters/viewer-filter';
import { discussedTopic, isVisibleComment } from './comment-row';
import { byTime, findComments, latestFirst, oldestFirst } from './find-comments';
import { presentComment, type ShownComment } from './present-comment';
import { withFirstReplies } from './read-replies';
import { topThreadIds } from './top-order';

type Query = InputOf<'GET /topics/:id/comments'>;

/** Only a visible comment shows its tag, so only those are on a side. */
function onSide(side: string | undefined): SQL | undefined {
  return side ? and(eq(comments.stanceOptionId, side), isVisibleComment) : undefined;
}

async function threadPage(
  context: Context,
  viewer: Viewer,
  { id, sort, side, cursor }: Query,
): Promise<Page<ShownComment>> {
  const threads = and(eq(comments.topicId, id), isNull(comments.parentId), onSide(side));
  if (sort === 'newest') {
    const where = and(threads, latestFirst.after(cursor));
    return cutPage(await findComments(context, viewer, where, latestFirst, pageProbe), byTime);
  }
  const { items: ids, nextCursor } = await topThreadIds(context, id, threads, cursor);
  const rows = await findComments(
    context,
    viewer,
    inArray(comments.id, ids),
    latestFirst,
    pageProbe,
  );
  return { items: rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)), nextCursor };
}

async function latestCursor({ db }: Context, topicId: string): Promise<string | null> {
  const [latest] = await db
    .select({ id: comments.id, createdAt: comments.createdAt })
    .from(comments)
    .where(eq(comments.topicId, topicId))
    .orderBy(...latestFirst.orderBy)
    .limit(1);
  return latest ? encodeCursor(byTime(latest)) : null;
}

export async function readComments(
  context: Context,
  viewer: Viewer,
  query: Query,
): Promise<ReplyOf<'GET /topics/:id/comments'>> {
  await discussedTopic(context, query.id, viewer);
  // Before the page, so that a comment posted between the two reads is not missed by both.
  const newCursor = await latestCursor(context, query.id);
  const { items, nextCursor } = await threadPage(context, viewer, query);
  return { items: await withFirstReplies(context, viewer, items), nextCursor, newCursor };
}

/** Comments and replies alike, oldest first, without those that the viewer would see collapsed. */
export async function readNewComments(
  context: Context,
  viewer: Viewer,
  { id, cursor }: InputOf<'GET /topics/:id/comments/new'>,
): Promise<ReplyOf<'GET /topics/:id/comments/new'>> {
  await discussedTopic(context, id, viewer);
  const where = and(eq(comments.topicId, id), isVisibleComment, oldestFirst.after(cursor));
  const [rows, filter] = await Promise.all([
    findComments(context, viewer, where, oldestFirst, pageProbe),
    viewerFilter(context, viewer),
  ]);
  const { items, nextCursor } = cutPage(rows, byTime);
  const last = items.at(-1);
  return {
    items: items
      .filter((comment) => !filter.hidesComment(comment))
      .map((comment) => presentComment(comment, viewer)),
    nextCursor,
    newCursor: last ? encodeCursor(byTime(last)) : (cursor ?? null),
  };
}

export async function readRemovedComments(
  context: Context,
  viewer: Viewer,
  { id, among }: InputOf<'GET /topics/:id/comments/removed'>,
): Promise<Reply[]> {
  await discussedTopic(context, id, viewer);
  const where = and(eq(comments.topicId, id), inArray(comments.id, among), not(isVisibleComment));
  const rows = await findComments(context, viewer, where, oldestFirst, among.length);
  return rows.map((comment) => presentComment(comment, viewer));
}
