import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { caller, send, signIn } from '../support/api-client';
import { outcome } from '../support/replies';
import { spawnServer } from '../support/spawn-server';

const DATA_DIR = await mkdtemp(join(tmpdir(), 'stored-sign-in-'));
const server = await spawnServer({ args: [], env: { DATA_DIR, LOG_LEVEL: 'debug' } });
afterAll(async () => {
  await server.stop();
  await rm(DATA_DIR, { recursive: true });
});

test('with no SMTP server the code is printed, and the token never is', async () => {
  const member = await signIn(server.url, 'first', server.codeFor);
  expect((await member.ok('GET /me')).role).toBe('member');
  expect(server.output()).toMatch(/^.*first@example\.com.*\d{6}$/m);
  expect(server.output()).not.toContain(member.token);
});

test('stored data has no fixed code, built-in moderator or movable clock', async () => {
  const guest = caller(server.url);
  const email = 'moderator@example.com';
  await guest.ok('POST /auth/code', { email });
  expect(await outcome(guest.call('POST /auth/verify', { email, code: '000000' }))).toBe(
    '401 wrong_code',
  );
  const verified = await guest.ok('POST /auth/verify', {
    email,
    code: await server.codeFor(email),
  });
  expect(Object.keys(verified)).toEqual(['signupToken']);

  const moving = send(`${server.url}/stand-in/clock`, {
    method: 'POST',
    body: { advanceMinutes: 1 },
  });
  expect(await outcome(moving)).toBe('404 not_found');
});

test('with no owner set, the terminal says how to become one', () => {
  expect(server.output()).toMatch(/no owner yet\. To become it, restart with MODERATOR_EMAILS=/);
});
