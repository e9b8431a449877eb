import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { requireEncryptedTransport, readConfig } from '~/lib/config';
import { freePort } from '../../../utils/postgres/throwaway-postgres';
import { caller } from '../support/api-client';
import { runCommand } from '../support/spawn-server';
import { newDataFolder, newStorage, runToEnd, scratchFolder, serve } from '../support/storage';

async function expectOneLine(env, pattern) {
  const { code, output } = await runToEnd([], { ...newDataFolder(), ...env });
  expect(output.trimEnd().split('\n')).toEqual([expect.stringMatching(pattern)]);
  expect(code).toBe(1);
  return output;
}

test('bad settings are one line that names each, and quotes no secret', async () => {
  const env = { PORT: 'eighty', SMTP_URL: 'me:hunter2@localhost', MODERATOR_EMAILS: 'nobody' };
  const line = await expectOneLine(env, /^Bad setting\. PORT: .*SMTP_URL: .*MODERATOR_EMAILS: /);
  expect(line).not.toContain('hunter2');
});

test('stored data is not served beyond loopback without https', async () => {
  // Not an address, so that nothing could listen even if the guard failed.
  await expectOneLine({ HOST: '[elsewhere]' }, /PUBLIC_URL must be https/);
  const check = (env) => () => requireEncryptedTransport(readConfig(env));
  for (const HOST of ['0.0.0.0', '::', '127.0.0.1.example.org']) {
    expect(check({ HOST, PUBLIC_URL: 'http://vote.example.org' })).toThrow('must be https');
    expect(check({ HOST, PUBLIC_URL: 'https://vote.example.org' })).not.toThrow();
  }
  for (const HOST of ['localhost', '::1', '127.0.0.2']) expect(check({ HOST })).not.toThrow();
});

test('a busy port is one line', async () => {
  const occupant = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void occupant.close());
  await once(occupant, 'listening');
  const PORT = String(occupant.address().port);
  await expectOneLine({ ...(await newStorage()), PORT }, /^Port \d+ is in use/);
});

test('a PostgreSQL that is not there is one line, without its password', async () => {
  const DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${await freePort()}/voting`;
  const line = await expectOneLine({ DATABASE_URL }, /^Cannot connect to DATABASE_URL/);
  expect(line).not.toContain('hunter2');
});

test('a data folder that cannot be made is one line', async () => {
  const file = join(scratchFolder(), 'a-file');
  writeFileSync(file, '');
  await expectOneLine({ DATA_DIR: file }, /^Cannot write to the data folder/);
});

test('a first start that is killed half-way leaves a folder that the next can use', async () => {
  const storage = newDataFolder();
  const draft = join(storage.DATA_DIR, 'database.new');
  const first = runCommand([], storage);
  await expect
    .poll(() => existsSync(draft) && readdirSync(draft).length > 0, { interval: 5 })
    .toBe(true);
  await first.stop('SIGKILL');

  const { url } = await serve(storage);
  expect(await caller(url).all('GET /topics')).toEqual([]);
  expect(existsSync(draft)).toBe(false);
});

test('a folder belongs to one process, and its database to one user', async () => {
  const storage = newDataFolder();
  mkdirSync(storage.DATA_DIR, { mode: 0o755 });
  const { url } = await serve(storage);

  await expectOneLine(storage, /^The data folder .* is in use by another process$/);
  const backup = join(scratchFolder(), 'backup');
  expect((await runToEnd(['backup', backup], storage)).code).toBe(0);
  const restore = await runToEnd(['restore', backup], storage);
  expect(restore).toEqual({ code: 1, output: expect.stringContaining('is in use') });
  expect((await caller(url).call('GET /health')).status).toBe(200);
  expect(statSync(join(storage.DATA_DIR, 'database')).mode & 0o777).toBe(0o700);
});
