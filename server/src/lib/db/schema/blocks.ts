import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owner } from './users';

export const blocks = pgTable(
  'blocks',
  {
    userId: uuid()
      .notNull()
      .references(...owner),
    blockedId: uuid()
      .notNull()
      .references(...owner),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index('blocks_of_blocked').on(table.blockedId),
  ],
);
