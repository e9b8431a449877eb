// From a file's bytes to its cells. Nothing here knows what the columns mean.
import { limits, sheetMessages } from '@live-topic-voting/contract';
import { CsvError, parse } from 'csv-parse/sync';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import { dateToSerial, readXlsx, type CellValue, type Sheet } from 'hucre';
import { format } from 'numfmt';
import Papa from 'papaparse';
import { decodeText } from './encoding';
import { UnusableSheet } from './sheet-problem';

export interface Cell {
  /** As the spreadsheet shows it, so that 007, 50% and 10:30 stay as they were typed. */
  text: string;
  /** What a workbook's date or time cell holds, in the UTC fields. */
  moment?: Date;
}

/** Empty rows are kept, so that rows have the numbers that the spreadsheet shows. */
export type Table = Cell[][];

function textTable(text: string): Table {
  // Papa guesses well, but misreads mixed line ends and a space before a quoted cell.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: true }).meta;
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    }).map((row) => row.map((cell) => ({ text: cell.trim() })));
  } catch (error) {
    if (!(error instanceof CsvError) || error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    throw new UnusableSheet(sheetMessages.unclosedQuote, Number(error.records) + 1);
  }
}

function workbookCell(value: CellValue, pattern: string | undefined): Cell {
  const shown = (plain: string, serial: unknown): string =>
    format(pattern ?? plain, serial, { throws: false }).trim();
  if (value instanceof Date)
    return { text: shown('yyyy-mm-dd', dateToSerial(value)), moment: value };
  return { text: typeof value === 'string' ? value.trim() : shown('General', value ?? '') };
}

function sheetTable({ rows, cells }: Sheet): Table {
  return rows.map((values, row) =>
    values.map((value, column) =>
      workbookCell(value, cells?.get(`${row},${column}`)?.style?.numFmt),
    ),
  );
}

const deflateMaxRatio = 1032;

/** Adds up the sizes that the archive declares, to which the reader then holds each part. */
function unpackedBytes(archive: Buffer): number {
  let total = 0;
  const count = ({ originalSize, size }: UnzipFileInfo): false => {
    total += originalSize || size * deflateMaxRatio;
    return false;
  };
  unzipSync(archive, { filter: count });
  return total;
}

/** One stray cell far outside this would make millions of empty ones. */
const usedRange = 'A1:BZ10000';

async function workbookTables(archive: Buffer): Promise<Table[]> {
  if (unpackedBytes(archive) > limits.sheet.unpackedBytes)
    throw new UnusableSheet(sheetMessages.unpacksTooLarge);
  const { sheets } = await readXlsx(archive, { readStyles: true, range: usedRange });
  return sheets.filter(({ hidden, veryHidden }) => !hidden && !veryHidden).map(sheetTable);
}

/** How a zip archive begins, and how an old or locked workbook does, which is refused as one. */
const workbookSignatures = ['504b0304', 'd0cf11e0'];

export async function tablesIn(bytes: Buffer, timeZone: string): Promise<Table[]> {
  try {
    const isWorkbook = workbookSignatures.includes(bytes.toString('hex', 0, 4));
    return isWorkbook
      ? await workbookTables(bytes)
      : [textTable(await decodeText(bytes, timeZone))];
  } catch (error) {
    throw error instanceof UnusableSheet ? error : new UnusableSheet(sheetMessages.unreadable);
  }
}
