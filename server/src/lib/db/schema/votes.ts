import { boolean, index, integer, pgTable, smallint, unique, uuid } from 'drizzle-orm/pg-core';
import { forTimeRanges, instant } from './columns';
import { contributor } from './users';

export const votes = pgTable(
  'votes',
  {
    /**
     * No foreign key, whose check is a fifth of a ballot's cost: ballots are inserted from their
     * locked topic, and the row of a topic that has opened is never removed.
     */
    topicId: uuid().notNull(),
    userId: uuid().references(...contributor),
    /** The positions of the chosen options. */
    picks: smallint().array().notNull(),
    /** Copied from the topic, so that Joined and Answered each page along an index. */
    isPulse: boolean().notNull(),
    /** The topic's participantCount before this ballot's batch. Counts a time window in one probe. */
    ballotsBefore: integer().notNull(),
    /** Shared by a batch, and never earlier than the topic's previous ballot. */
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('votes_one_each').on(table.topicId, table.userId),
    index('votes_of_user').on(table.userId, table.isPulse, table.createdAt, table.topicId),
    index('votes_in_order')
      .on(table.topicId, table.createdAt, table.ballotsBefore)
      .where(forTimeRanges(table.createdAt)),
  ],
);
