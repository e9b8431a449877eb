import { onlineManager } from '@tanstack/react-query';
import type { Session, Subject } from '~/hooks/session';
import { onBackground, onForeground } from '~/lib/app-state';
import { onReconnect } from '~/lib/connectivity';
import { i18n } from '~/lib/i18n';
import { stopAll, type Stop } from '~/lib/listeners';
import { holdLive, onLiveMessage, useLiveStatus } from '~/lib/live';
import { pushService } from '~/lib/push/service';
import { useSettings } from '~/store/settings';
import { isOnScreen, openDestination } from './destination';
import { kindLabels, toggleOf } from './kinds';
import { askPermissionOnce, readPermission, usePushPermission } from './permission';
import { cancelTurnedOff, clearSchedule, noteArrival, syncSchedule } from './schedule';

const settleMs = 1_000;
const settingsThatMatter = [...Object.values(toggleOf), 'language'] as const;

function listenToDevice(sync: () => void): Stop {
  const listening = pushService().then((push) => {
    push.configure({ isOnScreen, channelNames: () => kindLabels(i18n.t) });
    return stopAll([
      push.onOpen(openDestination),
      push.onMessage((message) => {
        void noteArrival(message);
        if (message.kind === 'pulse') sync();
      }),
    ]);
  });
  return () => void listening.then((stop) => stop());
}

/** Syncs whenever the server's list may have changed. Reasons that come together share one call. */
function runNotifications({ events }: Session): Stop[] {
  let waiting: ReturnType<typeof setTimeout> | undefined;
  const syncNow = (): void => {
    clearTimeout(waiting);
    waiting = undefined;
    // The next reason to sync tries again, and the API has reported the failure.
    if (onlineManager.isOnline()) syncSchedule().catch(() => undefined);
  };
  const sync = (): void => void (waiting ??= setTimeout(syncNow, settleMs));
  const refresh = (): void => {
    void readPermission();
    sync();
  };

  const stops = [
    listenToDevice(sync),
    holdLive(),
    useLiveStatus.subscribe((status) => status === 'live' && sync()),
    onLiveMessage('notification', sync),
    onReconnect(sync),
    onForeground(refresh),
    // Timers stop in the background, so a sync that is waiting goes now.
    onBackground(() => waiting && syncNow()),
    events.on('voted', () => {
      void askPermissionOnce();
      sync();
    }),
    events.on('pulseChanged', sync),
    events.on('saveChanged', sync),
    events.on('topicClosed', sync),
    events.on('mutesChanged', sync),
    events.on('settingsSaved', sync),
    usePushPermission.subscribe(sync),
    useSettings.subscribe((settings, before) => {
      if (!settingsThatMatter.some((name) => settings[name] !== before[name])) return;
      void cancelTurnedOff();
      sync();
    }),
    () => clearTimeout(waiting),
  ];
  refresh();
  return stops;
}

export const notificationsSubject: Subject = {
  effects: ({ events }) => [events.on('memberLeft', () => void clearSchedule())],
  memberEffects: runNotifications,
};
