import { afterAll, expect, test } from 'vitest';
import { knownMigrations, migrate } from '~/lib/db/migrations';
import { hashCode } from '~/services/accounts/code';
import { outcome } from '../support/replies';
import { startTestServer } from '../support/test-server';

const accounts = {
  'ann.lee@gmail.com': 'paco',
  'annlee+1@gmail.com': 'p\u0430co',
  'root@example.com': 'admin',
  'marks@example.com': `abc${'\u0301'.repeat(200)}`,
};

async function upgradeFromFirstRelease({ db }) {
  await db.execute('drop schema public, drizzle cascade; create schema public');
  await migrate(db, knownMigrations()[0].folderMillis);
  for (const account of Object.entries(accounts))
    await db.$client.query(
      `insert into users (email, handle, handle_key, birth_year, created_at)
       values ($1, $2, $2, 2000, now())`,
      account,
    );
  for (const [email, triesLeft] of [
    ['waiting@example.com', 5],
    ['spent@example.com', 0],
  ])
    await db.$client.query(
      `insert into sign_in_codes values ($1, $2, $3, now() + interval '1 hour')`,
      [...Object.values(hashCode(email, '123456')), triesLeft],
    );
  await migrate(db);
}

const { guest, stop } = await startTestServer({ parts: { prepare: upgradeFromFirstRelease } });
afterAll(stop);

test('a code that 1.0.0 sent is still good, and one that it spent is not', async () => {
  const enter = (email) => outcome(guest.call('POST /auth/verify', { email, code: '123456' }));
  expect(await enter('waiting@example.com')).toBe('200');
  expect(await enter('spent@example.com')).toBe('401 wrong_code');
});

test('accounts of 1.0.0 that share a mailbox or a look keep working, and guard both', async () => {
  const verify = (email) => guest.call('POST /auth/verify', { email, code: '000000' });
  for (const [email, handle] of Object.entries(accounts))
    expect((await verify(email)).body.user.handle).toBe(handle);
  expect(await outcome(verify('annlee@gmail.com'))).toBe('409 mailbox_taken');
  const newcomer = { ...(await verify('new@example.com')).body, birthYear: 2000 };
  expect(await outcome(guest.call('POST /auth/signup', { ...newcomer, handle: 'pac\u043E' }))).toBe(
    '409 handle_taken',
  );
});
