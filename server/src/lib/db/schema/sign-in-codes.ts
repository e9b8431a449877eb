import { pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** The latest code for each address. */
export const signInCodes = pgTable('sign_in_codes', {
  emailDigest: text().primaryKey(),
  codeDigest: text().notNull(),
  triesLeft: smallint().notNull(),
  expiresAt: instant().notNull(),
});
