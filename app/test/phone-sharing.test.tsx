import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { launch, press, withServer } from './support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const server = withServer();

test('a link survives a first launch, and Share hands it to the system with the title', async () => {
  const topic = await (await server.member()).publish();
  const url = `${server.link().url}/t/${topic.id}`;
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);

  await launch({ onboarded: false });
  await press('button', 'Continue');
  await press('button', 'Share');

  expect(share).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? { message: topic.title, url }
      : { title: topic.title, message: `${topic.title}\n${url}` },
  );
});

test('Export shares a JSON file, which signing out removes', async () => {
  await launch({ as: await server.member('ada'), path: 'profile' });
  await press('button', /Export my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.calls[0];
  expect(mimeType).toBe('application/json');
  expect(JSON.parse(await new File(uri).text()).user.email).toBe('ada@example.com');

  await press('button', 'Sign out');
  expect(new File(uri).exists).toBe(false);
});
