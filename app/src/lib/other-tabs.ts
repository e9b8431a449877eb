import type { Stop } from './listeners';

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function onStoredElsewhere(_listener: (key: string | null) => void): Stop {
  return () => undefined;
}
