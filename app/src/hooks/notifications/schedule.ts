// Keeps the device's notifications in step with the server's list.
import type { MemberNotification } from '@live-topic-voting/contract';
import { serverNow } from '~/lib/clock';
import { api } from '~/lib/http/api';
import { i18n } from '~/lib/i18n';
import { useInstallation } from '~/lib/push/installation';
import type { PushKind, PushMessage, PushService } from '~/lib/push/push-service';
import { pushService } from '~/lib/push/service';
import { useCredentials } from '~/store/credentials';
import { useLedger } from '~/store/notifications';
import { useSettings } from '~/store/settings';
import { messageFor, toggleOf } from './kinds';
import { isFor, isShown, planSchedule, type Plan, type Revision } from './plan';

/** Empty at launch, so the first sync restores whatever the system dropped in a force stop. */
const scheduledSinceLaunch = new Map<string, string>();
let lastChange = Promise.resolve();
/** The server's list for the member, with what the app has learned since. Unset before a sync. */
let listed: MemberNotification[] | undefined;
/** The latest sync that is on its way, with the revisions that its reply may predate. */
let syncing: { revisions: Revision[] } | undefined;

const memberId = (): string | undefined => useCredentials.getState().user?.id;

/** One change at a time. A failed one is put right by the next sync. */
function enqueue(change: (push: PushService) => Promise<void>): Promise<void> {
  lastChange = lastChange.then(async () => change(await pushService())).catch(() => undefined);
  return lastChange;
}

function isTurnedOn({ kind }: { kind: PushKind }): boolean {
  return useSettings.getState()[toggleOf[kind]];
}

async function carryOut(push: PushService, { wanted, cancelled, ledger }: Plan): Promise<void> {
  for (const id of cancelled) {
    await push.cancel(id);
    scheduledSinceLaunch.delete(id);
  }
  // Recorded first: if the app ends here, a notification is lost rather than shown twice.
  useLedger.setState({ entries: ledger });
  for (const { notification, at } of wanted) {
    const message = messageFor(i18n.t, notification);
    const version = JSON.stringify([message, at]);
    if (scheduledSinceLaunch.get(message.id) === version) continue;
    await push.schedule(message, at);
    scheduledSinceLaunch.set(message.id, version);
  }
}

function scheduleListed(): Promise<void> {
  return enqueue(async (push) => {
    if (!listed) return;
    const { entries } = useLedger.getState();
    await carryOut(push, planSchedule(entries, listed.filter(isTurnedOn), serverNow(), memberId()));
  });
}

async function saveToken(push: PushService, member: string): Promise<void> {
  if (useInstallation.getState().tokenSavedFor === member) return;
  await api('PUT /settings', { pushToken: await push.getToken() });
  useInstallation.setState({ tokenSavedFor: member });
}

/** Rejects if the server cannot be asked, and the schedule then stays as it was. */
export async function syncSchedule(): Promise<void> {
  const push = await pushService();
  if ((await push.getPermission()) !== 'granted') return cancelAll();
  const member = memberId();
  if (!member) return;

  const sync: typeof syncing = { revisions: [] };
  syncing = sync;
  try {
    const { items } = await api('POST /notifications/sync', {});
    if (syncing !== sync) return;
    listed = sync.revisions.reduce((list, revise) => revise(list), items);
  } finally {
    if (syncing === sync) syncing = undefined;
  }
  await scheduleListed();
  if (memberId() === member) await saveToken(push, member);
}

/** Applies what the app has learned by itself, with no call. Before a first sync, that will bring it. */
export function reviseSchedule(revise: Revision): Promise<void> {
  syncing?.revisions.push(revise);
  listed &&= revise(listed);
  return scheduleListed();
}

function cancelWaiting(isUnwanted: (entry: { kind: PushKind }) => boolean): Promise<void> {
  return enqueue((push) => {
    const now = serverNow();
    const { entries } = useLedger.getState();
    const unwanted = entries.filter((entry) => !isShown(entry, now) && isUnwanted(entry));
    return carryOut(push, {
      wanted: [],
      cancelled: unwanted.map(({ id }) => id),
      ledger: entries.filter((entry) => !unwanted.includes(entry)),
    });
  });
}

/** For when the member's sign-in ends. What is scheduled stays, in case they sign in again. */
export function forgetList(): void {
  listed = syncing = undefined;
}

function cancelAll(): Promise<void> {
  forgetList();
  return cancelWaiting(() => true);
}

/** Needs no connection, so a toggle that is turned off holds at once. */
export function cancelTurnedOff(): Promise<void> {
  return cancelWaiting((entry) => !isTurnedOn(entry));
}

/** The ids of what was shown stay, so that signing in again repeats nothing. */
export function clearSchedule(): Promise<void> {
  useInstallation.setState({ tokenSavedFor: null });
  void cancelAll();
  return enqueue((push) => {
    scheduledSinceLaunch.clear();
    return push.clear();
  });
}

/** The system can be late, and the day until the next Pulse counts from the real moment. */
export function noteArrival({ id, kind }: PushMessage): Promise<void> {
  const arrival = { id, kind, at: serverNow(), shown: true, memberId: memberId() };
  return enqueue(() => {
    useLedger.setState(({ entries }) => ({
      entries: [
        ...entries.filter((entry) => entry.id !== id || !isFor(entry, arrival.memberId)),
        arrival,
      ],
    }));
    return Promise.resolve();
  });
}
