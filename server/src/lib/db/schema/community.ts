import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';

/** What is set in the app. It has one row, or none until something is set. */
export const community = pgTable(
  'community',
  {
    id: boolean().primaryKey().default(true),
    contactEmail: text(),
    heldWords: text().array().notNull().default([]),
  },
  (table) => [check('community_one_row', sql`${table.id}`)],
);
