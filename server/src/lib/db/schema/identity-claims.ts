import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from './users';

/**
 * What a new account must not share with this one: its mailbox, and how its handle looks. A claim is
 * not unique, because owners and the accounts of release 1.0.0 may share one.
 */
export const identityClaims = pgTable(
  'identity_claims',
  {
    claim: text().notNull(),
    userId: uuid()
      .notNull()
      .references(...owner),
  },
  (table) => [
    primaryKey({ columns: [table.claim, table.userId] }),
    index('identity_claims_of_user').on(table.userId),
  ],
);
