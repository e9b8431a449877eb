import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** The order of a view at one moment. A cursor names one, so paging holds still as votes arrive. */
export const rankings = pgTable(
  'rankings',
  {
    id: uuid().primaryKey().defaultRandom(),
    view: text({ enum: ['live', 'trend', 'popular'] }).notNull(),
    /** The top of the order. It is extended when a reader pages past it. */
    topicIds: uuid().array().notNull(),
    rankedAt: instant().notNull(),
  },
  (table) => [index('rankings_age').on(table.rankedAt)],
);
