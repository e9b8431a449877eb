import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { hiding, instant } from './columns';
import { ofTopic } from './topics';
import { contributor } from './users';

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    topicId: uuid()
      .notNull()
      .references(...ofTopic),
    /** The thread's first comment. Comments are never removed, so it needs no foreign key. */
    parentId: uuid(),
    authorId: uuid().references(...contributor),
    idempotencyKey: text(),
    /** Null once deleted. */
    body: text(),
    stanceOptionId: uuid(),
    likeCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    ...hiding,
  },
  (table) => [
    index('comments_newest')
      .on(table.topicId, table.createdAt, table.id)
      .where(isNull(table.parentId)),
    index('comments_top')
      .on(table.topicId, table.likeCount, table.createdAt, table.id)
      .where(isNull(table.parentId)),
    index('comments_replies')
      .on(table.parentId, table.createdAt, table.id)
      .where(isNotNull(table.parentId)),
    index('comments_of_author').on(table.authorId, table.createdAt),
    index('comments_hidden').on(table.hiddenAt).where(isNotNull(table.hiddenAt)),
    unique('comments_idempotency').on(table.authorId, table.idempotencyKey),
  ],
);
