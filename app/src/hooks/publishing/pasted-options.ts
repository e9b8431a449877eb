import { cleanLine, textLength } from '@live-topic-voting/contract';

const lineBreak = /\r\n|[\n\r\u2028\u2029]/;

// A marker that could be part of the option, as in "-5 °C" or "1.5 litres", needs a space after it.
const bullet = /^(?:[•◦▪‣●○■□・]\s*|[-*+–—](?:\s+|$))(?:\[[ xX]\]\s+)?/;
const numbering = /^(?:\(?\d{1,2}[.)](?:\s+|$)|[0-9０-９]{1,2}[．）、](?![0-9０-９])\s*|[①-⑳]\s*)/;
const lettering = /^\(?([a-z])[.)]\s+/i;

export function hasLineBreak(text: string): boolean {
  return lineBreak.test(text);
}

/** Letters are markers only if they run a, b, c…, unlike the initial in "J. K. Rowling". */
function isLettered(lines: string[]): boolean {
  return lines.every(
    (line, index) => lettering.exec(line)?.[1]?.toLowerCase() === String.fromCharCode(97 + index),
  );
}

/** The options in a pasted list, without its bullets, numbering and blank lines. */
export function optionsInList(text: string): string[] {
  const isVisible = (line: string): boolean => textLength(line) > 0;
  const lines = text.split(lineBreak).map(cleanLine).filter(isVisible);
  const lettered = lines.length > 1 && isLettered(lines);
  return lines
    .map((line) => line.replace(lettered ? lettering : bullet.test(line) ? bullet : numbering, ''))
    .filter(isVisible);
}
