// Stands in for the phone's side of expo-notifications. It follows the package's types, not a phone.
import type {
  Notification,
  NotificationHandler,
  NotificationRequestInput,
  NotificationResponse,
} from 'expo-notifications';
import { createListeners } from '~/lib/listeners';

const arrivals = createListeners<Notification>();
const taps = createListeners<NotificationResponse>();
let handler: NotificationHandler;
let lastResponse: NotificationResponse | null = null;

const fresh = () => ({
  permission: { granted: false, canAskAgain: true },
  /** What the member will tell the prompt. */
  allows: true,
  prompts: 0,
  channels: new Set<string>(),
  waiting: new Map<string, { request: NotificationRequestInput; minutesLeft: number }>(),
  shown: [] as NotificationRequestInput[],
});

async function deliver(request: NotificationRequestInput): Promise<void> {
  const notification = { request, date: Date.now() } as Notification;
  arrivals.emit(notification);
  if ((await handler.handleNotification(notification)).shouldShowBanner) centre.shown.push(request);
}

export const centre = {
  ...fresh(),

  reset(): void {
    Object.assign(centre, fresh());
    lastResponse = null;
  },

  /** Delivers what falls due, as the system does whether or not the app is running. */
  async pass(minutes: number): Promise<void> {
    for (const [id, entry] of centre.waiting) {
      entry.minutesLeft -= minutes;
      if (entry.minutesLeft > 0) continue;
      centre.waiting.delete(id);
      await deliver(entry.request);
    }
  },

  tap(request: NotificationRequestInput): void {
    lastResponse = { notification: { request } } as NotificationResponse;
    taps.emit(lastResponse);
  },
};

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (given: NotificationHandler) => (handler = given),
  setNotificationChannelAsync: async (id: string) => centre.channels.add(id),
  getPermissionsAsync: async () => centre.permission,
  async requestPermissionsAsync() {
    centre.prompts += 1;
    // As on Android, which would show its prompt a second time.
    return (centre.permission = { granted: centre.allows, canAskAgain: true });
  },
  addNotificationReceivedListener: (listener) => ({ remove: arrivals.add(listener) }),
  addNotificationResponseReceivedListener: (listener) => ({ remove: taps.add(listener) }),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
  async scheduleNotificationAsync(request: NotificationRequestInput) {
    const { date } = request.trigger as { date?: number };
    if (date === undefined) return deliver(request);
    centre.waiting.set(request.identifier!, { request, minutesLeft: (date - Date.now()) / 60_000 });
  },
  cancelScheduledNotificationAsync: async (id: string) => void centre.waiting.delete(id),
  cancelAllScheduledNotificationsAsync: async () => centre.waiting.clear(),
  dismissAllNotificationsAsync: async () => void (centre.shown = []),
};
