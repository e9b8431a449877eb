/** The server's only source of time. */
export interface Clock {
  now: () => Date;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function shifted(time: Date, milliseconds: number): Date {
  return new Date(time.getTime() + milliseconds);
}

/**
 * The machine's time, but never running backwards, so that what has closed or expired stays so. After
 * a step back it runs at half speed until the machine catches up. A step of over a day is followed,
 * since it corrects a clock that was plainly wrong.
 */
export function steadyClock(
  machineMs = (): number => Date.now(),
  elapsedMs = (): number => performance.now(),
): Clock {
  let last = { time: machineMs(), elapsed: elapsedMs() };
  return {
    now: () => {
      const [machine, elapsed] = [machineMs(), elapsedMs()];
      const slowed = last.time + (elapsed - last.elapsed) / 2;
      last = { time: slowed - machine > DAY ? machine : Math.max(machine, slowed), elapsed };
      return new Date(last.time);
    },
  };
}
