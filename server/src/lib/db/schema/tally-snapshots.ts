import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { ofTopic } from './topics';

/** A topic's counters, each time they pass a multiple of ten ballots. */
export const tallySnapshots = pgTable(
  'tally_snapshots',
  {
    topicId: uuid()
      .notNull()
      .references(...ofTopic),
    participantCount: integer().notNull(),
    optionCounts: integer().array().notNull(),
    takenAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.topicId, table.participantCount] })],
);
