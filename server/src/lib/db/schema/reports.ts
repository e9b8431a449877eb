import { reportReasons } from '@live-topic-voting/contract';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { contributor } from './users';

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
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('reports_one_each').on(table.reporterId, table.targetId),
    index('reports_open')
      .on(table.targetId, table.createdAt)
      .where(sql`${table.status} = 'open'`),
  ],
);
