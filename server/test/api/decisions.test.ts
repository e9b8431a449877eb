import { afterAll, expect, test } from 'vitest';
import { startModeratedServer } from '../support/moderation';
import { commentRef, idsOf, outcome, times, topicRef, unknownId } from '../support/replies';

const { server, moderator, second, report, reportedBy, decide, undo, ...read } =
  await startModeratedServer();
afterAll(server.stop);
const { itemIn, logAbout, noticesTo, hiding } = read;

const on = (action, topic, more = {}) => ({ action, ...topicRef(topic), ...more });

test('a moderator hides their own topic, comment and live Pulse question with no report', async () => {
  const member = await server.member();
  const [topic, pulse] = [await moderator.publish(), await moderator.publishPulse()];
  const comment = await moderator.comment(await member.publish());
  expect((await member.ok('GET /pulse/next')).topic.id).toBe(pulse.id);

  for (const target of [topicRef(topic), topicRef(pulse), commentRef(comment)])
    await moderator.ok('POST /moderation/hide', target);
  expect(await hiding(topic, pulse, comment)).toEqual(times(3, () => 'moderator'));
  expect((await member.ok('GET /pulse/next')).topic).toBeNull();
});

test('the log says who did what, when and why, newest first', async () => {
  const author = await server.member();
  const topic = await author.publish();
  await reportedBy(2, topicRef(topic));
  const before = server.timeIn(0);
  await moderator.ok('POST /moderation/hide', topicRef(topic));
  await second.ok('POST /moderation/unhide', { ...topicRef(topic), reason: 'It is satire' });

  const log = await logAbout(author);
  const about = { member: author.user, target: { id: topic.id, title: topic.title } };
  expect(log).toMatchObject([
    {
      ...about,
      action: 'unhide',
      moderatorHandle: 'second',
      reason: 'It is satire',
      canUndo: true,
    },
    { ...about, action: 'hide', reason: null, reportReasons: ['spam'], canUndo: false },
  ]);
  expect(log[1].moderatorHandle).toBe(moderator.user.handle);
  expect(log[1].createdAt >= before && log[1].createdAt <= log[0].createdAt).toBe(true);
  expect((await moderator.ok('GET /moderation/log')).items.slice(0, 2)).toEqual(log);
});

test('the author hears of each change once, and a reporter hears of a hide', async () => {
  const [author, reporter] = await server.members(2);
  const [hidden, dismissed] = [await author.publish(), await author.publish()];
  for (const topic of [hidden, dismissed]) await report(reporter, topicRef(topic));
  await reportedBy(4, topicRef(hidden));
  const ids = await decide([on('hide', hidden), on('dismiss', dismissed)]);
  expect(await noticesTo(author)).toEqual(['hidden']);
  expect(await noticesTo(reporter)).toEqual(['report_actioned']);

  await undo(ids);
  expect(await noticesTo(reporter)).toEqual([]);
  await decide([on('dismiss', hidden)]);
  expect(await noticesTo(author)).toEqual(['hidden', 'restored']);
});

test('several are decided at once, paged in the log, and undone at once', async () => {
  const topics = await server.publishAll(times(25, () => ({})));
  for (const topic of topics) expect(await outcome(report(moderator, topicRef(topic)))).toBe('201');
  const waiting = await moderator.ok('GET /moderation/queue/count');

  const ids = await decide(topics.map((topic) => on('hide', topic)));
  expect(await moderator.ok('GET /moderation/queue/count')).toEqual({ count: waiting.count - 25 });
  expect(idsOf(await moderator.all('GET /moderation/log')).slice(0, 25)).toEqual(ids.toReversed());

  expect(await outcome(undo(ids))).toBe('204');
  expect(await hiding(...topics)).toEqual(topics.map(() => null));
  expect(await moderator.ok('GET /moderation/queue/count')).toEqual(waiting);
});

