import { Readable } from 'node:stream';
import Papa from 'papaparse';

export type CsvRow = (string | number)[];

/** What a spreadsheet would run, in either width. Papa's own pattern misses text with a line break. */
const formula = /^[=+\-@\t\r＝＋－＠]/;

function lines(rows: CsvRow[]): string {
  // Quoted wherever a spreadsheet in some language would start a new cell.
  const quotes = (value: unknown): boolean => /[;\t]/.test(String(value));
  return `${Papa.unparse(rows, { escapeFormulae: formula, quotes })}\r\n`;
}

/** With a byte-order mark, without which Excel does not read it as UTF-8. */
export function csvStream(
  header: CsvRow,
  batches: Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>,
): Readable {
  async function* text(): AsyncGenerator<string> {
    yield Papa.BYTE_ORDER_MARK + lines([header]);
    for await (const rows of batches) if (rows.length > 0) yield lines(rows);
  }
  return Readable.from(text(), { objectMode: false });
}

/** Writes times as 2030-01-31 09:00, which is Sweden's way and which every spreadsheet reads. */
export function localTimes(timeZone: string): (time: Date | string) => string {
  const style = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (time) => style.format(new Date(time));
}
