// An update must open on what the release before it left on the phone. Never edit a fixture to
// make this pass: migrate what is stored. A release that stores something new adds its own.
import './support/swipeable';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { queryClient } from '~/lib/query-client';
import firstRelease from './fixtures/storage-first-release.json';
import withMutes from './fixtures/storage-with-mutes.json';
import { launch } from './support/app';

jest.mock('~/store/persisted', () => {
  const actual = jest.requireActual('~/store/persisted');
  const stores = new Map();
  return {
    ...actual,
    stores,
    persistedStore: (name, ...rest) =>
      stores.set(name, actual.persistedStore(name, ...rest)).get(name),
  };
});

const { stores } = jest.requireMock('~/store/persisted');
const deadServer = createServer((socket) => socket.destroy());

/** Puts a fixture on the phone, an hour after it was written, with its server unreachable. */
async function install({ writtenAt, serverUrl, keychain, storage }): Promise<void> {
  jest.useFakeTimers({ now: Date.parse(writtenAt) + 60 * 60 * 1000, advanceTimers: true });
  const url = `http://127.0.0.1:${deadServer.address().port}`;
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  onlineManager.setOnline(false);

  const textOf = (value) => JSON.stringify(value).replaceAll(serverUrl, url);
  for (const [key, value] of Object.entries(keychain)) await setItemAsync(key, textOf(value));
  for (const [key, value] of Object.entries(storage))
    await AsyncStorage.setItem(key, textOf(value));
  for (const store of stores.values()) await store.persist.rehydrate();
}

beforeAll(() => once(deadServer.listen(0, '127.0.0.1'), 'listening'));

afterEach(async () => {
  queryClient.clear();
  await AsyncStorage.clear();
});

afterAll(() => void deadServer.close());

test('the app opens offline on what the first release stored, and loses none of it', async () => {
  await install(firstRelease);
  const { 'query-cache': cache, ...written } = {
    ...firstRelease.keychain,
    ...firstRelease.storage,
  };
  for (const [name, { state }] of Object.entries(written))
    expect({ [name]: stores.get(name)?.getState() }).toMatchObject({ [name]: state });

  await launch();
  expect(await screen.findByText('What do you drink in the morning?')).toBeOnTheScreen();
  for (const { key } of cache.entries) expect(queryClient.getQueryData(key)).toBeDefined();
  fireEvent.press(screen.getByText('Archive'));
  expect(await screen.findByText('Your vote · Finished first')).toBeOnTheScreen();
  expect(screen.getByLabelText('Topics joined, 1')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'Saved' }));
  fireEvent.press(await screen.findByText('How do you get to school?'));
  expect(await screen.findByRole('radio', { name: 'Bike' })).toBeChecked();
});

test('mutes that an earlier release stored are read offline', async () => {
  await install(withMutes);
  await launch({ path: 'mutes' });
  expect(await screen.findByRole('button', { name: 'Remove pizza' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Sports/);
});
