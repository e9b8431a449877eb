import { expect, test } from 'vitest';
import { caller, signIn } from '../support/api-client';
import { backupIn, fillStorage } from '../support/backups';
import {
  contentsOf,
  newDataFolder,
  newStorage,
  runToEnd,
  scratchFolder,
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
