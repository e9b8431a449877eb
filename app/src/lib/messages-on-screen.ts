// Which errors a screen is showing, so that a refusal that none shows can be told in a toast.
import type { Stop } from './listeners';

const shown = new Set<{ message: string; inFront: () => boolean }>();

export function noteOnScreen(message: string, inFront: () => boolean): Stop {
  const entry = { message, inFront };
  shown.add(entry);
  return () => void shown.delete(entry);
}

export function isOnScreen(message: string): boolean {
  return [...shown].some((entry) => entry.message === message && entry.inFront());
}
