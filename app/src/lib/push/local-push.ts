// The PushService that needs no phone. It shows each message as a toast while the app is open.
import { z } from 'zod';
import { serverNow } from '~/lib/clock';
import { i18n } from '~/lib/i18n';
import { createListeners } from '~/lib/listeners';
import { showToast } from '~/lib/toast';
import { persistedStore } from '~/lib/persisted-store';
import {
  pushMessageSchema,
  pushPermissions,
  type PushConfig,
  type PushMessage,
  type PushService,
} from './push-service';

const fakePushToken = 'local-push-token';

/** What a phone's system would hold for the app. Like that, it outlives a restart. */
export const useLocalPush = persistedStore(
  'local-push',
  z.object({
    permission: z.enum(pushPermissions),
    waiting: z.array(z.object({ message: pushMessageSchema, at: z.number() })),
  }),
  { permission: 'unasked', waiting: [] },
);

/** Long enough to read one toast and tap it, since the next takes its place. */
const toastGapMs = 6_000;
let lastToastAt = -Infinity;
let config: PushConfig | undefined;
const arrivals = createListeners<PushMessage>();
const taps = createListeners<PushMessage>();

/** Delivers a message now. */
export function firePush(message: PushMessage): void {
  arrivals.emit(message);
  if (config?.isOnScreen(message)) return;
  lastToastAt = Date.now();
  showToast(`${message.title}\n${message.body}`, {
    label: i18n.t('View'),
    onPress: () => taps.emit(message),
  });
}

function remove(id: string): void {
  useLocalPush.setState(({ waiting }) => ({
    waiting: waiting.filter(({ message }) => message.id !== id),
  }));
}

function fireDue(): void {
  for (const { message, at } of useLocalPush.getState().waiting) {
    if (Date.now() - lastToastAt < toastGapMs) return;
    if (at > serverNow()) continue;
    remove(message.id);
    firePush(message);
  }
}

const done = Promise.resolve();

export const localPush: PushService = {
  configure(given) {
    config = given;
  },

  getPermission: () => Promise.resolve(useLocalPush.getState().permission),

  requestPermission() {
    if (useLocalPush.getState().permission === 'unasked')
      useLocalPush.setState({ permission: 'granted' });
    return localPush.getPermission();
  },

  getToken: () => Promise.resolve(fakePushToken),

  /** There are no system settings to open, so this does what the member would do there. */
  openSettings() {
    useLocalPush.setState({ permission: 'granted' });
    return done;
  },

  onMessage(listener) {
    const stopListening = arrivals.add(listener);
    // Polled, since the server's clock can be corrected under a long timer.
    const ticker = setInterval(fireDue, 1000);
    return () => {
      clearInterval(ticker);
      stopListening();
    };
  },

  onOpen: taps.add,

  schedule(message, at) {
    remove(message.id);
    useLocalPush.setState(({ waiting }) => ({ waiting: [...waiting, { message, at }] }));
    fireDue();
    return done;
  },

  cancel(id) {
    remove(id);
    return done;
  },

  clear() {
    lastToastAt = -Infinity;
    useLocalPush.setState({ waiting: [] });
    return done;
  },
};
