import { useSyncExternalStore } from 'react';
import { createListeners } from './listeners';

const tickMs = 1000;

let offset = 0;
let lastTick = 0;
let ticker: ReturnType<typeof setInterval> | undefined;
const watchers = new Set<() => void>();
const corrections = createListeners<number>();

/** Hears how far the server's clock is ahead of the device's, whenever a reply changes that. */
export const onClockCorrected = corrections.add;

function tick(): void {
  lastTick = serverNow();
  watchers.forEach((watcher) => watcher());
}

/** The server's time in epoch ms, however wrong the device's clock is. */
export function serverNow(): number {
  return Date.now() + offset;
}

/**
 * The server read its clock at some moment between `askedAt` and now, which bounds the offset.
 * Moving it only as far as those bounds demand means that a slow reply cannot skew it.
 */
export function noteServerTime(serverTime: number, askedAt: number): void {
  const corrected = Math.min(Math.max(offset, serverTime - Date.now()), serverTime - askedAt);
  if (corrected === offset) return;
  setClockOffset(corrected);
  corrections.emit(corrected);
}

export function setClockOffset(ms: number): void {
  offset = ms;
  tick();
}

function watch(watcher: () => void): () => void {
  watchers.add(watcher);
  ticker ??= setInterval(tick, tickMs);
  return () => {
    watchers.delete(watcher);
    if (watchers.size > 0) return;
    clearInterval(ticker);
    ticker = undefined;
  };
}

/** Holds still between ticks, because React needs two reads within one render to agree. */
function steadyNow(): number {
  if (Math.abs(serverNow() - lastTick) > tickMs) lastTick = serverNow();
  return lastTick;
}

/** Reads the shared clock each second, and renders again only when the reading changes. */
export function useClock<Reading extends string | number | boolean | null>(
  read: (now: number) => Reading,
): Reading {
  return useSyncExternalStore(watch, () => read(steadyNow()));
}
