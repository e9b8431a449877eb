import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { knownMigrations, migrate } from '~/lib/db/migrations';
import { times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const [ana, ben, topic, first, reply, notice] = times(6, () => randomUUID());

async function upgradeFromFirstRelease({ db }) {
  await db.execute('drop schema public, drizzle cascade; create schema public');
  await migrate(db, knownMigrations()[0].folderMillis);
  await db.execute(`
    insert into users (id, email, handle, handle_key, birth_year, created_at) values
      ('${ana}', 'ana@example.com', 'ana', 'ana', 2000, now()),
      ('${ben}', 'ben@example.com', 'ben', 'ben', 2000, now());
    insert into topics (id, author_id, category_id, title, options, search_text, type, format, max_choices,
      is_pulse, opens_at, closes_at, created_at, option_counts, comment_count, revision)
    values ('${topic}', '${ana}', 'food', 'Tea or coffee?', '[]', '', 'single', 'standard', 1,
      false, now(), now() + '1 day', now(), '{}', 4, 0);
    insert into comments (id, topic_id, parent_id, author_id, body, hidden_by, created_at) values
      ('${first}', '${topic}', null, '${ana}', 'Tea', null, now() - '3 minutes'::interval),
      ('${reply}', '${topic}', '${first}', '${ben}', 'Coffee', null, now() - '2 minutes'::interval),
      (default, '${topic}', '${first}', '${ben}', null, null, now() - '1 minute'::interval),
      (default, '${topic}', null, '${ben}', 'Spam', 'moderator', now());
    insert into notifications (id, user_id, kind, topic_id, due_at) values
      ('${notice}', '${ana}', 'reply', '${topic}', now() - '2 minutes'::interval),
      (default, '${ana}', 'reply', '${topic}', now() - '1 minute'::interval),
      (default, '${ana}', 'pulse', null, now())`);
  await migrate(db);
}

const server = await startTestServer({ parts: { prepare: upgradeFromFirstRelease } });
afterAll(server.stop);

test('1.0.0’s reply notices become activity, and its counts lose the deleted and hidden', async () => {
  const member = await server.member('ana');
  expect((await member.read({ id: topic })).commentCount).toBe(2);
  expect(await member.all('GET /activity')).toMatchObject([{ kind: 'reply', body: 'Coffee' }]);
  expect((await member.ok('POST /notifications/sync')).items).toMatchObject([
    { id: notice, kind: 'reply', commentId: reply },
  ]);
  expect(await server.query('select from notifications')).toHaveLength(1);
});
