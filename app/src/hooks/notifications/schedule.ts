// Keeps the device's notifications in step with the server's list.
import { serverNow } from '~/lib/clock';
import { api } from '~/lib/http/api';
import { i18n } from '~/lib/i18n';
import { useInstallation } from '~/lib/push/installation';
import { useLedger } from '~/store/notifications';
import { useCredentials } from '~/store/credentials';
import { useSettings } from '~/store/settings';
import { messageFor, toggleOf } from './kinds';
import { isShown, planSchedule, type Plan } from './plan';
import type { PushKind, PushMessage, PushService } from '~/lib/push/push-service';
import { pushService } from '~/lib/push/service';

/** Empty at launch, so the first sync restores whatever the system dropped in a force stop. */
const scheduledSinceLaunch = new Map<string, string>();
let lastChange = Promise.resolve();
let latestSync = 0;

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

async function saveToken(push: PushService, memberId: string): Promise<void> {
  if (useInstallation.getState().tokenSavedFor === memberId) return;
  await api('PUT /settings', { pushToken: await push.getToken() });
  useInstallation.setState({ tokenSavedFor: memberId });
}

/** Rejects if the server cannot be asked, and the schedule then stays as it was. */
export async function syncSchedule(): Promise<void> {
  const push = await pushService();
  if ((await push.getPermission()) !== 'granted') return cancelWaiting(() => true);
  const memberId = useCredentials.getState().user?.id;
  if (!memberId) return;

  const sync = ++latestSync;
  const { items } = await api('POST /notifications/sync', {});
  await enqueue(async () => {
    if (sync !== latestSync) return;
    const { entries } = useLedger.getState();
    await carryOut(push, planSchedule(entries, items.filter(isTurnedOn), serverNow()));
  });
  if (sync === latestSync) await saveToken(push, memberId);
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

/** Needs no connection, so a toggle that is turned off holds at once. */
export function cancelTurnedOff(): Promise<void> {
  return cancelWaiting((entry) => !isTurnedOn(entry));
}

/** The ids of what was shown stay, so that signing in again repeats nothing. */
export function clearSchedule(): Promise<void> {
  latestSync += 1;
  useInstallation.setState({ tokenSavedFor: null });
  void cancelWaiting(() => true);
  return enqueue((push) => push.clear());
}

/** The system can be late, and the day until the next Pulse counts from the real moment. */
export function noteArrival({ id, kind }: PushMessage): Promise<void> {
  const arrival = { id, kind, at: serverNow(), shown: true };
  return enqueue(() => {
    useLedger.setState(({ entries }) => ({
      entries: [...entries.filter((entry) => entry.id !== id), arrival],
    }));
    return Promise.resolve();
  });
}
