import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { useCommunity } from '~/store/community';
import { changeSettings } from '~/store/settings';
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

const server = withServer();

test('only what was edited is saved, and a bad field keeps the rest for correction', async () => {
  const owner = await server.member('moderator');
  server.link().cutSocket();
  await launch({ as: owner, path: 'moderation/community/about' });
  await type('Name', 'Hill School');
  await type('Contact address', 'help@');
  await press('button', 'Save changes');
  await expectShown('Enter a valid email address');

  await owner.ok('PUT /moderation/community', { rules: 'Be kind' });
  await type('Contact address', 'Help@school.test');
  await press('button', 'Save changes');
  await expectShown('Changes saved');
  expect(screen.getByLabelText('Contact address')).toHaveDisplayValue('help@school.test');
  expect(await owner.ok('GET /community')).toMatchObject({
    name: 'Hill School',
    rules: 'Be kind',
    contactEmail: 'help@school.test',
  });
});

test('categories follow the owner live, keep their translations until renamed, and last offline', async () => {
  const owner = await server.member('moderator');
  const change = (categoryId, asked) =>
    owner.ok('PUT /moderation/categories/:categoryId', { categoryId, ...asked });
  const { id } = await owner.ok('POST /moderation/categories', { name: 'Clubs {{count}}' });
  await owner.publish({ categoryId: id });
  await owner.publish({ categoryId: 'food', title: 'Which lunch is the best?' });
  await launch({ as: await server.member() });
  await screen.findByRole('checkbox', { name: 'Clubs {{count}}' });

  await change('music', { name: 'Home' });
  await change('food', { retired: true });
  await owner.ok('PUT /moderation/community', { name: 'Hill School' });
  await expectShown('Hill School');
  await expectGone('Music');
  expect(screen.queryByRole('checkbox', { name: 'Food & drink' })).toBeNull();
  await expectShown('Food & drink');

  changeSettings({ language: 'es' });
  await storedOnDevice('Which lunch');
  await waitFor(async () => expect(await AsyncStorage.getItem('community')).toContain('Hill'));
  server.link().refuseAll('GET /community', 'unavailable');
  await restart();
  await expectShown('Hill School');
  for (const name of ['Juegos', 'Home', 'Clubs {{count}}'])
    await screen.findByRole('checkbox', { name });
});

test('Create starts on a category that is still offered', async () => {
  const owner = await server.member('moderator');
  for (const categoryId of ['life', 'food'])
    await owner.ok('PUT /moderation/categories/:categoryId', { categoryId, retired: true });
  await owner.ok('PUT /settings', { interests: ['food'] });
  await launch({ as: owner, path: 'create' });
  await waitFor(() => expect(useCommunity.getState().categories[0].id).toBe('school'));
  await type('Question', 'Which lunch is the best?');
  await type('Option A', 'Soup');
  await type('Option B', 'Rice');
  await press('button', 'Publish');
  await waitFor(async () =>
    expect(await owner.all('GET /me/topics')).toMatchObject([{ categoryId: 'school' }]),
  );
});
