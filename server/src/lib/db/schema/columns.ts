import { text, timestamp } from 'drizzle-orm/pg-core';

/** Never defaulted: time comes from the server's clock. Milliseconds, so a cursor holds it exactly. */
export const instant = (): ReturnType<typeof timestamp<'date'>> =>
  timestamp({ withTimezone: true, precision: 3 });

/** Stored apart from closing and deletion, so that lifting a hide undoes nothing else. */
export const hiding = {
  hiddenBy: text({ enum: ['reports', 'moderator'] }),
  hiddenAt: instant(),
};
