import { limits, sheetMessages, type DateOrder } from '@live-topic-voting/contract';
import { serialToDate } from 'hucre';
import { Temporal } from 'temporal-polyfill';
import { MINUTE } from '~/lib/clock';
import type { Cell } from './tables';
import { minutesOf, parseClockTime, plainText } from './times';

type Day = Temporal.PlainDate;
type Order = DateOrder | 'ymd';
const orders: Order[] = ['dmy', 'mdy', 'ymd'];

/** The day that a cell names if the column is written in each order, and a time if it has one. */
interface Readings {
  days: Partial<Record<Order, Day>>;
  minutes?: number;
}

const inAnyOrder = (day: Day | undefined): Readings['days'] => ({ dmy: day, mdy: day, ymd: day });

/** A date with no year is the first that is less than this long ago, as a reused file's would be. */
const yearlessLookBack = { days: 60 };

function dayFrom(today: Day, year: number | undefined, month = 0, day = 0): Day | undefined {
  if (year === undefined) {
    const earliest = today.subtract(yearlessLookBack);
    const isBefore = month * 100 + day < earliest.month * 100 + earliest.day;
    return dayFrom(today, earliest.year + (isBefore ? 1 : 0), month, day);
  }
  if (year < 100) {
    const ahead = 2000 + year - today.year;
    const isNear = ahead >= -1 && ahead <= limits.sheet.yearsAhead;
    return isNear ? dayFrom(today, 2000 + year, month, day) : undefined;
  }
  try {
    return new Temporal.PlainDate(year, month, day);
  } catch {
    return undefined;
  }
}

const monthByPrefix = new Map(
  ['en', 'es'].flatMap((language) => {
    const names = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, index): [string, number] => [
      names.format(Date.UTC(2000, index)).slice(0, 3).toLowerCase(),
      index + 1,
    ]);
  }),
);

/** The last, because "mar" before it is a Spanish Tuesday. */
function monthNamedIn(text: string): number | undefined {
  const words = text.match(/\p{L}{3,}/gu) ?? [];
  return words.map((word) => monthByPrefix.get(word.slice(0, 3))).findLast(Boolean);
}

const reiwaYearZero = 2018;

function daysSpelled(spelled: string, today: Day): Readings['days'] {
  const text = spelled
    .replace(/^(?:令和|r) ?(\d+)/, (_, year) => String(reiwaYearZero + Number(year)))
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = text.match(/\d+/g)?.map(Number) ?? [];
  const [a = 0, b, c] = numbers;
  if (numbers.length > 3) return {};

  const month = c === undefined ? monthNamedIn(text) : undefined;
  if (month) return inAnyOrder(a > 31 ? dayFrom(today, a, month, b) : dayFrom(today, b, month, a));
  if (c !== undefined && (a > 31 || text.includes('年')))
    return inAnyOrder(dayFrom(today, a, b, c));
  if (text.includes('月') && text.includes('日')) return inAnyOrder(dayFrom(today, c, a, b));
  return {
    dmy: dayFrom(today, c, b, a),
    mdy: dayFrom(today, c, a, b),
    ymd: c === undefined ? undefined : dayFrom(today, a, b, c),
  };
}

function readingsOfMoment(moment: Date, today: Day): Readings {
  const at = new Date(minutesOf(moment) * MINUTE);
  const day = dayFrom(today, at.getUTCFullYear(), at.getUTCMonth() + 1, at.getUTCDate());
  return { days: inAnyOrder(day), minutes: at.getUTCHours() * 60 + at.getUTCMinutes() };
}

const trailingTime = /(?:午[前後] ?\d|(?<!\d)\d{1,2}(?:[:時]| ?[ap]\.? ?m\b)).*$/;

function readingsOf(cell: Cell, today: Day): Readings {
  if (cell.moment) return readingsOfMoment(cell.moment, today);
  const text = plainText(cell);
  // A date cell that has lost its format shows a count of days.
  if (/^\d{5}([.,]\d+)?$/.test(text))
    return readingsOfMoment(serialToDate(Number(text.replace(',', '.'))), today);

  const time = trailingTime.exec(text);
  const minutes = time ? parseClockTime(time[0]) : undefined;
  if (time && minutes === undefined) return { days: {} };
  return { days: daysSpelled(text.slice(0, time?.index), today), minutes };
}

/** Has a day, or else a problem. */
export interface ReadDate {
  day?: Day;
  minutes?: number;
  problem?: string;
}

/**
 * Reads a column of dates together, since one that can only be day-first settles the rest.
 * `chosen` is heeded only where the dates themselves leave it open.
 */
export function readDates(cells: Cell[], today: Day, chosen?: DateOrder): ReadDate[] {
  const column = cells.map((cell) => readingsOf(cell, today));
  const readable = column.filter(({ days }) => orders.some((order) => days[order]));
  const fitting = orders.filter((order) => readable.every(({ days }) => days[order]));
  const possible = chosen && fitting.includes(chosen) ? [chosen] : fitting;

  return column.map(({ days, minutes }): ReadDate => {
    if (!orders.some((order) => days[order])) return { problem: sheetMessages.date };
    const [day, ...others] = (possible.length > 0 ? possible : orders).map((order) => days[order]);
    if (day && others.every((other) => other?.equals(day))) return { day, minutes };
    return { problem: sheetMessages[possible.length > 0 ? 'dateOrder' : 'mixedDateOrders'] };
  });
}
