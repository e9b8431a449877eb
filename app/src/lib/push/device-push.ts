// Local notifications only: nothing here registers with Apple's, Google's or Expo's push servers.
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { serverNow } from '~/lib/clock';
import { useInstallation } from './installation';
import {
  pushMessageSchema,
  type PushConfig,
  type PushMessage,
  type PushPermission,
  type PushService,
} from './push-service';

/** iOS refuses a time that has passed when it gets to it, so one this near is shown at once. */
const leastDelayMs = 1000;

let config: PushConfig | undefined;

function messageIn({ request }: Notifications.Notification): PushMessage | undefined {
  return pushMessageSchema.safeParse(request.content.data).data;
}

/** Android says that it can ask again after a first refusal, so the app remembers having asked. */
function permissionIn({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain && !useInstallation.getState().asked ? 'unasked' : 'denied';
}

/** One for each kind. Android shows no prompt for permission until a channel exists. */
async function nameChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  for (const [kind, name] of Object.entries(config?.channelNames() ?? {}))
    await Notifications.setNotificationChannelAsync(kind, { name, importance });
}

export const devicePush: PushService = {
  configure(given) {
    config = given;
    Notifications.setNotificationHandler({
      handleNotification: (notification) => {
        const message = messageIn(notification);
        const shown = !message || !given.isOnScreen(message);
        return Promise.resolve({
          shouldShowBanner: shown,
          shouldShowList: shown,
          shouldPlaySound: false,
          shouldSetBadge: false,
        });
      },
    });
  },

  async getPermission() {
    await nameChannels();
    return permissionIn(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await nameChannels();
    const status = await Notifications.requestPermissionsAsync();
    useInstallation.setState({ asked: true });
    return permissionIn(status);
  },

  /** With no vendor to issue one, the token names this installation. */
  getToken() {
    const token = useInstallation.getState().token ?? `device-${randomUUID()}`;
    useInstallation.setState({ token });
    return Promise.resolve(token);
  },

  openSettings: () => Linking.openSettings(),

  onMessage(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const message = messageIn(notification);
      if (message) listener(message);
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const message = response && messageIn(response.notification);
      if (!message) return;
      Notifications.clearLastNotificationResponse();
      listener(message);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    follow(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async schedule(message, at) {
    const { id, kind: channelId, title, body } = message;
    const delay = at - serverNow();
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    // One shown at once would not replace a waiting one by itself.
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: message },
      trigger: delay < leastDelayMs ? { channelId } : { type, channelId, date: Date.now() + delay },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
