import { moderationEvents } from '@live-topic-voting/contract';
import { isNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { forTimeRanges, instant } from './columns';
import { comments } from './comments';
import { ofTopic } from './topics';
import { owner } from './users';

/** What happened to whom. A row holds no text or name: those are read from its topic and comment. */
export const activity = pgTable(
  'activity',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Who is told. */
    userId: uuid()
      .notNull()
      .references(...owner),
    kind: text({ enum: ['reply', 'comment', 'moderation'] }).notNull(),
    event: text({ enum: moderationEvents }),
    topicId: uuid().references(...ofTopic),
    commentId: uuid().references(() => comments.id),
    /** Set on a reply that came while its recipient's toggle was on. */
    notifies: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index('activity_of_user').on(table.userId, table.createdAt, table.id),
    index('activity_unread')
      .on(table.userId, table.createdAt, table.id)
      .where(isNull(table.readAt)),
    index('activity_age').on(table.createdAt).where(forTimeRanges(table.createdAt)),
  ],
);

/** Final results have no rows, so one time for each member says which of them have been read. */
export const resultReads = pgTable('result_reads', {
  userId: uuid()
    .primaryKey()
    .references(...owner),
  readUpTo: instant().notNull(),
});
