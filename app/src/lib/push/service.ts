import { localPush } from './local-push';
import type { PushService } from './push-service';

let loading: Promise<PushService> | undefined;

/** Loaded on first use. Where expo-notifications cannot run, messages show inside the app. */
export function pushService(): Promise<PushService> {
  loading ??= import('./device-push').then(({ devicePush }) => devicePush).catch(() => localPush);
  return loading;
}
