import '~/lib/runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '~/lib/query-client';
import { Root } from '~/root';
import { useOnboarding } from '~/store/onboarding';
import { endSession, startSession } from '~/store/session';
import { signIn } from '../../../server/test/support/api-client';
import { spawnServer } from '../../../server/test/support/spawn-server';

configure({ asyncUtilTimeout: 30_000 });

type Member = Awaited<ReturnType<typeof signIn>>;

/** Gives the calling file an empty demo server, and each of its tests a fresh device. */
export function withServer() {
  let server: Awaited<ReturnType<typeof spawnServer>>;

  beforeAll(async () => {
    server = await spawnServer();
    process.env.EXPO_PUBLIC_SERVER_URL = server.url;
    // A timer to collect each unused query would keep Jest from ending.
    const { queries, mutations } = queryClient.getDefaultOptions();
    queryClient.setDefaultOptions({
      queries: { ...queries, gcTime: Infinity },
      mutations: { ...mutations, gcTime: Infinity },
    });
  });

  afterEach(async () => {
    endSession();
    queryClient.clear();
    onlineManager.setOnline(true);
    await AsyncStorage.clear();
    jest.clearAllMocks();
  });

  afterAll(() => server.stop('SIGKILL'));

  return {
    url: () => server.url,
    /** Signs a member up over HTTP. The handle `moderator` is the moderator's. */
    member: (handle?: string) => signIn(server.url, handle),
  };
}

interface LaunchOptions {
  /** Left out, the device is a guest's. */
  as?: Member;
  /** Opens the app by the link `livetopicvoting://<path>`. */
  path?: string;
  onboarded?: boolean;
}

/** Renders the whole app, and resolves once its first screen is up. */
export async function launch({ as, path, onboarded = true }: LaunchOptions = {}): Promise<void> {
  useOnboarding.setState({ done: onboarded });
  if (as) startSession(as);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `livetopicvoting://${path}` : null);
  render(<Root />);
  // A real server answers when it likes, so updates cannot all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await screen.findAllByRole('button');
}

/** Waits for a control, and taps it. */
export async function press(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}
