import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { navigationRef } from '~/lib/nav/navigation-ref';
import { advanceClock } from '../../server/test/support/api-client';
import {
  expectGone,
  expectShown,
  launch,
  press,
  restart,
  session,
  signInOnScreen,
  storedOnDevice,
  type,
  withServer,
} from './support/app';

const server = withServer();
const noNewPulse = 'No new Pulse — check back later';
const titleOf = (number: number) => `Is this question ${number}?`;

const expectQuestion = async (number: number) =>
  expect(await screen.findByRole('heading', { name: titleOf(number) })).toBeOnTheScreen();

async function openPulse(count: number, input = {}) {
  const [moderator, me] = [await server.member('moderator'), await server.member()];
  const questions = [];
  for (let number = 1; number <= count; number += 1)
    questions.push(await moderator.publishPulse({ title: titleOf(number), ...input }));
  await launch({ as: me, path: 'pulse' });
  return { moderator, me, questions };
}

async function answer(option: string): Promise<void> {
  await press('radio', option);
  await press('button', 'Vote');
  await screen.findByLabelText(new RegExp(`^${option}, .*your choice`));
}

const goToTab = (name: 'Home' | 'Pulse') => navigationRef.navigate('Tabs', { screen: name });

test('Skip reaches all 27 waiting questions before any comes round again, however slow the link', async () => {
  await openPulse(27);
  await expectQuestion(1);
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  server.link().interceptAll('GET /pulse/next', (forward) => slow.then(forward));

  for (let number = 1; number <= 27; number += 1) {
    await expectQuestion(number);
    await press('button', 'Skip');
    if (number !== 21) continue;
    await screen.findByRole('progressbar');
    release();
  }
  await expectQuestion(1);
  await expectShown('27 left');
});

test('a load that fails is not called all caught up, alone or under the last answer', async () => {
  const { moderator } = await openPulse(0);
  await expectShown('All caught up');
  await storedOnDevice('"remaining":0');
  await moderator.publishPulse({ title: titleOf(1) });
  const mend = server.link().refuseAll('GET /pulse/next', 'unavailable');
  await restart('pulse');
  await expectShown('Could not load this');
  expect(screen.queryByText('All caught up')).toBeNull();
  expect(screen.queryByText(noNewPulse)).toBeNull();

  mend();
  await press('button', 'Retry');
  await answer('Tea');
  await expectShown(noNewPulse);
  const mendAgain = server.link().refuseAll('GET /pulse/next', 'unavailable');
  await moderator.publishPulse({ title: titleOf(2) });
  await expectShown('Could not check for more questions');
  expect(screen.queryByText('All caught up')).toBeNull();

  mendAgain();
  await press('button', 'Retry');
  await press('button', 'Next');
  await expectQuestion(2);
});

test('the question and its choice are still there, unsent, after signing in again', async () => {
  const { me } = await openPulse(3);
  await expectQuestion(1);
  await press('button', 'Skip');
  await expectQuestion(2);
  await press('radio', 'Coffee');
  server.link().refuseNext('POST /topics/:id/votes', 'sign_in_required');
  await press('button', 'Vote');
  await signInOnScreen(me);

  await expectQuestion(2);
  expect(screen.getByRole('radio', { name: 'Coffee' })).toBeChecked();
  expect(await me.all('GET /pulse/answered')).toEqual([]);
});

test('a result waits out a look at another tab, and gives way to the next day’s question', async () => {
  const { moderator } = await openPulse(1, { durationMinutes: 60 });
  await answer('Tea');
  goToTab('Home');
  await expectShown('No topics yet');
  goToTab('Pulse');
  await expectQuestion(1);

  goToTab('Home');
  await expectShown('No topics yet');
  await advanceClock(server.url(), 24 * 60);
  await moderator.publishPulse({ title: titleOf(2) });
  session().events.emit('pulseChanged');
  await screen.findByLabelText('Pulse, 1 waiting');
  goToTab('Pulse');
  await expectQuestion(2);
});

test('Answered calls only the server’s closing counts final, on returning from another tab', async () => {
  const { questions } = await openPulse(1, { durationMinutes: 60 });
  await answer('Tea');
  await press('tab', 'Answered');
  await expectShown('So far: Tea leads by 1');
  goToTab('Home');
  await expectShown('No topics yet');
  for (const other of [await server.member(), await server.member()])
    await other.vote(questions[0], 1);
  await advanceClock(server.url(), 61);

  goToTab('Pulse');
  await expectShown(/^Final: Coffee/);
  await expectShown('33%');
});

test('the composer forgets a time that was left without a question, or discarded with one', async () => {
  await launch({ as: await server.member('moderator'), path: 'moderation/pulse' });
  const goesOut = (name: string) =>
    waitFor(() => expect(screen.getByRole('radio', { name })).toBeChecked());

  await screen.findAllByRole('button', { name: /: Empty$/ }).then(([day]) => fireEvent.press(day));
  await goesOut('Later');
  navigationRef.goBack();
  await expectGone('Goes out');
  await press('button', 'New Pulse question');
  await goesOut('Now');

  await press('radio', 'Later');
  await restart('moderation/pulse/new');
  await goesOut('Now');

  await press('radio', 'Later');
  await type('Question', titleOf(1));
  await restart('moderation/pulse/new');
  await goesOut('Later');
  jest.spyOn(Alert, 'alert').mockImplementationOnce((_, __, buttons) => buttons.at(-1).onPress());
  await press('button', 'Discard draft');
  await goesOut('Now');
});
