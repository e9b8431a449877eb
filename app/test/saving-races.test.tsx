import './support/swipeable';
import { refusals } from '@live-topic-voting/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '~/lib/nav/navigation-ref';
import { send } from '../../server/test/support/api-client';
import { expectShown, launch, press, session, type, withServer } from './support/app';
import { probeFinds } from './support/device';

const server = withServer();
const drink = 'What do you drink in the morning?';
const commute = 'How do you get to school?';

const savedTitles = async (member) => (await member.all('GET /saves')).map(({ title }) => title);
const expectButton = async (name: string) =>
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();

/** A recycling list keeps no order among its children, but tells each its index. */
const rowOf = (element) => element.props.index ?? rowOf(element.parent);

const expectCards = (titles: string[]) =>
  waitFor(() => {
    const shown = screen.queryAllByText(/^(What do you drink|How do you get)/);
    shown.sort((a, b) => rowOf(a) - rowOf(b));
    expect(shown.map((title) => title.children.join(''))).toEqual(titles);
  });

async function openHome() {
  const ada = await server.member();
  const topic = await ada.publish({ title: drink });
  await launch({ as: ada });
  await expectCards([drink]);
  return { ada, topic, link: server.link() };
}

async function openSavedTab(): Promise<void> {
  navigationRef.navigate('Tabs', { screen: 'Archive' });
  await press('tab', 'Saved');
}

test('a save from a Home card shows in Saved and on the topic before the server answers', async () => {
  const { ada, link } = await openHome();
  const release = link.holdNextRequest('POST /saves');
  await press('button', 'Save');
  await expectButton('Unsave');

  // This reply still says "not saved".
  const read = link.holdNextReply('GET /topics/:id', (topic) => ({
    ...topic,
    description: 'Read',
  }));
  read.release();
  await press('button', new RegExp(drink));
  await expectShown('Read');
  await expectButton('Saved');
  navigationRef.goBack();
  await openSavedTab();
  await expectCards([drink]);

  release();
  await waitFor(async () => expect(await savedTitles(ada)).toEqual([drink]));
  await expectCards([drink]);
});

test('quick taps end as the last one asked', async () => {
  const { ada, link } = await openHome();
  const release = link.holdNextRequest('POST /saves');
  for (const name of ['Save', 'Unsave', 'Save', 'Unsave']) await press('button', name);

  release();
  await waitFor(() => expect(link.callsTo('DELETE /saves/:topicId')).not.toEqual([]));
  await waitFor(() => expect(session().queryClient.isMutating()).toBe(0));
  expect(await savedTitles(ada)).toEqual([]);
  await expectButton('Save');
});

test('a save that the server refuses is taken back, with its message', async () => {
  server.link().cutSocket();
  const { topic, link } = await openHome();
  const moderator = await server.member('moderator');
  await moderator.ok('POST /moderation/hide', { targetType: 'topic', targetId: topic.id });
  const release = link.holdNextRequest('POST /saves');

  await press('button', 'Save');
  await expectButton('Unsave');
  release();
  await expectShown('Topic unavailable');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Unsave' })).toBeNull());
  await openSavedTab();
  await expectShown('No saved topics yet');
});

test('an unsave that fails puts the card back', async () => {
  const ada = await server.member();
  for (const title of [drink, commute]) await ada.save(await ada.publish({ title }));
  await launch({ as: ada, path: 'archive' });
  server.link().refuseNext('DELETE /saves/:topicId', 'unavailable');
  await press('tab', 'Saved');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Unsave' }))[0]);
  await expectShown(refusals.unavailable.message);
  await expectCards([commute, drink]);
});

test('a save that meets a dead link is taken back, and is not sent again', async () => {
  const { ada, link } = await openHome();
  link.dropNext('POST /saves');
  await press('button', 'Save');
  await expectShown(/Cannot reach the server/);
  await probeFinds({ headers: {} });
  await expectShown('Offline');

  await ada.publish({ title: commute });
  await probeFinds(await ada.call('GET /health'));
  await expectCards([commute, drink]);
  expect(screen.getAllByRole('button', { name: 'Save' })).toHaveLength(2);
  expect(link.callsTo('POST /saves')).toHaveLength(1);
});

test('a slow reply to an older search never replaces a newer one', async () => {
  const ada = await server.member();
  for (const title of [drink, commute]) await ada.vote(await ada.publish({ title }), 0);
  await launch({ as: ada, path: 'archive' });
  await expectCards([commute, drink]);

  const older = server.link().holdNextReply('GET /archive');
  await type('Search the archive', 'drink');
  await older.answered;
  await type('Search the archive', 'school');
  await waitFor(() => expect(server.link().callsTo('GET /archive').at(-1).url).toContain('school'));
  await expectCards([commute]);

  older.release();
  // A round trip that starts after the older reply was delivered, and so ends after it.
  await send(`${server.link().url}/health`);
  await expectCards([commute]);
});
