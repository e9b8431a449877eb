import { onlineManager } from '@tanstack/react-query';
import { onBackground } from '~/lib/app-state';
import { onReconnect } from '~/lib/connectivity';
import { stopAll, type Stop } from '~/lib/listeners';
import { syncSchedule } from './schedule';

const settleMs = 1_000;
const laterMs = 5 * 60_000;

export interface Syncing {
  /** In a moment, so that reasons which come together share one call. */
  soon: () => void;
  /** When the app next leaves the front, or else in 5 to 10 minutes: not on every phone at once. */
  later: () => void;
  stop: Stop;
}

/** A sync costs the server many times what a vote does, so this makes as few as it can. */
export function startSyncing(): Syncing {
  let waiting: { timer: ReturnType<typeof setTimeout>; dueAt: number } | undefined;
  /** One was due and could not be made. Only then does reconnecting lead to one at once. */
  let owed = false;
  let stopped = false;

  const now = (): void => {
    clearTimeout(waiting?.timer);
    waiting = undefined;
    owed = !onlineManager.isOnline();
    if (!owed) syncSchedule().catch(() => (owed = true));
  };
  const within = (delayMs: number): void => {
    const dueAt = Date.now() + delayMs;
    if (stopped || (waiting && waiting.dueAt <= dueAt)) return;
    clearTimeout(waiting?.timer);
    waiting = { timer: setTimeout(now, delayMs), dueAt };
  };

  return {
    soon: () => within(settleMs),
    later: () => within(owed ? settleMs : laterMs * (1 + Math.random())),
    stop: stopAll([
      onReconnect(() => owed && within(settleMs)),
      // Timers stop in the background, so a sync that is waiting goes now.
      onBackground(() => waiting && now()),
      () => {
        stopped = true;
        clearTimeout(waiting?.timer);
      },
    ]),
  };
}
