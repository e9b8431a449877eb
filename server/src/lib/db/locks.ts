import { sql } from 'drizzle-orm';
import type { Tx } from './database';

/** Locks names, which need no row, until the transaction ends. Sorted, so callers cannot deadlock. */
export async function lockNames(tx: Tx, names: string[]): Promise<void> {
  await tx.execute(sql`
    select pg_advisory_xact_lock(hashtextextended(name, 0))
    from unnest(${sql.param(names.toSorted())}::text[]) as name`);
}
