import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from '~/lib/config';
import { startProcess } from '../../../utils/process/start-process';
import { scratchFolder } from '../support/storage';

/** What `backup` says beside this `.env`. It names DATA_DIR, and opens nothing. */
async function backUpWith(envFile, env = {}) {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, '.env'), envFile);
  const args = [resolve('dist/bin/cli.js'), 'backup', 'out'];
  const command = startProcess(process.execPath, args, { cwd, env });
  await command.exited;
  return command.output();
}

test('a .env saved on Windows keeps its first setting', async () => {
  const saved = '\uFEFFDATA_DIR=./año\r\nLOG_LEVEL=WARN\r\n';
  expect(await backUpWith(saved)).toContain('no database in ./año.');
});

test('a line of spaces does not hide the next setting', async () => {
  expect(await backUpWith('PORT=0\n  \nDATA_DIR=./next\n')).toContain('in ./next.');
});

test('the environment overrides .env', async () => {
  expect(await backUpWith('DATA_DIR=./file', { DATA_DIR: './shell' })).toContain('in ./shell.');
});

test('a .env in UTF-16 is one line, not ignored', async () => {
  const saved = Buffer.from('\uFEFFDATA_DIR=./wide\r\n', 'utf16le');
  expect(await backUpWith(saved)).toMatch(/^Cannot read .env as UTF-8 text.*\n$/);
});

test('a keyword in a setting may be in any case', () => {
  const settings = {
    LOG_LEVEL: 'WARN',
    TRUST_PROXY: 'Loopback, UniqueLocal',
    APP_SCHEME: 'OurVote',
    APPLE_TEAM_ID: 'abcde12345',
    PUBLIC_URL: 'HTTPS://Vote.Example.org',
    DATABASE_URL: 'Postgres://Me:Secret@localhost/Voting',
    SMTP_URL: 'SMTPS://Me:Secret@localhost',
  };
  expect(readConfig(settings)).toMatchObject({
    ...settings,
    LOG_LEVEL: 'warn',
    TRUST_PROXY: 'loopback, uniquelocal',
    APP_SCHEME: 'ourvote',
    APPLE_TEAM_ID: 'ABCDE12345',
    PUBLIC_URL: 'https://vote.example.org',
  });
});
