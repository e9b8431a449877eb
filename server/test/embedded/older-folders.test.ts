import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { test } from 'vitest';
import { expectDataWhole, fixtureOf, releases } from '../support/release-fixtures';
import { scratchFolder } from '../support/storage';

test.each(releases)('a data folder written by %s opens whole, and takes votes', async (release) => {
  const DATA_DIR = scratchFolder();
  const input = brotliDecompressSync(readFileSync(fixtureOf(release, 'data.tar.br')));
  execFileSync('tar', ['-xf', '-', '-C', DATA_DIR], { input });
  await expectDataWhole(release, { DATA_DIR });
});
