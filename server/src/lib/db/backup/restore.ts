import { sql } from 'drizzle-orm';
import { OperatorError } from '../../operator-error';
import { noProgress } from '../../progress';
import type { Db, Tx } from '../database';
import { schemaVersionOf } from '../migrations';
import { rowsIn, type BackupReader } from './backup-file';
import { listTables, withoutForeignKeys, type Table } from './catalog';

const rowsPerInsert = 1000;

/** Locks as it looks, so that a running server can add nothing before the restore commits. */
async function requireEmpty(tx: Tx, tables: Table[]): Promise<void> {
  for (const { name } of tables) {
    const table = sql.identifier(name);
    await tx.execute(sql`lock table ${table} in exclusive mode`);
    const { rows } = await tx.execute(sql`select 1 from ${table} limit 1`);
    if (rows.length > 0)
      throw new OperatorError(
        `The database is not empty: ${name} has rows. Restore into a new one`,
      );
  }
}

async function insertRows(tx: Tx, { name, columns }: Table, rows: string[]): Promise<void> {
  const table = sql.identifier(name);
  const names = sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `,
  );
  await tx.execute(sql`
    insert into ${table} (${names}) overriding system value
    select ${names} from jsonb_populate_recordset(null::${table}, ${`[${rows.join()}]`})`);
}

/** All or nothing, into an empty database that has been migrated as far as the backup's was. */
export async function restore(
  db: Db,
  { manifest, take, finish }: BackupReader,
  progress = noProgress,
): Promise<void> {
  await db.transaction(async (tx) => {
    const tables = await listTables(tx);
    await requireEmpty(tx, tables);
    if ((await schemaVersionOf(tx)) !== manifest.schemaVersion)
      throw new OperatorError('The database is newer than the backup. Restore into a new one');

    const fill = async (): Promise<void> => {
      let restored = 0;
      for (const { name, rows } of manifest.tables) {
        const table = tables.find((known) => known.name === name);
        if (!table) throw new OperatorError(`The backup holds an unknown table, ${name}`);
        for (let left = rows; left > 0; left -= rowsPerInsert) {
          const batch = await take(Math.min(left, rowsPerInsert));
          await insertRows(tx, table, batch);
          progress('Restoring rows', (restored += batch.length), rowsIn(manifest));
        }
      }
      await finish();
    };
    await withoutForeignKeys(tx, fill, progress);
    for (const { name, value } of manifest.sequences)
      await tx.execute(sql`select setval(${name}, ${value})`);
    await tx.execute('analyze');
  });
}
