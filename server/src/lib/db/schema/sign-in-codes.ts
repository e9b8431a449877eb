import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    /** Rises in the order of sending. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    emailDigest: text().notNull(),
    codeDigest: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sign_in_codes_of_address').on(table.emailDigest, table.id)],
);
