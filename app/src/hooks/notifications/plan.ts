import {
  maxClosingNotices,
  pulseNotificationGapMs,
  type MemberNotification,
} from '@live-topic-voting/contract';
import type { LedgerEntry } from '~/store/notifications';

/** Longer than the server lists any notification, so that none is shown twice. */
const rememberedMs = 32 * 24 * 60 * 60 * 1000;

export interface Plan {
  /** What the device should have waiting. A time of `now` means at once. */
  wanted: { notification: MemberNotification; at: number }[];
  cancelled: string[];
  ledger: LedgerEntry[];
}

/** The system shows a notification at its time whether or not the app is there to see it. */
export function isShown({ shown, at }: LedgerEntry, now: number): boolean {
  return shown || at <= now;
}

/** Two accounts on one phone may be due the same closing notice, and each must get it. */
export function isFor(entry: LedgerEntry, memberId: string | undefined): boolean {
  return !entry.memberId || entry.memberId === memberId;
}

/** A change to the server's list that the app has worked out by itself. */
export type Revision = (listed: MemberNotification[]) => MemberNotification[];

export const removing =
  (id: string): Revision =>
  (listed) =>
    listed.filter((notification) => notification.id !== id);

/** Leaves the list as the server would give it: soonest first, and within its limit. */
export const adding =
  (added: MemberNotification): Revision =>
  (listed) => {
    const all = [...removing(added.id)(listed), added].sort(
      (a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt),
    );
    const excess = all.filter(({ kind }) => kind === 'closing').slice(maxClosingNotices);
    return all.filter((notification) => !excess.includes(notification));
  };

function isSameThread(first: MemberNotification, second: MemberNotification): boolean {
  return first.kind === 'reply' && second.kind === 'reply' && first.topic?.id === second.topic?.id;
}

/** Squares what this device has shown and scheduled with the server's list, soonest first. */
export function planSchedule(
  ledger: LedgerEntry[],
  listed: MemberNotification[],
  now: number,
  memberId?: string,
): Plan {
  const past = ledger
    .filter((entry) => isShown(entry, now) && entry.at > now - rememberedMs)
    .map((entry) => ({ ...entry, shown: true }));
  const fresh = listed.filter(
    ({ id }) => !past.some((entry) => entry.id === id && isFor(entry, memberId)),
  );

  // The server spaces its times, but a device that syncs late shows one late, and must then wait.
  let lastPulseAt = Math.max(...past.filter(({ kind }) => kind === 'pulse').map(({ at }) => at));
  const timed = fresh.map((notification) => {
    let at = Math.max(Date.parse(notification.dueAt), now);
    if (notification.kind === 'pulse')
      at = lastPulseAt = Math.max(at, lastPulseAt + pulseNotificationGapMs);
    return { notification, at };
  });

  return {
    // Replies that piled up under one topic make one notification.
    wanted: timed.filter(
      ({ notification }, index) =>
        !fresh.slice(index + 1).some((later) => isSameThread(notification, later)),
    ),
    cancelled: ledger
      .filter((entry) => !isShown(entry, now) && !fresh.some(({ id }) => id === entry.id))
      .map(({ id }) => id),
    ledger: [
      ...past,
      ...timed.map(({ notification: { id, kind }, at }) => ({
        id,
        kind,
        at,
        shown: at <= now,
        memberId,
      })),
    ],
  };
}
