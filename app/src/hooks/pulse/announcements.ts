import type { Stop } from '~/lib/listeners';
import { onLiveMessage } from '~/lib/live';
import { navigationRef } from '~/lib/nav/navigation-ref';

/**
 * Every phone learns of a question in the same instant, so each waits a random while before asking
 * for it. The few that are looking at Pulse go first.
 */
export function crowdDelayMs(): number {
  const looking = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Pulse';
  return Math.random() * (looking ? 1_500 : 10_000);
}

/** Calls back soon after a question is published, moved or withdrawn. */
export function onPulseAnnounced(listener: () => void): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopListening = onLiveMessage('pulse', () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      listener();
    }, crowdDelayMs());
  });
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
