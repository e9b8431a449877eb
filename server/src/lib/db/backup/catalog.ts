// What a backup holds is read from the database's own catalog, so no table can be forgotten.
import type { Progress } from '../../progress';
import type { Tx } from '../database';

export type Table = { name: string; columns: string[] };

/** With the columns that hold values of their own, which generated ones do not. */
export async function listTables(tx: Tx): Promise<Table[]> {
  const { rows } = await tx.execute<Table>(`
    select relname as name, json_agg(attname order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}

type Sequence = { name: string; value: string };

export async function listSequences(tx: Tx): Promise<Sequence[]> {
  const { rows } = await tx.execute<Sequence>(`
    select quote_ident(sequencename) as name, last_value::text as value
    from pg_sequences where schemaname = 'public' and last_value is not null`);
  return rows;
}

/** Checks the references once, after `work`, so that rows can arrive in any order. */
export async function withoutForeignKeys(
  tx: Tx,
  work: () => Promise<void>,
  progress: Progress,
): Promise<void> {
  const { rows: keys } = await tx.execute<{ drop: string; add: string }>(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const key of keys) await tx.execute(key.drop);
  await work();
  for (const [checked, key] of keys.entries()) {
    await tx.execute(key.add);
    progress('Checking references', checked + 1, keys.length);
  }
}
