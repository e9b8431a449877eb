// An installed app outlives the server that it was built for. What it cannot read costs one item.
import './support/swipeable';
import { screen, waitFor } from '@testing-library/react-native';
import { api } from '~/lib/http/api';
import { useSettings } from '~/store/settings';
import { expectShown, launch, press, withServer } from './support/app';

const server = withServer();
const ranked = { type: 'ranked', title: 'Put these in order, please' };

test('a topic of an unknown type costs its card, and one in an unknown category nothing', async () => {
  const ada = await server.member();
  await ada.publish();
  server.link().rewriteReplies('GET /topics', ({ items: [topic], ...page }) => ({
    ...page,
    items: [
      { ...topic, ...ranked },
      { ...topic, categoryId: 'gardening' },
    ],
  }));
  await launch();
  await expectShown('What do you drink in the morning?');
  await expectShown('Update the app to see everything in this list');
  expect(screen.queryByText(ranked.title)).toBeNull();
});

test('a link to a topic of an unknown type says to update', async () => {
  const { id } = await (await server.member()).publish();
  server.link().rewriteReplies('GET /topics/:id', (topic) => ({ ...topic, ...ranked }));
  await launch({ path: `topic/${id}` });
  await expectShown('Update the app to see this');
});

test('Pulse passes over a question of an unknown type', async () => {
  const moderator = await server.member('moderator');
  await moderator.publishPulse();
  await moderator.publishPulse({ title: 'Did you sleep well last night?' });
  server.link().rewriteReplies('GET /pulse/next', (next) => ({
    ...next,
    topic: { ...next.topic, ...ranked },
  }));
  await launch({ as: await server.member(), path: 'pulse' });
  await expectShown('Did you sleep well last night?');
  await expectShown('1 left');
});

test('an unknown kind of notification or interest leaves the others', async () => {
  const ada = await server.member();
  await ada.vote(await ada.publish(), 0);
  await ada.ok('PUT /settings', { theme: 'dark', interests: ['games'] });
  server.link().rewriteReplies('GET /settings', (settings) => ({
    ...settings,
    interests: [7, ...settings.interests],
  }));
  server.link().rewriteReplies('POST /notifications/sync', (page) => ({
    ...page,
    items: [{ ...page.items[0], kind: 'digest' }, ...page.items],
  }));
  await launch({ as: ada });
  await waitFor(() =>
    expect(useSettings.getState()).toMatchObject({ theme: 'dark', interests: ['games'] }),
  );
  expect((await api('POST /notifications/sync', {})).items).toMatchObject([{ kind: 'closing' }]);
});

test('an unknown refusal is shown in the server’s words', async () => {
  const ada = await server.member();
  await launch({ as: ada, path: `topic/${(await ada.publish()).id}` });
  const unknown = { code: 'quiet_hours', message: 'Voting is paused for the night' };
  server.link().refuseNext('POST /topics/:id/votes', 'suspended', unknown);
  await press('radio', 'Tea');
  await press('button', 'Vote');
  await expectShown(unknown.message);
});
