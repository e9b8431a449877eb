import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { rowsPerBatch } from '~/services/export/export-part';
import { exportParts } from '~/services/export/export-parts';
import { outcome } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
afterAll(server.stop);

const topic = await (await server.member()).publish();

/** A member whose comments were all written in the same millisecond. */
async function memberWithComments(count, body = 'Tea') {
  const member = await server.member();
  await server.query(
    `insert into comments (topic_id, author_id, body, created_at)
     select $1, $2, $3, now() from generate_series(1, $4)`,
    [topic.id, member.user.id, body, count],
  );
  return member;
}

test.each([0, rowsPerBatch, 2 * rowsPerBatch + 1])('%i records each appear once', async (count) => {
  const { comments } = await (await memberWithComments(count)).ok('GET /me/export');
  expect(comments).toHaveLength(count);
  expect(new Set(comments.map(({ id }) => id)).size).toBe(count);
});

test('a stalled export holds up nothing but that member’s next, and ends with its connection', async () => {
  // More than the sockets' buffers hold.
  const member = await memberWithComments(10 * rowsPerBatch, 'x'.repeat(16_000));
  const headers = { authorization: `Bearer ${member.token}` };
  const [unread] = await once(get(`${server.url}/me/export`, { headers }), 'response');
  expect(unread.statusCode).toBe(200);

  const second = await member.call('GET /me/export');
  expect(second).toMatchObject({ status: 429, headers: { 'retry-after': '5' } });
  expect(second.body.error.code).toBe('export_running');
  expect((await member.tryVote(topic, 0)).status).toBe(201);
  expect((await (await server.member()).call('GET /me/export')).status).toBe(200);

  await server.query('delete from comments where author_id = $1', [member.user.id]);
  unread.destroy();
  await expect.poll(() => outcome(member.call('GET /me/export'))).toBe('200');
});

test('an export that fails midway is cut off, never passed off as whole, and can be tried again', async () => {
  const member = await server.member();
  const failing = vi.spyOn(exportParts, 'saves').mockImplementationOnce(() => {
    throw new Error('The database went away');
  });
  onTestFinished(() => failing.mockRestore());
  await expect(member.call('GET /me/export')).rejects.toThrow();
  expect(await member.ok('GET /me/export')).toMatchObject({ saves: [] });
});
