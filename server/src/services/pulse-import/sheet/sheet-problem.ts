/** What is wrong, and with which row of the spreadsheet. */
export interface Problem {
  row: number | 'file';
  message: string;
}

/** A problem that leaves the rest of the file unread. */
export class UnusableSheet extends Error {
  constructor(
    message: string,
    readonly row: Problem['row'] = 'file',
  ) {
    super(message);
  }
}
