import { idSchema, limits, type Page } from '@live-topic-voting/contract';
import { asc, desc, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { Refusal } from './refusal';

export type Key = readonly (string | number | Date | null)[];

export const cursorTime = z.iso
  .datetime()
  .transform((time) => new Date(time))
  .refine((time) => time.getTime() >= 0);

export function encodeCursor(key: Key): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Decoded>(schema: z.ZodType<Decoded>, cursor: string): Decoded {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_cursor');
  }
}

const timeAndId = z.tuple([cursorTime, idSchema]);

export interface Keyset {
  orderBy: SQL[];
  /** The rows past a key. */
  past: (key: Key) => SQL;
  /** The rows past a cursor, or all of them without one. */
  after: (cursor: string | undefined) => SQL | undefined;
}

/** An order to page in. The last column must be unique, so that no row is repeated or skipped. */
export function keyset(
  direction: 'asc' | 'desc',
  columns: (AnyColumn | SQL)[],
  keySchema: z.ZodType<Key> = timeAndId,
): Keyset {
  const past = (key: Key): SQL =>
    sql`${columns} ${sql.raw(direction === 'asc' ? '>' : '<')} ${key}`;
  return {
    orderBy: columns.map(direction === 'asc' ? asc : desc),
    past,
    after: (cursor) => (cursor ? past(decodeCursor(keySchema, cursor)) : undefined),
  };
}

/** One row more than a page, which shows whether another page follows. */
export const pageProbe = limits.pageSize + 1;

export function cutPage<Row>(rows: Row[], keyOf: (row: Row) => Key): Page<Row> {
  const items = rows.slice(0, limits.pageSize);
  const last = items.at(-1);
  return {
    items,
    nextCursor: last && rows.length > items.length ? encodeCursor(keyOf(last)) : null,
  };
}

export function mapPage<Row, Item>(
  { items, nextCursor }: Page<Row>,
  present: (row: Row) => Item,
): Page<Item> {
  return { items: items.map(present), nextCursor };
}
