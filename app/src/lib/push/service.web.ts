import { localPush } from './local-push';
import type { PushService } from './push-service';

export function pushService(): Promise<PushService> {
  return Promise.resolve(localPush);
}
