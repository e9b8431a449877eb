import { isDeepStrictEqual } from 'node:util';
import type { Outcome } from './replay-question';
import type { Question, SurveyResult } from './survey-file';

export function matches({ expected }: Question, { reply, tally }: Outcome): boolean {
  return isDeepStrictEqual(reply, expected) && isDeepStrictEqual(tally, expected);
}

/** A table of what was expected beside the last reply and the last tally. */
export function describeOutcome(question: Question, outcome: Outcome): string {
  const row = (label: string, cell: (result: SurveyResult) => string | number): string => {
    const cells = [question.expected, outcome.reply, outcome.tally].map(cell).map(String);
    const mark = new Set(cells).size > 1 ? '≠' : ' ';
    return `${mark} ${cells.map((text) => text.padStart(12)).join('')}   ${label}`;
  };
  return [
    `${question.title} (${matches(question, outcome) ? 'matches' : 'DIFFERS'})`,
    `  ${['expected', 'last reply', 'last tally'].map((text) => text.padStart(12)).join('')}`,
    ...question.options.map((label, position) =>
      row(
        label,
        ({ counts, percents }) =>
          `${counts[position] ?? '?'} ${String(percents[position] ?? '?').padStart(3)}%`,
      ),
    ),
    row('votes', ({ voteCount }) => voteCount),
    row('participants', ({ participantCount }) => participantCount),
  ].join('\n');
}

/** Counts steps on one line of a terminal, and wipes it after the last. A log gets one line. */
export function progress(label: string, total: number): () => void {
  const { stderr } = process;
  if (!stderr.isTTY) stderr.write(`${label}: ${total}\n`);
  let done = 0;
  return () => {
    done += 1;
    if (!stderr.isTTY) return;
    stderr.cursorTo(0);
    if (done < total) stderr.write(`${label}: ${done} of ${total}`);
    stderr.clearLine(1);
  };
}
