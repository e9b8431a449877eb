import { expect, test } from 'vitest';
import { Election } from '../../../utils/soak/election';
import { caller, signIn } from '../support/api-client';
import { backupIn, fillStorage } from '../support/backups';
import {
  contentsOf,
  newDataFolder,
  newStorage,
  runToEnd,
  scratchFolder,
  seedElection,
  serve,
  withQuery,
} from '../support/storage';

test('a community moves from the embedded database into PostgreSQL, and carries on', async () => {
  const [embedded, postgres, file] = [
    newDataFolder(),
    await newStorage(),
    backupIn(scratchFolder()),
  ];
  const contents = await fillStorage(embedded);
  expect(await runToEnd(['backup', file], embedded)).toMatchObject({ code: 0 });
  expect(await runToEnd(['restore', file], postgres)).toMatchObject({ code: 0 });
  expect(await withQuery(postgres, contentsOf)).toEqual(contents);

  const { url, codeFor } = await serve(postgres);
  const [topic] = await caller(url).all('GET /topics');
  const newcomer = await signIn(url, 'newcomer', codeFor);
  expect((await newcomer.vote(topic, 0)).participantCount).toBe(topic.participantCount + 1);
});

test('a backup taken during voting is of one moment', async () => {
  const [source, target, file] = [
    await newStorage(),
    await newStorage(),
    backupIn(scratchFolder()),
  ];
  const { election, ...community } = await seedElection(source, { members: 100, topics: 100 });
  const { url } = await serve(source);
  await election.castMany(url, 50);
  const asBackupBegan = new Election(community);
  asBackupBegan.acknowledged.push(...election.acknowledged);

  let done = false;
  const backup = runToEnd(['backup', file], source).finally(() => (done = true));
  for (let round = 0; round < 2000 && !done; round += 1) await election.castMany(url, 4);

  expect(await backup).toMatchObject({ code: 0 });
  expect(await runToEnd(['restore', file], target)).toMatchObject({ code: 0 });
  expect(await asBackupBegan.audit(target)).toEqual({ lost: 0, miscounted: 0 });
});
