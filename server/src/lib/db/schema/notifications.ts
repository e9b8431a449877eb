import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { ofTopic } from './topics';
import { owner } from './users';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(...owner),
    kind: text({ enum: ['pulse', 'reply'] }).notNull(),
    topicId: uuid().references(...ofTopic),
    /** When it is shown. A Pulse notification may be planned ahead. */
    dueAt: instant().notNull(),
  },
  (table) => [
    index('notifications_of_user').on(table.userId, table.kind, table.dueAt),
    index('notifications_age').on(table.dueAt),
  ],
);
