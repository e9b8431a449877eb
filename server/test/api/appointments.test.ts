import { limits } from '@live-topic-voting/contract';
import { afterAll, expect, test } from 'vitest';
import { connectLive } from '../support/live-client';
import { outcome, outcomes, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);
const owner = await server.moderator();

const appoint = ({ user }, by = owner) =>
  by.call('POST /moderation/moderators', { handle: user.handle });
const remove = ({ user }, by = owner) =>
  by.call('DELETE /moderation/moderators/:userId', { userId: user.id });
const suspend = ({ user }) => owner.call('POST /moderation/suspend', { userId: user.id });

test('an appointment and its end hold at once, for calls, sockets and every badge', async () => {
  const [deputy, author] = [await server.member('Deputy'), await server.member()];
  const [theirs, topic] = [await deputy.publish(), await author.publish()];
  await deputy.comment(topic);
  const live = await connectLive(deputy);
  const heard = (type) => live.messages.filter((message) => message.type === type).length;
  const standing = async () => [
    (await deputy.ok('GET /me')).role === 'moderator',
    (await deputy.call('GET /moderation/queue')).status === 200,
    (await author.read(theirs)).authorIsModerator,
    (await (await server.member()).vote(theirs, 0)).authorIsModerator,
    (await author.all('GET /topics/:id/comments', { id: topic.id }))[0].authorIsModerator,
    (await author.all('GET /activity'))[0].authorIsModerator,
  ];

  const entry = { userId: deputy.user.id, handle: 'Deputy', isOwner: false };
  expect(await owner.ok('POST /moderation/moderators', { handle: ' @ｄeputy ' })).toEqual(entry);
  expect(await standing()).toEqual(times(6, () => true));
  expect(await deputy.all('GET /moderation/moderators')).toEqual([
    { userId: owner.user.id, handle: owner.user.handle, isOwner: true },
    entry,
  ]);
  await expect.poll(() => heard('account')).toBe(1);
  await owner.ok('PUT /moderation/community', { heldWords: [] });
  await expect.poll(() => heard('moderation')).toBeGreaterThan(0);

  await remove(deputy);
  expect(await standing()).toEqual(times(6, () => false));
  await expect.poll(() => heard('account')).toBe(2);
});

test('an appointed moderator changes held words, and nothing that is the owners’', async () => {
  const [deputy, member] = await server.members(2);
  await appoint(deputy);
  const change = (settings) => deputy.call('PUT /moderation/community', settings);
  expect((await change({ heldWords: ['dice'] })).body).toMatchObject({ isOwner: false });
  const tries = [
    ...['name', 'about', 'rules', 'contactEmail'].map((field) => change({ [field]: null })),
    change({ emailDomains: [], heldWords: [] }),
    deputy.call('POST /moderation/categories', { name: 'Mine' }),
    deputy.call('PUT /moderation/categories/:categoryId', { categoryId: 'food', retired: true }),
    appoint(member, deputy),
    remove(deputy, deputy),
  ];
  expect(new Set(await outcomes(tries))).toEqual(new Set(['403 owners_only']));
  expect(await owner.ok('GET /moderation/community')).toMatchObject({
    heldWords: ['dice'],
    isOwner: true,
  });
  expect(await outcome(remove(owner))).toBe('409 owner_protected');
});

test('nobody is both appointed and suspended, whether by Undo or by a race', async () => {
  const member = await server.member();
  await suspend(member);
  expect(await outcome(appoint(member))).toBe('409 member_suspended');
  const decisions = [{ action: 'unsuspend', userId: member.user.id }];
  const lifting = await owner.ok('POST /moderation/decisions', { decisions });
  await appoint(member);
  expect(await outcome(owner.call('POST /moderation/undo', lifting))).toBe(
    '403 moderator_protected',
  );
  expect(await member.ok('GET /me')).toMatchObject({ role: 'moderator', status: 'active' });

  for (const raced of await server.members(5)) {
    await Promise.all([suspend(raced), appoint(raced)]);
    const { role, status } = await raced.ok('GET /me');
    expect(['moderator active', 'member suspended']).toContain(`${role} ${status}`);
  }
});

test('someone who is leaving is no moderator, and the limit holds', async () => {
  const [leaver, ...last] = await server.members(3);
  await appoint(leaver);
  await leaver.ok('DELETE /me');
  const team = await owner.all('GET /moderation/moderators');
  expect(team.map(({ userId }) => userId)).not.toContain(leaver.user.id);
  expect((await appoint(leaver)).body.error.fields).toEqual({
    handle: 'No member has this handle',
  });

  await server.query(
    `insert into users (email, handle, handle_key, birth_year, created_at, appointed_at)
     select n || '@staff.test', n, n, 2000, now(), now() from generate_series(1, $1) as n`,
    [limits.appointedModerators - team.length],
  );
  expect(await outcomes(last.map((one) => appoint(one)))).toEqual([
    '201',
    '422 too_many_moderators',
  ]);
});
