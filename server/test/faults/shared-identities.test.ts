import { expect, onTestFinished, test } from 'vitest';
import { knownMigrations, migrate } from '~/lib/db/migrations';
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
  await migrate(db);
}

test('accounts of 1.0.0 that share a mailbox or a look keep working, and guard both', async () => {
  const { guest, stop } = await startTestServer({ parts: { prepare: upgradeFromFirstRelease } });
  onTestFinished(stop);

  const verify = (email) => guest.call('POST /auth/verify', { email, code: '000000' });
  for (const [email, handle] of Object.entries(accounts))
    expect((await verify(email)).body.user.handle).toBe(handle);
  expect(await outcome(verify('annlee@gmail.com'))).toBe('409 mailbox_taken');
  const newcomer = { ...(await verify('new@example.com')).body, birthYear: 2000 };
  expect(await outcome(guest.call('POST /auth/signup', { ...newcomer, handle: 'pac\u043E' }))).toBe(
    '409 handle_taken',
  );
});
