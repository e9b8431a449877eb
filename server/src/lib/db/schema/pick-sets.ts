import { integer, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';
import { ofTopic } from './topics';

/** How many ballots of a multi-choice topic hold each set of options: at most 255 rows a topic. */
export const pickSets = pgTable(
  'pick_sets',
  {
    topicId: uuid()
      .notNull()
      .references(...ofTopic),
    /** Positions, ascending. */
    picks: smallint().array().notNull(),
    ballots: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.topicId, table.picks] })],
);
