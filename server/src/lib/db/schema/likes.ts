import { index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { forTimeRanges, instant } from './columns';
import { comments } from './comments';
import { contributor } from './users';

export const likes = pgTable(
  'likes',
  {
    userId: uuid().references(...contributor),
    commentId: uuid()
      .notNull()
      .references(() => comments.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('likes_one_each').on(table.userId, table.commentId),
    index('likes_in_order').on(table.userId, table.createdAt).where(forTimeRanges(table.createdAt)),
  ],
);
