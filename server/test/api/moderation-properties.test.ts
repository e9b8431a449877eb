import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { fuzzing } from '../support/arbitraries';
import { startModeratedServer } from '../support/moderation';
import { commentRef, days, idsOf, outcome } from '../support/replies';

const { server, moderator, report, decide, undo, hiding } = await startModeratedServer();
afterAll(server.stop);
await moderator.ok('PUT /moderation/community', { heldWords: ['casino'] });
const reporters = await server.members(5);

const postActions = ['hide', 'unhide', 'dismiss'];
const memberActions = ['suspend', 'unsuspend'];
const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...postActions, ...memberActions, 'report', 'delete', 'undo'),
    pick: fc.nat(3),
    wholly: fc.boolean(),
    undoneAtOnce: fc.boolean(),
  }),
  { minLength: 8, maxLength: 14 },
);

async function play(script) {
  await server.advance(days(1));
  const authors = await server.members(2);
  const topic = await (await server.member()).publish();
  const comments = [];
  for (const [n, body] of ['Tea', 'Coffee', 'casino'].entries())
    comments.push(await authors[n % 2].comment(topic, body));
  comments.push(await authors[1].comment(topic, 'A reply', comments[0]));
  const made = [];

  const standing = async () => ({
    hiding: await hiding(...comments),
    open: await server.query("select id from reports where status = 'open' order by id"),
    members: await Promise.all(authors.map((author) => author.ok('GET /me'))),
  });

  async function act({ action, pick, wholly, undoneAtOnce }) {
    const [comment, author] = [comments[pick], authors[pick % 2]];
    if (action === 'delete') return author.ok('DELETE /comments/:id', { id: comment.id });
    if (action === 'undo') return made.length > 0 && undo([made[pick % made.length]]);
    if (action === 'report')
      return Promise.all(
        reporters.slice(wholly ? 0 : 3).map((by) => report(by, commentRef(comment))),
      );

    const before = await standing();
    const ids = await decide([
      postActions.includes(action)
        ? { action, ...commentRef(comment) }
        : { action, userId: author.user.id, hideContent: wholly, restoreContent: wholly },
    ]);
    if (ids.length > 0 && !undoneAtOnce) return made.push(...ids);
    if (ids.length > 0) expect(await outcome(undo(ids))).toBe('204');
    expect(await standing()).toEqual(before);
  }

  for (const step of script) {
    await act(step);
    const threads = await server.guest.all('GET /topics/:id/comments', { id: topic.id });
    const listed = threads.flatMap((thread) => [thread, ...thread.replies]);
    const visible = idsOf(listed.filter(({ status }) => status === 'visible'));
    expect((await server.guest.read(topic)).commentCount).toBe(visible.length);
  }
}

test('through any decisions the count is of visible comments, and Undo puts all back', () =>
  fc.assert(fc.asyncProperty(steps, play), { ...fuzzing, numRuns: fuzzing.numRuns / 5 }));
