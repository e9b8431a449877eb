// A backup is gzipped JSON Lines: the manifest, then each table's rows in the manifest's order.
import { createReadStream, createWriteStream, openSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { OperatorError } from '../../operator-error';
import { syncPath } from '../../sync-path';
import { withDraft } from './draft';

export const backupFormat = 'live-topic-voting backup 1';

const manifestSchema = z.object({
  format: z.literal(backupFormat),
  schemaVersion: z.int(),
  tables: z.array(z.object({ name: z.string(), rows: z.int().nonnegative() })),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const rowsIn = ({ tables }: Manifest): number =>
  tables.reduce((sum, { rows }) => sum + rows, 0);

/** JSON allows these two raw, and from Node 24 on readline takes them for line ends. */
const escapeSeparators = (json: string): string =>
  json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

/** The file is for its owner's eyes only, and gets its name once all of it is on the disk. */
export async function writeBackupFile(
  path: string,
  manifest: Manifest,
  rowBatches: AsyncIterable<string[]>,
): Promise<void> {
  async function* text(): AsyncGenerator<string> {
    yield `${JSON.stringify(manifest)}\n`;
    for await (const rows of rowBatches) yield `${escapeSeparators(rows.join('\n'))}\n`;
  }
  await withDraft(path, async (draft) => {
    // Opened at once, so that it cannot appear after a signal has removed it.
    const file = createWriteStream(draft, { fd: openSync(draft, 'wx', 0o600), flush: true });
    await pipeline(text, createGzip(), file);
    await rename(draft, path);
    syncPath(dirname(path));
  });
}

export interface BackupReader {
  manifest: Manifest;
  /** The next rows, as JSON. Throws unless there are that many. */
  take: (count: number) => Promise<string[]>;
  /** Reads on to the end, where gzip's checksum vouches for all that came before. */
  finish: () => Promise<void>;
  close: () => void;
}

export async function openBackupFile(path: string): Promise<BackupReader> {
  const input = createGunzip();
  const lines = createInterface({ input, crlfDelay: Infinity })[Symbol.asyncIterator]();
  const file = createReadStream(path).on('error', (error) => input.destroy(error));
  file.pipe(input);
  const close = (): void => void file.destroy();

  const damaged = (reason: string): OperatorError =>
    new OperatorError(`${path} is not a whole backup: ${reason}`);
  const next = (): Promise<string | undefined> =>
    lines.next().then(
      (line) => (line.done ? undefined : line.value),
      ({ syscall, message }: NodeJS.ErrnoException) => {
        throw syscall ? new OperatorError(`Cannot read the backup: ${message}`) : damaged(message);
      },
    );

  const manifest = await next()
    .then((line = '') => manifestSchema.parse(JSON.parse(line)))
    .catch((error: unknown) => {
      close();
      throw error instanceof OperatorError ? error : damaged('it has no manifest');
    });
  return {
    manifest,
    close,
    take: async (count) => {
      const rows: string[] = [];
      while (rows.length < count) {
        const row = await next();
        if (row === undefined) throw damaged('it ends early');
        rows.push(row);
      }
      return rows;
    },
    finish: async () => {
      if ((await next()) !== undefined) throw damaged('it holds more rows than it lists');
    },
  };
}
