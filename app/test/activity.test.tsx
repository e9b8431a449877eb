import { act, screen, waitFor } from '@testing-library/react-native';
import { commentRef, topicRef } from '../../server/test/support/replies';
import { useLiveStatus } from '~/lib/live';
import { navigationRef } from '~/lib/nav/navigation-ref';
import { expectGone, expectShown, launch, press, withServer } from './support/app';
import { confirmed } from './support/write-rows';

const server = withServer();

test('activity that could not be marked read stays on the bell until the next visit', async () => {
  const [me, ben] = [await server.member(), await server.member()];
  await ben.comment(await me.publish(), 'Good question');
  await launch({ as: me });
  server.link().refuseNext('POST /activity/read', 'unavailable');
  for (const [visits, bell] of [
    [1, 'Activity, 1 unread'],
    [2, 'Activity'],
  ]) {
    await press('button', /^Activity, \W?1\W? unread$/);
    await expectShown('Good question');
    await waitFor(() => expect(server.link().callsTo('POST /activity/read')).toHaveLength(visits));
    act(() => navigationRef.goBack());
    await screen.findByRole('button', { name: bell });
  }
});

test('a comment that came while the socket was down reaches the bell once it is back', async () => {
  const [me, ben] = [await server.member(), await server.member()];
  const topic = await me.publish();
  await launch({ as: me });
  await waitFor(() => expect(useLiveStatus.getState()).toBe('live'));
  await waitFor(() => expect(server.link().callsTo('GET /activity/unread')).toHaveLength(1));
  const mend = server.link().cutSocket();
  await waitFor(() => expect(useLiveStatus.getState()).toBe('paused'));
  await ben.comment(topic);
  mend();
  await screen.findByRole('button', { name: /^Activity, \W?1\W? unread$/ }, { timeout: 60_000 });
});

test('a comment or a topic that I reported is collapsed in Activity too', async () => {
  const [me, ben] = [await server.member(), await server.member()];
  const poll = await ben.publish({ title: 'Who is the worst?' });
  await me.vote(poll, 0);
  await ben.close(poll);
  const insult = await ben.comment(await me.publish(), 'You are the worst');
  for (const target of [topicRef(poll), commentRef(insult)])
    await me.ok('POST /reports', { ...target, reason: 'harassment' });
  await launch({ as: me, path: 'activity' });
  await waitFor(() => expect(screen.getAllByText('You reported this')).toHaveLength(2));
  expect(screen.queryByText(/the worst/)).toBeNull();
});

test('posts hidden with a suspension are one row, which leads to reading and deleting them', async () => {
  const [me, moderator] = [await server.member(), await server.member('moderator')];
  await me.comment(await moderator.publish(), 'Cheap watches');
  await launch({ as: me });
  await press('button', 'Activity');
  await expectShown('Nothing yet');
  await moderator.ok('POST /moderation/suspend', { userId: me.user.id, hideContent: true });

  await press('button', /Your posts were hidden/);
  await expectShown('Cheap watches');
  (await confirmed('Delete', 'Delete')())();
  await expectGone('Cheap watches');
  await expectShown('None of your posts is hidden');
});

test('a kind of activity that is newer than the app costs only its own row', async () => {
  const [me, ben] = [await server.member(), await server.member()];
  const topic = await me.publish();
  await ben.comment(topic, 'Good question');
  await ben.comment(topic, 'Something new');
  server.link().rewriteReplies('GET /activity', ({ items: [newest, ...rest], ...page }) => ({
    ...page,
    items: [{ ...newest, kind: 'mention' }, ...rest],
  }));
  await launch({ as: me, path: 'activity' });
  await expectShown('Good question');
  await expectShown('Update the app to see everything in this list');
  await waitFor(async () => expect(await me.ok('GET /activity/unread')).toEqual({ unread: 0 }));
});
