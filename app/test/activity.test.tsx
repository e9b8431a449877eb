import { act, screen, waitFor } from '@testing-library/react-native';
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
