import type { RouteName } from '@live-topic-voting/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebouncedCallback, type DebouncedState } from 'use-debounce';
import { onAcceptedCall } from '~/lib/http/api';
import { holdLive, onLiveMessage, useLiveStatus } from '~/lib/live';
import { onPulseChange } from '~/lib/pulse/changes';
import { openDestination } from '~/lib/push/destination';
import { toggleOf } from '~/lib/push/kinds';
import { askPermissionOnce, readPermission, usePushPermission } from '~/lib/push/permission';
import { cancelTurnedOff, clearSchedule, noteArrival, syncSchedule } from '~/lib/push/schedule';
import { pushService } from '~/lib/push/service';
import { ballotCounted } from '~/lib/topics/events';
import { useStoresReady } from '~/store/persisted';
import { useSession } from '~/store/session';
import { useSettings } from '~/store/settings';

type Sync = DebouncedState<() => void>;

const settleMs = 1_000;

const writesThatMatter: RouteName[] = [
  'POST /saves',
  'DELETE /saves/:topicId',
  'POST /topics/:id/close',
  'POST /mutes',
  'DELETE /mutes/:id',
  'PUT /settings',
];
const settingsThatMatter = [...Object.values(toggleOf), 'language'] as const;

function syncIfOnline(): void {
  // The next reason to sync tries again, and the API has reported the failure.
  if (onlineManager.isOnline()) syncSchedule().catch(() => undefined);
}

function listenToDevice(sync: Sync): () => void {
  const listening = pushService().then((push) => [
    push.onOpen(openDestination),
    push.onMessage((message) => {
      void noteArrival(message);
      if (message.kind === 'pulse') sync();
    }),
  ]);
  return () => void listening.then((stops) => stops.forEach((stop) => stop()));
}

/** Syncs whenever the server's list may have changed. Returns the calls that undo this. */
function followChanges(sync: Sync): (() => void)[] {
  return [
    holdLive(),
    useLiveStatus.subscribe((status) => status === 'live' && sync()),
    onLiveMessage(({ type }) => type === 'notification' && sync()),
    onPulseChange(sync),
    onlineManager.subscribe((online) => online && sync()),
    focusManager.subscribe((focused) => {
      // Timers stop in the background, so a sync that is waiting goes now.
      if (!focused) return sync.flush();
      void readPermission();
      sync();
    }),
    ballotCounted.add(() => {
      void askPermissionOnce();
      sync();
    }),
    onAcceptedCall((route) => writesThatMatter.includes(route) && sync()),
    usePushPermission.subscribe(() => sync()),
    useSettings.subscribe((settings, before) => {
      if (!settingsThatMatter.some((name) => settings[name] !== before[name])) return;
      void cancelTurnedOff();
      sync();
    }),
  ];
}

/** Runs a member's notifications: permission, the schedule, and taps. For the root to call once. */
export function useNotifications(): void {
  const ready = useStoresReady();
  const memberId = useSession(({ user }) => user?.id);
  const sync = useDebouncedCallback(syncIfOnline, settleMs, { maxWait: 5 * settleMs });

  useEffect(() => {
    if (!ready || !memberId) return;
    const stops = [listenToDevice(sync), ...followChanges(sync)];
    void readPermission();
    sync();
    return () => {
      stops.forEach((stop) => stop());
      sync.cancel();
      if (useSession.getState().user?.id !== memberId) void clearSchedule();
    };
  }, [ready, memberId, sync]);
}
