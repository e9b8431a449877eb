import { hideCauses } from '@live-topic-voting/contract';
import { isNotNull, type AnyColumn, type SQL } from 'drizzle-orm';
import { text, timestamp } from 'drizzle-orm/pg-core';

/** Never defaulted: time comes from the server's clock. Milliseconds, so a cursor holds it exactly. */
export const instant = (): ReturnType<typeof timestamp<'date'>> =>
  timestamp({ withTimezone: true, precision: 3 });

/**
 * An index condition that every row meets, but that only a query with a bound on `time` implies.
 * Without it the planner may look one row up by reading all of a member's, or all of a topic's.
 */
export const forTimeRanges = (time: AnyColumn): SQL => isNotNull(time);

/** Stored apart from closing and deletion, so that lifting a hide undoes nothing else. */
export const hiding = {
  hiddenBy: text({ enum: hideCauses }),
  hiddenAt: instant(),
};
