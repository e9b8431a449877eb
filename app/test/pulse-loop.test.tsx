import { screen } from '@testing-library/react-native';
import { firePush } from '~/lib/push/local-push';
import { topicInput } from '../../server/test/support/api-client';
import { launch, press, withServer } from './support/app';

const server = withServer();

test('a member follows a notification to Pulse, then skips, answers and goes next to the end', async () => {
  const [moderator, me] = [await server.member('moderator'), await server.member()];
  const [morning, lunch] = ['What do you drink in the morning?', 'What do you drink at lunch?'];
  await moderator.ok('POST /moderation/pulse', topicInput({ title: morning }));
  await moderator.ok('POST /moderation/pulse', topicInput({ title: lunch, type: 'multi' }));
  await launch({ as: me });
  expect(await screen.findByLabelText('Pulse, 2 waiting')).toBeOnTheScreen();

  firePush({ id: '1', kind: 'pulse', topicId: null, title: 'Time for Pulse', body: 'Have a look' });
  await press('button', 'View');
  expect(await screen.findByRole('heading', { name: morning })).toBeOnTheScreen();

  await press('button', 'Skip');
  await press('checkbox', 'Tea');
  await press('checkbox', 'Juice');
  await press('button', 'Vote');
  expect(await screen.findByLabelText('Juice, 1 vote, 100 percent, your choice')).toBeOnTheScreen();
  expect(screen.getByText('1 left')).toBeOnTheScreen();

  await press('button', 'Next');
  expect(await screen.findByRole('heading', { name: morning })).toBeOnTheScreen();
  await press('radio', 'Coffee');
  await press('button', 'Vote');
  expect(await screen.findByText('No new Pulse — check back later')).toBeOnTheScreen();
  expect(screen.getByLabelText('Coffee, 1 vote, 100 percent, your choice')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  expect(await me.all('GET /pulse/answered')).toHaveLength(2);
});
