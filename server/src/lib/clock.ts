/** The server's only source of time. */
export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function shifted(time: Date, milliseconds: number): Date {
  return new Date(time.getTime() + milliseconds);
}
