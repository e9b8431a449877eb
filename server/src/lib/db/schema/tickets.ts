import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Single-use secrets: sign-up tokens and passkey challenges. */
export const tickets = pgTable('tickets', {
  digest: text().primaryKey(),
  expiresAt: instant().notNull(),
});
