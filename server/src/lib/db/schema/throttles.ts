import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** Sign-in attempts, in the columns and order that rate-limiter-flexible expects. */
export const throttles = pgTable('throttles', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
