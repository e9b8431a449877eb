// Release 1.0.0 stored direction overrides and stacked marks, so text is made safe where it is shown.
import { clipMarks } from './characters';
import { cleanLine } from './text';

const rightToLeft =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
/** An isolate that nothing inside it can break out of, such as `isolated` makes. */
const closedIsolate = String.raw`\u200E\u2068[^\u202A-\u202E\u2066-\u2069\p{Cc}\u2029]*\u2069`;
const closedIsolates = new RegExp(closedIsolate, 'gu');
const otherDirectionControls = new RegExp(
  String.raw`(${closedIsolate})|[\u202A-\u202E\u2066-\u2069]`,
  'gu',
);

/** Text with no override that could run on past it, and no more marks than a letter may take. */
export function displayable(text: string): string {
  return clipMarks(text).replace(otherDirectionControls, '$1');
}

/** A member's text, to be put into a sentence that runs left to right. */
export function isolated(text: string): string {
  if (!rightToLeft.test(text.replace(closedIsolates, ''))) return displayable(text);
  // The first mark keeps the sentence's direction: browsers look inside an isolate to choose it.
  return `\u200E\u2068${cleanLine(text)}\u2069`;
}

/** Whether a letter carries enough marks to reach into the next row, unless its own row clips it. */
export const hasTallStack = (text: string): boolean => /(?:\p{M}\p{Cf}*){4}/u.test(text);
