import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Election } from '../../../utils/soak/election';
import { backupIn } from '../support/backups';
import { newStorage, runToEnd, scratchFolder, seedElection, serve } from '../support/storage';

test('a backup taken during voting refuses no vote, and is of one moment', async () => {
  const [source, target, folder] = [await newStorage(), await newStorage(), scratchFolder()];
  const { election, ...community } = await seedElection(source, { members: 100, topics: 100 });
  const { url } = await serve(source);
  await election.castMany(url, 50);
  const asBackupBegan = new Election(community);
  asBackupBegan.acknowledged.push(...election.acknowledged);

  let done = false;
  const backup = runToEnd(['backup', backupIn(folder)], source).finally(() => (done = true));
  const answers = [];
  for (let round = 0; round < 2000 && !done; round += 1) {
    answers.push(...(await election.castMany(url, 4)));
    await sleep(5);
  }
  expect(new Set(answers)).toEqual(new Set([201]));
  expect(await backup).toEqual({ code: 0, output: expect.stringContaining('Writing rows: 100%') });
  expect(readdirSync(folder)).toEqual(['community.jsonl.gz']);

  expect(await runToEnd(['restore', backupIn(folder)], target)).toEqual({
    code: 0,
    output: expect.stringMatching(/Restoring rows: 100%.*Checking references: 100%/s),
  });
  expect(await asBackupBegan.audit(target)).toEqual({ lost: 0, miscounted: 0 });
});
