import { create } from 'zustand';
import { sendAbandonedSignOuts } from '~/hooks/account/sign-outs';
import type { Session } from '~/hooks/session';
import { followAppState } from '~/lib/app-state';
import { onClockCorrected, setClockOffset } from '~/lib/clock';
import { watchConnectivity } from '~/lib/connectivity';
import { speak } from '~/lib/i18n';
import { stopAll, type Stop } from '~/lib/listeners';
import { readStores } from '~/store/all-stores';
import { expireSetAsideDrafts, followOtherTabs } from '~/store/change-account';
import { useClockOffset } from '~/store/clock-offset';
import { useCredentials } from '~/store/credentials';
import { useSettings } from '~/store/settings';
import { startSession } from './start-session';

interface Current {
  /** Undefined until the stores and the stored cache have been read. */
  session?: Session;
  /** Counts the sessions since launch. */
  generation: number;
}

export const useCurrentSession = create<Current>(() => ({ generation: 0 }));

function show(session: Session): void {
  if (!session.ended)
    useCurrentSession.setState(({ generation }) => ({ session, generation: generation + 1 }));
}

/** One session after another: a new one whenever a member leaves. */
function runSessions(): Stop {
  let ownerId = useCredentials.getState().user?.id;
  let running = startSession({ restore: true });
  void running.ready.then(show);
  return stopAll([
    useCredentials.subscribe(({ user }) => {
      const hasLeft = ownerId !== undefined && ownerId !== user?.id;
      ownerId = user?.id;
      if (!hasLeft) return;
      running.session.events.emit('memberLeft');
      running.end();
      running = startSession({ restore: false });
      show(running.session);
    }),
    () => running.end(),
    () => useCurrentSession.setState({ session: undefined }),
  ]);
}

function followLanguage(): Stop {
  speak(useSettings.getState().language);
  return useSettings.subscribe(
    ({ language }, before) => language !== before.language && speak(language),
  );
}

function keepClockOffset(): Stop {
  setClockOffset(useClockOffset.getState().ms);
  return onClockCorrected((ms) => useClockOffset.setState({ ms }));
}

/** Starts everything that runs outside a screen. Nothing does so on import. */
export function startApp(): Stop {
  let stopped = false;
  followAppState();
  const stops = [watchConnectivity(), followOtherTabs(), () => void (stopped = true)];
  void readStores().then(() => {
    if (stopped) return;
    expireSetAsideDrafts();
    stops.push(followLanguage(), keepClockOffset(), sendAbandonedSignOuts(), runSessions());
  });
  return stopAll(stops);
}