test('a list with one bad decision does nothing', async () => {
  const topic = await (await server.member()).publish();
  const withBad = (bad) =>
    outcome(moderator.call('POST /moderation/decisions', { decisions: [on('hide', topic), bad] }));
  expect(await withBad(on('hide', { id: unknownId }))).toBe('404 not_found');
  expect(await withBad({ action: 'hide', ...commentRef(topic) })).toBe('404 not_found');
  expect(await withBad({ action: 'suspend', userId: second.user.id })).toBe(
    '403 moderator_protected',
  );
  expect(await withBad(on('hide', topic, { reason: 'x'.repeat(301) }))).toBe('422 invalid');
  expect(await hiding(topic)).toEqual([null]);
  expect(await outcome(undo([unknownId]))).toBe('404 not_found');
});

test('undoing a dismissal brings back the reports and their automatic hide, once', async () => {
  const author = await server.member();
  const topic = await author.publish();
  await reportedBy(5, topicRef(topic));
  const before = await itemIn('queue', topic);
  const ids = await decide([on('dismiss', topic)]);

  const twice = await Promise.all([outcome(undo(ids, second)), outcome(undo(ids, second))]);
  expect(twice).toEqual(['204', '204']);
  expect(await itemIn('queue', topic)).toEqual(before);
  expect(await noticesTo(author)).toEqual(['hidden', 'restored', 'hidden']);
  expect(await logAbout(author)).toMatchObject([{ undoneByHandle: 'second', canUndo: false }]);
});

test('undo leaves a hide that newer reports made, and counts old and new together', async () => {
  const [overtaken, combined] = await server.publishAll([{}, {}]);
  for (const topic of [overtaken, combined]) await reportedBy(3, topicRef(topic));
  const ids = await decide([on('dismiss', overtaken), on('dismiss', combined)]);
  await reportedBy(5, topicRef(overtaken));
  await reportedBy(2, topicRef(combined));
  await undo(ids);
  expect(await hiding(overtaken, combined)).toEqual(['reports', 'reports']);
});

test('a decision that a later one replaced can be undone only after that one', async () => {
  const topic = await (await server.member()).publish();
  await reportedBy(1, topicRef(topic));
  const dismissal = await decide([on('dismiss', topic)]);
  const hide = await decide([on('hide', topic)], second);
  expect(await outcome(undo(dismissal))).toBe('409 decision_replaced');
  expect(await hiding(topic)).toEqual(['moderator']);
  expect(await outcome(undo([...dismissal, ...hide]))).toBe('204');
  expect(await itemIn('queue', topic)).toMatchObject({ target: { hiddenBy: null } });
});

test('two moderators who hide the same item make one decision, and one notice each way', async () => {
  const [author, reporter] = await server.members(2);
  const topic = await author.publish();
  const comment = await author.comment(topic);
  await report(reporter, commentRef(comment));

  const hide = [{ action: 'hide', ...commentRef(comment) }];
  const made = await Promise.all([decide(hide), decide(hide, second)]);
  expect(made.map((ids) => ids.length).sort()).toEqual([0, 1]);
  expect(await logAbout(author)).toHaveLength(1);
  expect(await noticesTo(author)).toEqual(['hidden']);
  expect(await noticesTo(reporter)).toEqual(['report_actioned']);
  expect((await author.read(topic)).commentCount).toBe(0);
});

test('when one moderator hides as another dismisses, it ends hidden in either order', async () => {
  const topics = await server.publishAll(times(6, () => ({})));
  for (const [n, topic] of topics.entries()) {
    await reportedBy(5, topicRef(topic));
    const [one, other] = n % 2 ? ['hide', 'dismiss'] : ['dismiss', 'hide'];
    await Promise.all([decide([on(one, topic)]), decide([on(other, topic)], second)]);
    expect(await hiding(topic)).toEqual(['moderator']);
    expect(await itemIn('queue', topic)).toBeUndefined();
  }
});

test('the log outlives a withdrawn Pulse question', async () => {
  const { id } = await moderator.publishPulse({ pulseAt: server.timeIn(600) });
  await decide([on('hide', { id })]);
  await moderator.ok('DELETE /moderation/pulse/:id', { id });
  const [latest] = (await moderator.ok('GET /moderation/log')).items;
  expect(latest).toMatchObject({ action: 'hide', target: null, canUndo: false });
});
