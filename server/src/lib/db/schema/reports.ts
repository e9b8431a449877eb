import { reportReasons } from '@live-topic-voting/contract';
import { isNotNull, sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { decisions } from './decisions';
import { contributor, owner } from './users';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid().references(...contributor),
    targetType: text({ enum: ['topic', 'comment'] }).notNull(),
    targetId: uuid().notNull(),
    reason: text({ enum: reportReasons }).notNull(),
    note: text(),
    status: text({ enum: ['open', 'actioned', 'dismissed'] })
      .notNull()
      .default('open'),
    /** What resolved it, so that undoing that can open it again. */
    decisionId: uuid().references(() => decisions.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('reports_one_each').on(table.reporterId, table.targetId),
    index('reports_open')
      .on(table.targetId, table.createdAt)
      .where(sql`${table.status} = 'open'`),
    index('reports_of_decision').on(table.decisionId).where(isNotNull(table.decisionId)),
  ],
);

/** A target's text while it has open reports, so that deleting it hides nothing from moderators. */
export const reportedTexts = pgTable('reported_texts', {
  targetId: uuid().primaryKey(),
  authorId: uuid().references(...owner),
  /** Null for a comment. */
  title: text(),
  body: text(),
  optionLabels: text().array().notNull(),
});
