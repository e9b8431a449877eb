import { MINUTE } from '~/lib/clock';
import type { Cell } from './tables';

const minutesInDay = 24 * 60;

/** A date or time cell's text with one spelling of digits, case and spaces. Too long a one is cut. */
export function plainText({ text }: Cell): string {
  return text.slice(0, 100).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
}

/** Rounded, because a spreadsheet keeps 08:30 as a fraction that may fall just short of it. */
export function minutesOf(moment: Date): number {
  return Math.round(moment.getTime() / MINUTE);
}

const clockTime =
  /^(?<before>午前|午後)?(?<hour>\d{1,2})(?:[:.h時]?(?<minute>\d\d|(?<=時)\d|半)分?(?::[0-5]\d(?:\.0+)?|\d\d?秒)?|時)?(?:(?<after>[ap])\.?m\.?|h|hrs?)?$/;

/** Minutes after midnight, from 18:30, 6:30 PM, 6:30 p. m., 18.30, 18h30 or 午後6時半. */
export function parseClockTime(text: string): number | undefined {
  const parts = clockTime.exec(text.replaceAll(' ', ''))?.groups;
  if (!parts) return undefined;
  const [hour, minute] = [Number(parts.hour), Number(parts.minute?.replace('半', '30') ?? 0)];
  const half = parts.before ?? parts.after;
  if (hour > (half ? 12 : 23) || minute > 59) return undefined;
  const afternoon = half === 'p' || half === '午後';
  return (half ? (hour % 12) + (afternoon ? 12 : 0) : hour) * 60 + minute;
}

/** A time cell that has lost its format shows a fraction of a day, such as 0.375 for 09:00. */
function parseFraction(text: string): number | undefined {
  if (!/^0[.,]\d*[1-9]$/.test(text)) return undefined;
  const minutes = Math.round(Number(text.replace(',', '.')) * minutesInDay);
  return minutes % 5 === 0 && minutes < minutesInDay ? minutes : undefined;
}

/** Minutes after midnight. */
export function readTime(cell: Cell): number | undefined {
  if (cell.moment) return ((minutesOf(cell.moment) % minutesInDay) + minutesInDay) % minutesInDay;
  const text = plainText(cell);
  return parseFraction(text) ?? parseClockTime(text);
}
