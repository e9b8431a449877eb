import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, Alert, Platform } from 'react-native';
import { launch, press, withServer } from './support/app';

const server = withServer();

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** iOS draws the sheet of reasons itself. On Android it ignores taps until it has slid in. */
async function reportAs(reason: string): Promise<void> {
  if (Platform.OS === 'ios') {
    jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementation(({ options }, choose) => choose(options.indexOf(reason)));
    return press('button', 'Report');
  }
  await press('button', 'Report');
  await screen.findByLabelText(reason);
  await waitFor(
    () => {
      const option = screen.queryByLabelText(reason);
      if (!option) return;
      fireEvent.press(option);
      throw new Error('The sheet is still open');
    },
    { interval: 500 },
  );
}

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
  await press('button', 'Delete');
  await act(async () =>
    alert.mock.lastCall?.[2]?.find(({ text }) => text === 'Delete')?.onPress?.(),
  );
  expect(await screen.findByText('[deleted]')).toBeOnTheScreen();
  expect(await threads()).toMatchObject([{ likeCount: 1, replies: [{ status: 'deleted' }] }]);

  await reportAs('Spam');
  await type('Note', 'Sells tea');
  await press('button', 'Send report');
  expect(await screen.findByText(/A moderator will review/)).toBeOnTheScreen();
  expect(await moderator.all('GET /moderation/queue')).toMatchObject([
    { reports: [{ reason: 'spam', note: 'Sells tea' }] },
  ]);
});
