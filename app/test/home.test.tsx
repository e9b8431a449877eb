import { screen } from '@testing-library/react-native';
import { navigationRef } from '~/lib/nav/navigation-ref';
import {
  expectGone,
  expectShown,
  launch,
  press,
  signInOnScreen,
  type,
  withServer,
} from './support/app';

const server = withServer();

const [drink, commute, snack] = [
  'What do you drink at noon?',
  'How do you get to school?',
  'Which snack goes with tea?',
];

test('a member searches, answers, and is led to the next match that awaits their vote', async () => {
  const ada = await server.member();
  await ada.publish({ title: drink });
  await ada.publish({ title: snack });
  await ada.vote(await ada.publish({ title: 'What do you eat at night?' }), 0);
  await ada.publish({ title: commute });
  await launch({ as: ada });

  await press('button', 'Search');
  await type('Search all topics', 'DO YOU');
  await expectGone(snack);
  await press('button', new RegExp(commute));
  await press('radio', 'Tea');
  await press('button', 'Vote');
  await press('button', 'Next question');
  await screen.findByRole('heading', { name: drink });
  await press('radio', 'Coffee');
  await press('button', 'Vote');
  await press('button', 'Back to the list');
  await press('button', 'Clear search');
  expect(await screen.findByRole('button', { name: 'Remove DO YOU' })).toBeOnTheScreen();
});

test('a list that keeps its order through a sign-in still takes the member’s mutes', async () => {
  const ada = await server.member();
  await ada.publish({ title: snack });
  await ada.publish({ title: commute });
  await ada.publish({ title: drink });
  await ada.ok('POST /mutes', { kind: 'keyword', value: 'snack' });
  await launch();
  await expectShown(snack);

  await press('button', new RegExp(drink));
  await press('radio', 'Tea');
  await press('button', 'Sign in and vote');
  await signInOnScreen(ada);
  await press('button', 'Next question');
  await screen.findByRole('heading', { name: commute });
  await press('radio', 'Tea');
  await ada.publish({ title: 'Which season is the best?' });
  navigationRef.goBack();

  await expectShown('New topics');
  await expectGone(snack);
  expect(screen.queryByText('Which season is the best?')).toBeNull();
  await press('button', 'New topics');
  await expectShown('Which season is the best?');
});

test('a category that is newer than the app has a card and a filter of its own', async () => {
  const moderator = await server.member('moderator');
  const chess = await moderator.ok('POST /moderation/categories', { name: 'Chess' });
  await moderator.publish({ title: 'Which opening is best?', categoryId: chess.id });
  await moderator.publish({ title: drink });
  await launch();
  await press('button', 'Show only Chess');
  expect(await screen.findByRole('checkbox', { name: 'Chess' })).toBeChecked();
  await expectGone(drink);
  await expectShown('Which opening is best?');
  expect(server.link().callsTo('GET /topics').at(-1).url).toContain(`category=${chess.id}`);
});
