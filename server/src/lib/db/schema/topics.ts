import { topicFormats, topicTypes } from '@live-topic-voting/contract';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { hiding, instant } from './columns';
import { contributor } from './users';

/**
 * A topic, its options and its counters are one row, so one read is a consistent result. No index
 * holds a counter, so a vote updates the row in place.
 */
export const topics = pgTable(
  'topics',
  {
    id: uuid().primaryKey().defaultRandom(),
    authorId: uuid().references(...contributor),
    /** False for Pulse, and for what release 1.0.0 published, which showed no author. */
    showsAuthor: boolean().notNull().default(false),
    idempotencyKey: text(),
    categoryId: text().notNull(),
    title: text().notNull(),
    description: text(),
    /** In the author's order. An option's position is its index. */
    options: jsonb().$type<{ id: string; label: string }[]>().notNull(),
    type: text({ enum: topicTypes }).notNull(),
    format: text({ enum: topicFormats }).notNull(),
    maxChoices: smallint().notNull(),
    isPulse: boolean().notNull(),
    /** A Pulse question's pulseAt. */
    opensAt: instant().notNull(),
    closesAt: instant().notNull(),
    /** Set when its author closes it, which stays final even if the clock steps back past closesAt. */
    closedEarly: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    ...hiding,
    /** Set when its author deletes it. Apart from hiding, so that no moderator can restore it. */
    deletedAt: instant(),
    optionCounts: integer().array().notNull(),
    participantCount: integer().notNull().default(0),
    lastVoteAt: instant(),
    commentCount: integer().notNull().default(0),
    /** Rises with every change, which orders two reads of the row. */
    revision: integer()
      .notNull()
      .$onUpdate(() => sql`revision + 1`),
  },
  (table) => {
    const onHome = sql`not ${table.isPulse} and ${table.hiddenBy} is null and ${table.deletedAt} is null`;
    return [
      index('topics_newest').on(table.createdAt, table.id).where(onHome),
      index('topics_by_format')
        .on(table.format, table.createdAt, table.id, table.closesAt)
        .where(onHome),
      index('topics_closing').on(table.closesAt).where(onHome),
      index('topics_of_author').on(table.authorId, table.createdAt, table.id),
      index('topics_pulse')
        .on(table.closesAt)
        .where(sql`${table.isPulse}`),
      index('topics_hidden').on(table.hiddenBy, table.hiddenAt).where(isNotNull(table.hiddenAt)),
      unique('topics_idempotency').on(table.authorId, table.idempotencyKey),
    ];
  },
);

export const ofTopic = [() => topics.id, { onDelete: 'cascade' }] as const;
