import { readdirSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startProcess } from '../../../utils/process/start-process';
import { backupIn } from '../support/backups';
import { scratchFolder } from '../support/storage';

/** A backup whose database never gives the second batch. */
const stalledBackup = `
  import { writeBackupFile } from './server/src/lib/db/backup/backup-file.ts';
  async function* batches() {
    yield ['{"email": "ann@example.com"}'];
    await new Promise((resolve) => setTimeout(resolve, 600_000));
  }
  await writeBackupFile(process.env.FILE, {}, batches());`;

test.each(['SIGINT', 'SIGTERM', 'SIGHUP'])('%s during a backup leaves no file', async (signal) => {
  const folder = scratchFolder();
  const args = ['--import', 'tsx', '--input-type', 'module', '--eval', stalledBackup];
  const backup = startProcess(process.execPath, args, { env: { FILE: backupIn(folder) } });
  onTestFinished(async () => void (await backup.stop('SIGKILL')));
  await expect.poll(() => readdirSync(folder)).toEqual([expect.stringMatching(/\.partial$/)]);

  expect(await backup.stop(signal)).toBeNull();
  expect(readdirSync(folder)).toEqual([]);
});
