import { sql, type SQL } from 'drizzle-orm';
import type { Tx } from './database';

export type Row = Record<string, unknown>;

/** A query's rows, a thousand at a time, as they were when it began. Read it to its end. */
export async function* inBatches<Read extends Row>(tx: Tx, query: SQL): AsyncGenerator<Read[]> {
  await tx.execute(sql`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await tx.execute('fetch 1000 from batches');
    if (rows.length === 0) break;
    yield rows as Read[];
  }
  await tx.execute('close batches');
}

/** Sets the columns that the changes name, each on the row of `table` with its `id`. */
export async function updateById(
  tx: Tx,
  table: string,
  changes: (Row & { id: string })[],
): Promise<void> {
  const columns = Object.keys(changes[0] ?? {}).filter((name) => name !== 'id');
  if (columns.length === 0) return;
  const target = sql.identifier(table);
  const assignments = columns.map(
    (name) => sql`${sql.identifier(name)} = changed.${sql.identifier(name)}`,
  );
  await tx.execute(sql`
    update ${target} set ${sql.join(assignments, sql`, `)}
    from jsonb_populate_recordset(null::${target}, ${JSON.stringify(changes)}) as changed
    where ${target}.id = changed.id`);
}
