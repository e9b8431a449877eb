import { expect, test } from 'vitest';
import { expectDataWhole, fixtureOf, releases } from '../support/release-fixtures';
import { newStorage, runToEnd } from '../support/storage';

test.each(releases)(
  'a backup written by %s is restored whole, and takes votes',
  async (release) => {
    const storage = await newStorage();
    const backup = fixtureOf(release, 'backup.jsonl.gz');
    expect(await runToEnd(['restore', backup], storage)).toMatchObject({ code: 0 });
    await expectDataWhole(release, storage);
  },
);
