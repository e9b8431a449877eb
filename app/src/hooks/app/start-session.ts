import { createQueryClient } from '~/hooks/cache/query-client';
import { keepCacheStored, restoreCache } from '~/hooks/cache/stored-cache';
import type { Events } from '~/hooks/events';
import { sessionsByClient, type Session } from '~/hooks/session';
import { TopicCache } from '~/hooks/topics/cache';
import { authorize } from '~/lib/http/bearer';
import { createEmitter, stopAll, type Stop } from '~/lib/listeners';
import { runLive } from '~/lib/live';
import { hideToast } from '~/lib/toast';
import { isSignedIn, noteTokenRefused, useCredentials } from '~/store/credentials';
import { useOnboarding } from '~/store/onboarding';
import { subjects } from './subjects';

interface RunningSession {
  session: Session;
  /** Resolves once the stored cache is in the query client. */
  ready: Promise<Session>;
  end: Stop;
}

/** Gives calls and the socket the present token, and runs what only a signed-in member needs. */
function connectAccount(session: Session): Stop {
  const { token, ended } = useCredentials.getState();
  // A refused token is still sent, or a guest's view of a list would replace the member's.
  const stops = token ? [authorize(token, noteTokenRefused)] : [];
  if (!ended) stops.push(runLive());
  // Not before Onboarding is done, since a tapped notification opens a screen.
  if (isSignedIn() && useOnboarding.getState().done)
    stops.push(...subjects.flatMap(({ memberEffects }) => memberEffects?.(session) ?? []));
  return stopAll(stops);
}

/** A read that is on its way was sent as a guest or with the refused token, so it starts again. */
async function reloadEverything({ queryClient }: Session): Promise<void> {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/** Signing in, as a guest or after the token was refused, keeps the session and its screens. */
function followSignIn(session: Session): Stop {
  let connectedAs = useCredentials.getState();
  let disconnect = connectAccount(session);
  const reconnect = (): void => {
    connectedAs = useCredentials.getState();
    disconnect();
    disconnect = connectAccount(session);
  };
  return stopAll([
    useOnboarding.subscribe(reconnect),
    useCredentials.subscribe((now) => {
      if (now.token === connectedAs.token && now.ended === connectedAs.ended) return;
      reconnect();
      if (isSignedIn(now)) void reloadEverything(session);
    }),
    () => disconnect(),
  ]);
}

/** Makes an account's query client and starts every effect. `end` undoes both. */
export function startSession({ restore }: { restore: boolean }): RunningSession {
  const queryClient = createQueryClient(subjects.flatMap(({ cached = [] }) => cached));
  const events = createEmitter<Events>();
  const topics = new TopicCache(queryClient, events);
  const session: Session = { queryClient, events, topics, ended: false };
  sessionsByClient.set(queryClient, session);

  const stops = subjects.flatMap(({ effects }) => effects?.(session) ?? []);
  const connect = (): Session => {
    if (!session.ended) stops.push(keepCacheStored(session), followSignIn(session));
    return session;
  };

  return {
    session,
    ready: restore ? restoreCache(queryClient).then(connect) : Promise.resolve(connect()),
    end() {
      session.ended = true;
      stopAll(stops)();
      queryClient.clear();
      // Its Undo or View would act for an account that has gone.
      hideToast();
    },
  };
}
