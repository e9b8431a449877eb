import type { Stop } from './listeners';

/** Hears what the browser's other tabs store. A null key stands for anything. */
export function onStoredElsewhere(listener: (key: string | null) => void): Stop {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('storage', ({ key }) => listener(key), { signal });
  // A page that Back brings out of the browser's memory has heard nothing while it was there.
  window.addEventListener('pageshow', ({ persisted }) => persisted && listener(null), { signal });
  return () => listening.abort();
}
