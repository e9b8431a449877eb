import { decisionActions, hideCauses, targetTypes } from '@live-topic-voting/contract';
import { isNotNull, sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { contributor, owner } from './users';

/** A member's suspension columns, with times in ISO 8601. */
export interface StoredSuspension {
  suspendedAt: string | null;
  suspendedUntil: string | null;
  suspensionReason: string | null;
}

/** The moderators' log. Each row also holds what Undo needs. */
export const decisions = pgTable(
  'decisions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders decisions that share a millisecond, or that straddle a step of the clock. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    action: text({ enum: decisionActions }).notNull(),
    moderatorId: uuid().references(...contributor),
    /** Whom it concerns: the author, or the suspended member. */
    memberId: uuid().references(...owner),
    reason: text(),
    createdAt: instant().notNull(),
    undoneAt: instant(),
    undoneById: uuid().references(...contributor),

    // For a decision on a topic or comment.
    targetType: text({ enum: targetTypes }),
    targetId: uuid(),
    hiddenBefore: text({ enum: hideCauses }),

    // For a decision on a member.
    hours: integer(),
    /** The sweep of the suspension that it starts, changes or lifts. */
    sweepId: uuid(),
    /** Whether this decision hid, or restored, that sweep's posts. */
    withContent: boolean().notNull().default(false),
    suspensionBefore: jsonb().$type<StoredSuspension>(),
  },
  (table) => [
    index('decisions_in_order').on(table.sequence),
    index('decisions_about_member').on(table.memberId, table.sequence),
    index('decisions_on_target').on(table.targetId).where(isNotNull(table.targetId)),
  ],
);

/** Hiding, or restoring, all that a suspended member posted. It is done a slice at a time. */
export const sweeps = pgTable(
  'sweeps',
  {
    /** The suspension that asked for it. */
    decisionId: uuid()
      .primaryKey()
      .references(() => decisions.id, { onDelete: 'cascade' }),
    state: text({ enum: ['hiding', 'hidden', 'restoring', 'restored'] }).notNull(),
    /** Comments are hidden newest first, and those after this time are done. */
    reached: instant(),
  },
  (table) => [
    index('sweeps_unfinished')
      .on(table.decisionId)
      .where(sql`${table.state} in ('hiding', 'restoring')`),
  ],
);

/** What a sweep has hidden, and how each post stood before. */
export const sweptPosts = pgTable(
  'swept_posts',
  {
    targetId: uuid().primaryKey(),
    targetType: text({ enum: targetTypes }).notNull(),
    decisionId: uuid()
      .notNull()
      .references(() => sweeps.decisionId, { onDelete: 'cascade' }),
    hiddenBefore: text({ enum: hideCauses }),
  },
  (table) => [index('swept_posts_of_sweep').on(table.decisionId, table.targetType)],
);
