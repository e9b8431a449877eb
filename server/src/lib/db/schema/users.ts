import type { Settings } from '@live-topic-voting/contract';
import { isNotNull } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    handle: text().notNull(),
    /** The handle with its case folded. */
    handleKey: text().notNull().unique('users_handle_key_unique'),
    birthYear: smallint().notNull(),
    /** Only those that the member has set. */
    settings: jsonb().$type<Partial<Settings>>().notNull().default({}),
    /** Stays set once `suspendedUntil` has passed: the clock says whether a suspension holds. */
    suspendedAt: instant(),
    /** Null for a suspension that lasts until it is lifted. */
    suspendedUntil: instant(),
    suspensionReason: text(),
    /** When an owner made them a moderator. Owners are the addresses in MODERATOR_EMAILS. */
    appointedAt: instant(),
    deletionRequestedAt: instant(),
    /** Rises with every change to the member's mutes or blocks. */
    filterRevision: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('users_suspended').on(table.suspendedAt, table.id).where(isNotNull(table.suspendedAt)),
    index('users_appointed').on(table.appointedAt).where(isNotNull(table.appointedAt)),
    index('users_leaving')
      .on(table.deletionRequestedAt)
      .where(isNotNull(table.deletionRequestedAt)),
  ],
);

/** For a row that is the member's alone, and goes with their account. */
export const owner = [() => users.id, { onDelete: 'cascade' }] as const;
/** For a row that others rely on, and outlives the account without naming it. */
export const contributor = [() => users.id, { onDelete: 'set null' }] as const;
