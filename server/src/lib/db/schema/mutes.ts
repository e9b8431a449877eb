import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owner } from './users';

export const mutes = pgTable(
  'mutes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(...owner),
    kind: text({ enum: ['category', 'keyword'] }).notNull(),
    value: text().notNull(),
    /** The value with its case folded. */
    valueKey: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [unique('mutes_one_each').on(table.userId, table.kind, table.valueKey)],
);
