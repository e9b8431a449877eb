import { limits } from '@live-topic-voting/contract';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { Refusal } from '~/lib/refusal';
import { days, outcome, outcomes, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const topics = await server.publishAll(times(3, () => ({ durationMinutes: days(30) })));

/** Stores comments as if they had been written an hour ago, and resolves to them. */
const storeComments = ({ user }, count) =>
  server.query(
    `insert into comments (topic_id, author_id, body, created_at)
     select $1, $2, 'Tea', $3 from generate_series(1, $4) returning id`,
    [topics[0].id, user.id, server.timeIn(-60), count],
  );

test('saves stop at their limit, even under a race, and a repeat is still safe', async () => {
  const member = await server.member();
  const lowered = vi.spyOn(limits, 'saves', 'get').mockReturnValue(2);
  onTestFinished(() => lowered.mockRestore());
  const save = ({ id }) => member.call('POST /saves', { topicId: id });
  expect(await outcome(save(topics[0]))).toBe('204');
  expect(await outcomes(topics.slice(1).map(save))).toEqual(['204', '422 too_many_saves']);
  expect(await outcome(save(topics[0]))).toBe('204');

  await member.ok('DELETE /saves/:topicId', { topicId: topics[0].id });
  expect(await outcomes(topics.slice(1).map(save))).toEqual(['204', '204']);
});

test('a day’s comments stop at their limit, until the oldest is a day old', async () => {
  const member = await server.member();
  await storeComments(member, limits.commentsPerDay - 1);
  const comment = () =>
    member.call('POST /topics/:id/comments', { id: topics[0].id, body: 'More' });
  expect(await outcomes(times(2, comment))).toEqual(['201', '429 too_many_comments_today']);
  expect(Math.round((await comment()).headers['retry-after'] / 3600)).toBe(23);
  await server.advance(days(1) - 59);
  expect(await outcome(comment())).toBe('201');
});

test('a day’s likes stop at their limit, and a repeat is still safe', async () => {
  const [member, author] = await server.members(2);
  const [last, extra, ...liked] = await storeComments(author, limits.likesPerDay + 1);
  await server.query('insert into likes select $1, unnest($2::uuid[]), $3', [
    member.user.id,
    liked.map(({ id }) => id),
    server.timeIn(-60),
  ]);
  const like = (comment) => outcome(member.call('POST /comments/:id/like', comment));
  expect([await like(last), await like(extra), await like(last)]).toEqual([
    '204',
    '429 too_many_likes',
    '204',
  ]);
  await server.advance(days(1));
  expect(await like(extra)).toBe('204');
});

test('a refusal lists only the fields that fit in its limit', () => {
  const fields = Object.fromEntries(
    times(1000, (row) => [`rows.${row}`, '項目を確認してください']),
  );
  const { body } = new Refusal('invalid', { fields });
  expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThanOrEqual(limits.refusalBytes);
  expect(body.error.fields).toHaveProperty(['rows.50']);
});
