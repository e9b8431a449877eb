import { cleanLine, textLength } from '@live-topic-voting/contract';

const lineBreak = /\r\n|[\n\r\u2028\u2029]/;

// A marker that could be part of the option, as in "-5 °C" or "1.5 litres", needs a space after it.
const bullet = /^(?:([•◦▪‣●○■□・])\s*|([-*+–—])\s+)(?:\[[ xX]\]\s+)?/;
const numbering = /^(?:\(?(\d{1,2})[.)]\s+|([0-9０-９]{1,2})[．）、](?![0-9０-９])\s*|([①-⑳])\s*)/;
// A capital and a full stop may be an initial, as in "A. Lincoln".
const lettering = /^(?:\(?([a-zA-Z])\)|([a-z])\.)\s+/;

/** Each kind of marker, and whether `mark` is the one that a list of that kind has at `index`. */
const markerKinds: [RegExp, (mark: string, index: number, first?: string) => boolean][] = [
  [bullet, (mark, _, first) => mark === first],
  [numbering, (mark, index) => Number(mark.normalize('NFKC')) === index + 1],
  [lettering, (mark, index) => mark.toLowerCase() === String.fromCharCode(97 + index)],
];

export interface PastedLine {
  label: string;
  /** With its marker, if that was taken off. */
  whole: string;
}

const isVisible = (line: string): boolean => textLength(line) > 0;

export function hasLineBreak(text: string): boolean {
  return lineBreak.test(text);
}

/** The marker that every line has, and has text after. */
function sharedMarker(lines: string[]): RegExp | undefined {
  return markerKinds.find(([marker, belongs]) => {
    const marks = lines.map((line) => marker.exec(line)?.slice(1).join(''));
    const inOrder = marks.every((mark, index) => !!mark && belongs(mark, index, marks[0]));
    return inOrder && lines.every((line) => isVisible(line.replace(marker, '')));
  })?.[0];
}

/** A pasted list's lines. Markers go only if bullets are all alike, or numbers or letters run in order. */
export function linesOfList(text: string): PastedLine[] {
  const lines = text.split(lineBreak).map(cleanLine).filter(isVisible);
  const marker = lines.length > 1 && sharedMarker(lines);
  return lines.map((whole) => ({ whole, label: marker ? whole.replace(marker, '') : whole }));
}
