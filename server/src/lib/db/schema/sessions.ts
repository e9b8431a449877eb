import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owner } from './users';

export const sessions = pgTable(
  'sessions',
  {
    tokenDigest: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(...owner),
    createdAt: instant().notNull(),
    expiresAt: instant(),
  },
  (table) => [
    index('sessions_of_user').on(table.userId),
    index('sessions_expiry').on(table.expiresAt),
  ],
);
