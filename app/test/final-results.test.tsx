// Only counts that the server sent as closed are final.
import './support/swipeable';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { noteServerTime, serverNow } from '~/lib/clock';
import { advanceClock } from '../../server/test/support/api-client';
import { expectGone, expectShown, launch, openTab, press, withServer } from './support/app';

const server = withServer();
const waiting = 'Waiting for final results';

async function othersVote(topic, ...positions: number[]): Promise<void> {
  for (const position of positions) await (await server.member()).vote(topic, position);
}

/** Moves both clocks past an hour-long topic's deadline, and tells the app nothing else. */
async function passDeadline(): Promise<void> {
  await advanceClock(server.url(), 61);
  act(() => noteServerTime(serverNow() + 61 * 60_000, Date.now()));
}

async function voteTeaAndOpenArchive() {
  const ada = await server.member();
  const topic = await ada.publish({ durationMinutes: 60 });
  await ada.vote(topic, 0);
  await launch({ as: ada, path: 'archive' });
  await expectShown('Your vote · Leading');
  await screen.findByLabelText('Topics joined, 1');
  return { ada, topic };
}

async function expectCoffeeWon(): Promise<void> {
  await expectShown('Finished first');
  await expectShown('67%');
  await expectShown('In 0 of 1 closed topic');
  await expectShown('Closed since you last looked');
  expect(screen.queryByText(/Leading|100%/)).toBeNull();
}

test('Archive, left open without a socket, ends with the final counts', async () => {
  server.link().cutSocket();
  const { topic } = await voteTeaAndOpenArchive();
  await othersVote(topic, 1, 1);
  await passDeadline();
  await expectCoffeeWon();
});

test('Archive, left open, follows an early close', async () => {
  const { ada, topic } = await voteTeaAndOpenArchive();
  await othersVote(topic, 1, 1);
  await ada.close(topic);
  await expectCoffeeWon();
});

test('offline past the deadline, no winner or tie is named, and the mark waits for the result', async () => {
  const { topic } = await voteTeaAndOpenArchive();
  await othersVote(topic, 1);
  await expectShown('Your vote · Tied');
  act(() => onlineManager.setOnline(false));
  await othersVote(topic, 1);
  await passDeadline();
  await expectShown(waiting);
  expect(screen.queryByText(/Tied|Leading|Finished first|Closed since/)).toBeNull();

  await press('button', /What do you drink/);
  await screen.findByRole('heading', { name: 'Results' });
  expect(screen.queryByText(/Final results|Tied|Leading|You are with/)).toBeNull();

  act(() => onlineManager.setOnline(true));
  await expectShown('Final results');
  await expectShown(/Coffee.? won by 1/);
  expect(screen.queryByText(/leads|Leading/)).toBeNull();
});

test('Pulse’s Answered has the final counts on returning from another tab', async () => {
  const ada = await server.member();
  const question = await (await server.member('moderator')).publishPulse({ durationMinutes: 60 });
  await ada.vote(question, 0);
  await launch({ as: ada, path: 'pulse' });
  await press('tab', 'Answered');
  await expectShown(/So far: .?Tea.? leads by 1/);
  await openTab('Profile');
  await othersVote(question, 1, 1);
  await passDeadline();
  await openTab('Pulse');
  expect(screen.queryByText(/Final: .?Tea/)).toBeNull();
  await expectShown(/Final: .?Coffee.? won by 1/);
});

test('a topic that is hidden and unhidden comes back for its watcher', async () => {
  const [ada, moderator] = [await server.member(), await server.member('moderator')];
  const target = { targetType: 'topic', targetId: (await ada.publish()).id };
  await launch({ path: `topic/${target.targetId}` });
  await expectShown('Live');
  await moderator.ok('POST /moderation/hide', target);
  await expectShown('Topic unavailable');
  await moderator.ok('POST /moderation/unhide', target);
  expect(await screen.findByRole('radio', { name: 'Tea' })).toBeOnTheScreen();
});

test('a subscription that the server refuses reads as paused, until it is taken', async () => {
  const ada = await server.member();
  const topic = await ada.publish();
  await ada.vote(topic, 0);
  let refused = false;
  server.link().filterSocket(({ type, topicId }, app) => {
    if (type !== 'subscribe' || refused) return true;
    refused = true;
    app.send(JSON.stringify({ type: 'error', code: 'unavailable', message: 'Busy', topicId }));
    return false;
  });
  await launch({ as: ada, path: `topic/${topic.id}` });
  await expectShown('Live updates paused');
  await othersVote(topic, 1);
  await expectGone('Live updates paused');
  await waitFor(() => expect(screen.getByLabelText(/^Coffee, 1 vote/)).toBeOnTheScreen());
});
