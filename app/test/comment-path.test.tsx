import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { launch, press, type, withServer } from './support/app';
import { pickFromSheets } from './support/sheet';

const server = withServer();

const openMenu = (row: number) => () =>
  fireEvent.press(screen.getAllByRole('button', { name: 'More actions' })[row]);

test('a guest signs in to reply, then likes, deletes the reply and reports', async () => {
  const [ada, moderator] = [await server.member('ada'), await server.member('moderator')];
  await server.member('ben');
  const topic = await ada.publish();
  await ada.ok('POST /topics/:id/comments', { id: topic.id, body: 'Tea is best' });
  const threads = () => ada.all('GET /topics/:id/comments', topic);
  await launch({ path: `topic/${topic.id}/comments` });

  await type('Your comment', 'Coffee, surely');
  await press('button', 'Reply');
  await type('Email', 'ben@example.com');
  await press('button', 'Send code');
  await type('Code', '000000');
  await press('button', 'Continue');
  expect(await screen.findByText('Replying to ada')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Coffee, surely');
  expect(await threads()).toMatchObject([{ replies: [] }]);

  await press('button', 'Like, 0 likes');
  expect(await screen.findByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
  await press('button', 'Comment');
  expect(await screen.findByText('Coffee, surely')).toBeOnTheScreen();

  const alert = jest.spyOn(Alert, 'alert');
  await pickFromSheets(openMenu(1), 'Delete');
  await waitFor(() => expect(alert).toHaveBeenCalled());
  await act(async () =>
    alert.mock.lastCall?.[2]?.find(({ text }) => text === 'Delete')?.onPress?.(),
  );
  expect(await screen.findByText('[deleted]')).toBeOnTheScreen();
  expect(await threads()).toMatchObject([{ likeCount: 1, replies: [{ status: 'deleted' }] }]);

  await pickFromSheets(openMenu(0), 'Report', 'Spam');
  await type('Note', 'Sells tea');
  await press('button', 'Send report');
  expect(await screen.findByText(/A moderator will review/)).toBeOnTheScreen();
  expect(await moderator.all('GET /moderation/queue')).toMatchObject([
    { reports: [{ reason: 'spam', note: 'Sells tea' }] },
  ]);
});
