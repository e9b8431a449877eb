// The real Sentry SDK reports to a stand-in on loopback, by its JavaScript transport.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { flush } from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { reportCrash, startCrashReports } from '~/lib/crash-reports';
import * as topicActions from '~/views/scenes/topic/actions';
import { send } from '../../server/test/support/api-client';
import { launch, press, withServer } from './support/app';

const server = withServer();
const envelopes: string[] = [];
const sentry = createServer(async (request, response) => {
  envelopes.push(await text(request));
  response.end('{}');
});

// The phone presets leave no working fetch.
const sending = jest.fn(async (url, { method, body }) => {
  const { status, headers } = await send(url, { method, body });
  return { status, headers: new Map(Object.entries(headers)) };
});

const received = (words: string) => waitFor(() => expect(envelopes.join()).toContain(words));

beforeAll(async () => {
  await once(sentry.listen(0, '127.0.0.1'), 'listening');
  globalThis.fetch = sending;
  const { port } = sentry.address() as AddressInfo;
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${port}/1`;
  startCrashReports();
});

afterAll(() => void sentry.close());

test('a failed vote is reported without an option, a token or an address', async () => {
  const ada = await server.member('ada');
  const topic = await ada.publish({ options: ['Oolong', 'Espresso'] });
  await launch({ as: ada, path: `topic/${topic.id}` });
  await press('radio', 'Oolong');
  await (await server.member('moderator')).ok('POST /moderation/suspend', { userId: ada.user.id });
  await press('button', 'Vote');
  await received('POST /topics/:id/votes failed: suspended');

  // Nor may an error that happens to quote them.
  const [{ id, label }] = topic.options;
  reportCrash(new Error(`Careless: "${label}" (${id}) by ${ada.email} with ${ada.token}`));
  await received('Careless');

  const options = topic.options.flatMap(({ id, label }) => [id, label]);
  for (const secret of [...options, ada.token, ada.email, ada.user.id, topic.id])
    expect(envelopes.join()).not.toContain(secret);
  const events = envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  for (const part of ['breadcrumbs', 'request', 'user'])
    expect(events.filter((event) => part in event)).toEqual([]);
});

test('a crash is reported, and its screen leads to Home rather than back into the crash', async () => {
  const topic = await (await server.member()).publish();
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(topicActions, 'Actions').mockImplementation(() => {
    throw new Error('A broken screen');
  });
  await launch({ path: `topic/${topic.id}` });

  await press('button', 'Back to Home');
  expect(await screen.findByRole('tab', { name: 'Trend' })).toBeOnTheScreen();
  await received('A broken screen');
  broken.mockRestore();
  quiet.mockRestore();
});

test('an unreachable Sentry is met with silence', async () => {
  await once(sentry.close(), 'close');
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

  reportCrash(new Error('Nobody is listening'));
  await waitFor(() => expect(sending).toHaveBeenCalled());
  await expect(sending.mock.results[0].value).rejects.toThrow();
  await flush();

  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});
