import { isNotNull, isNull, sql } from 'drizzle-orm';
import { bigserial, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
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
    /** What Top sorts by: the likes of a visible comment, and -1 for any other. */
    score: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`case when body is null or hidden_by is not null then -1 else like_count end`,
      ),
  },
  (table) => [
    index('comments_newest')
      .on(table.topicId, table.createdAt, table.id)
      .where(isNull(table.parentId)),
    index('comments_top')
      .on(table.topicId, table.score, table.createdAt, table.id)
      .where(isNull(table.parentId)),
    index('comments_of_side')
      .on(table.stanceOptionId, table.score, table.createdAt, table.id)
      .where(sql`${table.parentId} is null and ${table.stanceOptionId} is not null`),
    index('comments_of_topic').on(table.topicId, table.createdAt, table.id),
    index('comments_replies')
      .on(table.parentId, table.createdAt, table.id)
      .where(isNotNull(table.parentId)),
    index('comments_of_author').on(table.authorId, table.createdAt),
    index('comments_hidden').on(table.hiddenBy, table.hiddenAt).where(isNotNull(table.hiddenAt)),
    unique('comments_idempotency').on(table.authorId, table.idempotencyKey),
  ],
);

/** Threads' recent scores, so that a reader of Top is given later pages in the order of their first. */
export const scoreChanges = pgTable(
  'score_changes',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    topicId: uuid().notNull(),
    commentId: uuid().notNull(),
    scoreBefore: integer().notNull(),
  },
  (table) => [index('score_changes_of_topic').on(table.topicId, table.id)],
);
