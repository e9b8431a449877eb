import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { comments, likes, users } from '~/lib/db/schema';
import { keyset, type Key, type Keyset } from '~/lib/paging';
import type { Viewer } from '../accounts/member';
import { roleColumns, roleOf } from '../accounts/role';
import type { CommentRow } from './comment-row';
import type { ShownComment } from './present-comment';

export const byTime = ({ createdAt, id }: Pick<CommentRow, 'createdAt' | 'id'>): Key => [
  createdAt,
  id,
];
export const oldestFirst = keyset('asc', [comments.createdAt, comments.id]);
export const latestFirst = keyset('desc', [comments.createdAt, comments.id]);

/** Comments with their authors, and whether the viewer likes each. */
export async function findComments(
  context: Context,
  viewer: Viewer,
  where: SQL | undefined,
  order: Keyset,
  limit: number,
): Promise<ShownComment[]> {
  const liked = viewer
    ? sql<boolean>`exists (select from ${likes} where ${likes.userId} = ${viewer.id} and ${likes.commentId} = ${comments.id})`
    : sql<boolean>`false`;
  const rows = await context.db
    .select({
      ...getTableColumns(comments),
      author: { handle: users.handle, ...roleColumns },
      liked,
    })
    .from(comments)
    .leftJoin(users, eq(users.id, comments.authorId))
    .where(where)
    .orderBy(...order.orderBy)
    .limit(limit);
  return rows.map(({ author, ...comment }) => ({
    ...comment,
    author: author && { handle: author.handle, role: roleOf(context, author) },
  }));
}
