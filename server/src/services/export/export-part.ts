import type { User } from '@live-topic-voting/contract';
import { and, eq, getTableColumns, type AnyColumn } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '~/lib/context';
import { keyset, type Key } from '~/lib/paging';

/** Few enough that a vote which waits behind one batch is not held up for long. */
export const rowsPerBatch = 200;

/** One list of the export, in batches that are never empty. No connection is held between them. */
export type ExportPart = (context: Context, member: User) => AsyncGenerator<object[], void>;

/** The rows of `table` whose `owner` is the member. `order` is unique among them, and follows an index. */
export function exportPart<Table extends PgTable, Row extends object = Table['$inferSelect']>(
  table: Table,
  owner: NoInfer<keyof Row>,
  order: NoInfer<keyof Row>[],
  present: (
    context: Context,
    rows: NoInfer<Row>[],
    member: User,
  ) => object[] | Promise<object[]> = (_, rows) => rows,
): ExportPart {
  const columns = getTableColumns(table) as Record<keyof Row, AnyColumn>;
  const { orderBy, past } = keyset(
    'asc',
    order.map((name) => columns[name]),
  );
  return async function* (context, member) {
    let last: Row | undefined;
    do {
      const key = last && (order.map((name) => last?.[name]) as Key);
      const rows = (await context.db
        .select()
        .from<PgTable>(table)
        .where(and(eq(columns[owner], member.id), key && past(key)))
        .orderBy(...orderBy)
        .limit(rowsPerBatch)) as Row[];
      if (rows.length > 0) yield await present(context, rows, member);
      last = rows[rowsPerBatch - 1];
    } while (last);
  };
}
