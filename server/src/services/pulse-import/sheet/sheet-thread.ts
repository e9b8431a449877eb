// The worker thread that reads a file. It is bundled apart, and read-sheet.ts is its other end.
import {
  type Category,
  sheetMessages,
  type DateOrder,
  type NewTopic,
} from '@live-topic-voting/contract';
import { Temporal } from 'temporal-polyfill';
import { questionRows, type SheetRow } from './columns';
import { readDates, type ReadDate } from './dates';
import { categoryFinder, readQuestion } from './question';
import { UnusableSheet, type Problem } from './sheet-problem';
import { tablesIn } from './tables';
import { readTime } from './times';

export interface SheetOrder {
  file: Uint8Array;
  timeZone: string;
  dateOrder?: DateOrder;
  categories: Category[];
  now: Date;
}

export interface SheetQuestion {
  row: number;
  pulseAt: Date;
  draft: NewTopic;
}

export interface ReadSheet {
  questions: SheetQuestion[];
  problems: Problem[];
}

const usualMinutes = 9 * 60;

/** A time that a change of the clocks skips moves on by that change, and one that it repeats is the first. */
function readInstant(
  date: ReadDate | undefined,
  { time }: SheetRow,
  timeZone: string,
): { pulseAt?: Date; problems: string[] } {
  // A date alone reads as midnight in a workbook, so midnight needs the time column.
  const minutes = time.text ? readTime(time) : date?.minutes || usualMinutes;
  if (!date?.day || minutes === undefined) {
    const problems = [date?.problem, minutes === undefined ? sheetMessages.time : undefined];
    return { problems: problems.filter((problem) => problem !== undefined) };
  }
  const plainTime = { hour: Math.floor(minutes / 60), minute: minutes % 60 };
  const { epochMilliseconds } = date.day.toZonedDateTime({ timeZone, plainTime });
  return { pulseAt: new Date(epochMilliseconds), problems: [] };
}

function readRows(
  rows: SheetRow[],
  { timeZone, dateOrder, categories, now }: SheetOrder,
): ReadSheet {
  const today = Temporal.Instant.fromEpochMilliseconds(now.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate();
  const dateCells = rows.map(({ date }) => date);
  const dates = readDates(dateCells, today, dateOrder);
  const findCategory = categoryFinder(categories);

  const sheet: ReadSheet = { questions: [], problems: [] };
  for (const [index, cells] of rows.entries()) {
    const { row } = cells;
    const { pulseAt, problems: withTime } = readInstant(dates[index], cells, timeZone);
    const { draft, problems: withText } = readQuestion(cells, findCategory(cells.category));
    if (pulseAt && draft) sheet.questions.push({ row, pulseAt, draft });
    sheet.problems.push(...[...withTime, ...withText].map((message) => ({ row, message })));
  }
  return sheet;
}

export default async function readSheetFile(order: SheetOrder): Promise<ReadSheet> {
  try {
    const tables = await tablesIn(Buffer.from(order.file), order.timeZone);
    return readRows(questionRows(tables), order);
  } catch (error) {
    if (!(error instanceof UnusableSheet)) throw error;
    return { questions: [], problems: [{ row: error.row, message: error.message }] };
  }
}
