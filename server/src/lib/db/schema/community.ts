import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, smallint, text } from 'drizzle-orm/pg-core';

/** What is set in the app. It has one row, or none until something is set. */
export const community = pgTable(
  'community',
  {
    id: boolean().primaryKey().default(true),
    name: text(),
    about: text(),
    rules: text(),
    contactEmail: text(),
    emailDomains: text().array().notNull().default([]),
    heldWords: text().array().notNull().default([]),
  },
  (table) => [check('community_one_row', sql`${table.id}`)],
);

/**
 * Empty, which means the starter categories, until an owner first changes one: a restore needs the
 * migrations to leave every table empty. A category is never removed, so topics need no foreign key.
 */
export const categories = pgTable('categories', {
  id: text().primaryKey(),
  name: text().notNull(),
  position: smallint().notNull(),
  retired: boolean().notNull(),
});
