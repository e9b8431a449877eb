import { sql } from 'drizzle-orm';
import { OperatorError } from '../../operator-error';
import { noProgress, type Progress } from '../../progress';
import { inBatches } from '../batches';
import { only, type Db, type Tx } from '../database';
import { schemaVersionOf } from '../migrations';
import { backupFormat, rowsIn, writeBackupFile, type Manifest } from './backup-file';
import { listSequences, listTables } from './catalog';

async function describe(tx: Tx): Promise<Manifest> {
  const schemaVersion = await schemaVersionOf(tx);
  if (schemaVersion === 0) throw new OperatorError('The database holds nothing to back up');
  const tables: Manifest['tables'] = [];
  for (const { name } of await listTables(tx)) {
    const { rows } = await tx.execute(sql`select count(*) from ${sql.identifier(name)}`);
    tables.push({ name, rows: Number(only(rows).count) });
  }
  return { format: backupFormat, schemaVersion, tables, sequences: await listSequences(tx) };
}

/** The database writes the JSON, so that no value passes through a JavaScript number or date. */
async function* rowBatches(
  tx: Tx,
  manifest: Manifest,
  progress: Progress,
): AsyncGenerator<string[]> {
  let written = 0;
  for (const { name } of manifest.tables) {
    const query = sql`select to_jsonb(stored.*)::text as json from ${sql.identifier(name)} as stored`;
    for await (const rows of inBatches<{ json: string }>(tx, query)) {
      yield rows.map(({ json }) => json);
      progress('Writing rows', (written += rows.length), rowsIn(manifest));
    }
  }
}

/** Every table as of one moment, while servers go on writing. */
export function backUp(db: Db, path: string, progress = noProgress): Promise<Manifest> {
  return db.transaction(
    async (tx) => {
      const manifest = await describe(tx);
      await writeBackupFile(path, manifest, rowBatches(tx, manifest, progress));
      return manifest;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
