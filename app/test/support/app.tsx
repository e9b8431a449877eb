import '~/lib/runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { useCurrentSession } from '~/hooks/app/start-app';
import { Root } from '~/root';
import { signIn as signInOnDevice } from '~/store/change-account';
import { useOnboarding } from '~/store/onboarding';
import { signIn } from '../../../server/test/support/api-client';
import { startEmptyDemo } from '../../../server/test/support/empty-demo';
import { emptyMemory, resetDevice } from './device';
import { startLink } from './link';

configure({ asyncUtilTimeout: 30_000 });
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

type Member = Awaited<ReturnType<typeof signIn>>;

/** Gives each test of the calling file an empty server, a fresh device, and the link between them. */
export function withServer() {
  let server: Awaited<ReturnType<typeof startEmptyDemo>>;
  let link: Awaited<ReturnType<typeof startLink>>;

  beforeEach(async () => {
    server = await startEmptyDemo();
    link = await startLink(server.url);
    process.env.EXPO_PUBLIC_SERVER_URL = link.url;
  });

  afterEach(async () => {
    if (screen.isDetached !== true) await screen.unmountAsync().catch(() => undefined);
    await link.stop();
    await server.stop();
    onlineManager.setOnline(true);
    await resetDevice();
    jest.clearAllMocks();
  });

  return {
    /** The server's own address. The app's is `link().url`. */
    url: () => server.url,
    /** Records the app's calls, and can hold, lose or refuse one. */
    link: () => link,
    /** Signs a member up over HTTP. The handle `moderator` is the moderator's. */
    member: (handle?: string) => signIn(server.url, handle),
  };
}

interface LaunchOptions {
  /** Left out, the device is a guest's, or whoever's it was. */
  as?: Member;
  /** Opens the app by the link `livetopicvoting://<path>`. */
  path?: string;
  onboarded?: boolean;
}

async function open(path?: string): Promise<void> {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `livetopicvoting://${path}` : null);
  render(<Root />);
  // A real server answers when it likes, so updates cannot all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await screen.findAllByRole('button');
}

/** Renders the whole app, and resolves once its first screen is up. */
export async function launch({ as, path, onboarded = true }: LaunchOptions = {}): Promise<void> {
  useOnboarding.setState({ done: onboarded });
  if (as) signInOnDevice(as);
  await open(path);
}

/** Ends the app, and opens it again on nothing but what it stored. */
export async function restart(path?: string): Promise<void> {
  screen.unmount();
  await emptyMemory();
  await open(path);
}

/** The running app's query client, events and topics. */
export const session = () => useCurrentSession.getState().session;

/** Resolves once the stored cache holds this text. */
export const storedOnDevice = (text: string) =>
  waitFor(async () => expect(await AsyncStorage.getItem('query-cache')).toContain(text));

/** Waits for a control, and taps it. */
export async function press(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** iOS has no role for a tab of the tab bar, and calls it a button. */
export const openTab = (name: string) =>
  press(Platform.OS === 'ios' ? 'button' : 'tab', new RegExp(`^${name}`));

/** Waits for a field, and replaces its text. */
export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const expectShown = (text: string | RegExp) =>
  waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

// By the count, because each failed try would otherwise print whole elements.
export const expectGone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Fills in the open Sign-in screen for a member who has an account, and waits for it to close. */
export async function signInOnScreen({ email }: Member): Promise<void> {
  await type('Email', email);
  await press('button', 'Send code');
  await type('Code', '000000');
  await press('button', 'Continue');
  await expectGone('Check your email');
}
