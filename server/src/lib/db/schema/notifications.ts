import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owner } from './users';

/** Each member's last Pulse notification and their next. The other kinds are worked out on reading. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(...owner),
    dueAt: instant().notNull(),
  },
  (table) => [index('notifications_of_user').on(table.userId, table.dueAt)],
);
