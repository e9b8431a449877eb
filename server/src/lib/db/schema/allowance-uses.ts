import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** A row for each sign-in step that still counts against an allowance. */
export const allowanceUses = pgTable(
  'allowance_uses',
  {
    /** A digest of the allowance's name and of whose it is. */
    key: text().notNull(),
    /** Names a use that may be refunded. */
    receipt: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('allowance_uses_by_key').on(table.key, table.expiresAt),
    index('allowance_uses_by_receipt').on(table.receipt).where(isNotNull(table.receipt)),
    index('allowance_uses_expiry').on(table.expiresAt),
  ],
);
