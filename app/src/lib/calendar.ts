// Days and times of day are the device's own. Instants are epoch ms.
import type { TFunction } from 'i18next';
import moment from 'moment';

const slotMinutes = 30;
const usualHour = 9;

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function startOfDay(time: number | string): number {
  return moment(time).startOf('day').valueOf();
}

/** The start of each of `count` days from `time`'s own on. */
export function daysFrom(time: number, count: number): number[] {
  return Array.from({ length: count }, (_, days) =>
    moment(startOfDay(time)).add(days, 'days').valueOf(),
  );
}

/** Every half hour of a day, which a change of the clocks makes 46 or 50. */
export function slotsOf(day: number): number[] {
  const slots = [];
  for (const slot = moment(day); slot.isSame(day, 'day'); slot.add(slotMinutes, 'minutes'))
    slots.push(slot.valueOf());
  return slots;
}

/** The time that a new question for `day` starts out with. */
export function morningOf(day: number): number {
  return moment(day).hour(usualHour).valueOf();
}

/** `time`'s time of day on another day, or that day's first slot to come if it has passed. */
export function movedToDay(time: number, day: number, now: number): number {
  const [hour, minute] = [moment(time).hour(), moment(time).minute()];
  const moved = moment(day).set({ hour, minute }).valueOf();
  return moved > now ? moved : (slotsOf(day).find((slot) => slot > now) ?? moved);
}

export function timeLabel(time: number | string): string {
  return moment(time).format('LT');
}

/** "Today", "Tomorrow" or "Fri, Jan 8", and with its year if that is in doubt. */
export function dayLabel(t: TFunction, time: number | string, now: number): string {
  const [today, tomorrow] = daysFrom(now, 2);
  const day = startOfDay(time);
  if (day === today) return t('Today');
  if (Math.abs(moment(day).diff(now, 'months')) >= 6) return moment(day).format('ll');
  return day === tomorrow ? t('Tomorrow') : moment(day).format(t('ddd, MMM D'));
}

export function dayAndTimeLabel(t: TFunction, time: number | string, now: number): string {
  return t('{{day}} at {{time}}', { day: dayLabel(t, time, now), time: timeLabel(time) });
}
