import { create } from 'zustand';
import type { PushPermission } from '~/lib/push/push-service';
import { pushService } from '~/lib/push/service';

/** Null until the system has been asked. */
export const usePushPermission = create<PushPermission | null>(() => null);

/** The member can change it in the system's settings whenever the app is not in front. */
export async function readPermission(): Promise<void> {
  usePushPermission.setState(await (await pushService()).getPermission());
}

/** Shows the system's prompt, unless the member has answered it before. */
export async function askPermissionOnce(): Promise<void> {
  const push = await pushService();
  if ((await push.getPermission()) === 'unasked')
    usePushPermission.setState(await push.requestPermission());
}

export async function openSystemSettings(): Promise<void> {
  await (await pushService()).openSettings();
  await readPermission();
}
