import { limits } from '@live-topic-voting/contract';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';
import { useLiveStatus } from '~/lib/live';
import { advanceClock, caller } from '../../server/test/support/api-client';
import {
  expectGone,
  expectShown,
  launch,
  press,
  restart,
  storedOnDevice,
  type,
  withServer,
} from './support/app';
import { pickFromSheets } from './support/sheet';
import { confirmed, control, settled } from './support/write-rows';

const server = withServer();
const thanks = /A moderator will review/;

async function openReport() {
  const topic = await (await server.member()).publish();
  await launch({ as: await server.member(), path: `report/topic/${topic.id}?reason=spam` });
}

test('repeated taps on Send report file one report, and show no refusal', async () => {
  await openReport();
  const reply = server.link().holdNextReply('POST /reports');
  const send = await screen.findByRole('button', { name: 'Send report' });
  fireEvent.press(send);
  fireEvent.press(send);
  await reply.answered;
  fireEvent.press(send);
  reply.release();

  await expectShown(thanks);
  expect(screen.queryByRole('button', { name: 'Send report' })).toBeNull();
  expect(screen.queryByText(/already reported/)).toBeNull();
  expect(server.link().callsTo('POST /reports')).toHaveLength(1);
});

test('a long note’s error goes with its cause, and a lost reply’s retry is a success', async () => {
  await openReport();
  await type('Note', 'a'.repeat(limits.reportNote.max + 1));
  await press('button', 'Send report');
  await expectShown(/Keep the note to/);
  await type('Note', 'Short');
  await expectGone(/Keep the note to/);

  server.link().loseNextReply('POST /reports');
  await press('button', 'Send report');
  await waitFor(() => expect(server.link().callsTo('POST /reports')).toHaveLength(1));
  await settled();
  (await control('button', 'Send report')())();
  await expectShown(thanks);
});

test('what I reported or blocked on another device is collapsed here, offline too', async () => {
  const [me, spammer, pest] = [await server.member(), await server.member(), await server.member()];
  const [spam, taunt] = [
    await spammer.publish({ title: 'Want cheap watches?' }),
    await pest.publish({ title: 'Who else is fed up with me?' }),
  ];
  await me.ok('POST /reports', { targetType: 'topic', targetId: spam.id, reason: 'spam' });
  await me.ok('POST /blocks', { userId: pest.user.id });
  await launch({ as: me, path: `topic/${taunt.id}` });
  await expectShown('From someone you blocked');
  expect(screen.queryByText(taunt.title)).toBeNull();

  await restart();
  await expectShown('You reported this');
  await storedOnDevice(spam.title);
  onlineManager.setOnline(false);
  for (const route of ['GET /me/reported', 'GET /topics', 'GET /health'])
    server.link().interceptAll(route, async () => undefined);
  await restart();
  await press('button', /You reported this/);
  await expectShown(spam.title);
});

test('a suspension comes and ends while the app is open, and the draft waits', async () => {
  const [me, moderator] = [await server.member(), await server.member('moderator')];
  const topic = await me.publish();
  await moderator.ok('PUT /moderation/community', { contactEmail: 'help@example.com' });
  const suspend = () =>
    moderator.ok('POST /moderation/suspend', { userId: me.user.id, reason: 'Insults', hours: 24 });
  await launch({ as: me, path: `topic/${topic.id}/comments` });
  await type('Your comment', 'Half a thought');
  await waitFor(() => expect(useLiveStatus.getState()).toBe('live'));

  await suspend();
  await expectShown(/Reason: .?Insults/);
  await expectShown(/Lasts until .*\d{4}/);
  expect(screen.queryByLabelText('Your comment')).toBeNull();
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('link', /help@example.com/);
  expect(openUrl).toHaveBeenCalledWith('mailto:help@example.com');

  await advanceClock(server.url(), 24 * 60);
  await expectGone('Your account is suspended');
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Half a thought');

  // With no socket, it ends by the app's own clock, which any reply corrects.
  await suspend();
  await expectShown('Your account is suspended');
  server.link().cutSocket();
  await advanceClock(server.url(), 24 * 60);
  await press('tab', 'Top');
  await expectGone('Your account is suspended');
  await press('button', 'Comment');
  await expectShown('Half a thought');
});

test('I delete a topic after hearing how many voted, and the rest with my account', async () => {
  const [me, voter] = [await server.member(), await server.member()];
  const [kept, topic] = [await me.publish({ title: 'Kept for a while?' }), await me.publish()];
  await Promise.all([me.vote(topic, 0), voter.vote(topic, 1)]);
  const statusOf = async ({ id }) =>
    (await caller(server.url()).call('GET /topics/:id', { id })).status;
  await launch({ as: me, path: 'my-topics' });
  await expectShown(topic.title);

  const openMenu = () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'More actions' })[0]);
  const confirm = await confirmed(() => pickFromSheets(openMenu, 'Delete topic'), 'Delete')();
  expect(Alert.alert.mock.lastCall[1]).toMatch(/^2 people have voted on it/);
  confirm();
  await expectGone(topic.title);
  expect([await statusOf(topic), await statusOf(kept)]).toEqual([403, 200]);

  await restart('profile');
  (await confirmed('Delete account', 'Delete account and topics')())();
  await expectShown('Have your say');
  expect(await statusOf(kept)).toBe(403);
});
