import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { forTimeRanges, instant } from './columns';
import { ofTopic } from './topics';
import { owner } from './users';

export const saves = pgTable(
  'saves',
  {
    userId: uuid()
      .notNull()
      .references(...owner),
    topicId: uuid()
      .notNull()
      .references(...ofTopic),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.topicId] }),
    index('saves_in_order')
      .on(table.userId, table.createdAt, table.topicId)
      .where(forTimeRanges(table.createdAt)),
  ],
);
