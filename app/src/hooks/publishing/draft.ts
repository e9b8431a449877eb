import {
  fieldErrors,
  limits,
  newTopicSchema,
  textLength,
  type NewTopic,
  type PublishedTopic,
} from '@live-topic-voting/contract';
import moment from 'moment';
import { shallow } from 'zustand/shallow';
import { questionTypes } from '~/hooks/topics/question-types';
import type { Draft, DraftOption } from '~/store/topic-draft';
import { hasLineBreak, linesOfList, type PastedLine } from './pasted-options';

const isFilled = ({ label }: DraftOption): boolean => textLength(label) > 0;

export function hasWriting({ title, description, options }: Draft): boolean {
  return textLength(title + description) > 0 || options.some(isFilled);
}

export function effectiveType({ type, format }: Draft): Draft['type'] {
  return format === 'battle' ? 'single' : type;
}

export function nextOptionKey(options: DraftOption[]): number {
  return Math.max(-1, ...options.map(({ key }) => key)) + 1;
}

export function moveOption(options: DraftOption[], from: number, to: number): DraftOption[] {
  const moved = [...options];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

/** A row whose list marker was taken off as it was pasted. */
export type UnmarkedRow = DraftOption & PastedLine;

/** Puts text in a row. Several lines become several rows, in place of the blank ones. */
export function writeOption(
  options: DraftOption[],
  key: number,
  text: string,
): { options: DraftOption[]; leftOut: number; unmarked: UnmarkedRow[] } {
  const [first, ...more] = hasLineBreak(text) ? linesOfList(text) : [{ label: text, whole: text }];
  const label = first?.label ?? '';
  const written = options.map((option) => (option.key === key ? { key, label } : option));
  if (!first || more.length === 0) return { options: written, leftOut: 0, unmarked: [] };

  const kept = written.filter(isFilled);
  const firstKey = nextOptionKey(options);
  const added = more
    .slice(0, limits.options.max - kept.length)
    .map((line, index) => ({ ...line, key: firstKey + index }));
  const rows = added.map((row) => ({ key: row.key, label: row.label }));
  kept.splice(kept.findIndex((option) => option.key === key) + 1, 0, ...rows);
  return {
    options: kept,
    leftOut: more.length - added.length,
    unmarked: [{ ...first, key }, ...added].filter((row) => row.label !== row.whole),
  };
}

/** Puts the markers back on the rows that have not been edited since. */
export function withMarkers(options: DraftOption[], unmarked: UnmarkedRow[]): DraftOption[] {
  return options.map((option) => {
    const row = unmarked.find(({ key, label }) => key === option.key && label === option.label);
    return row ? { key: row.key, label: row.whole } : option;
  });
}

/** Errors are untranslated, by field. An option's is under `option:<its key>`. */
export function checkDraft(
  draft: Draft,
  defaultCategory: string,
): { topic?: NewTopic; errors: Record<string, string> } {
  const filled = draft.options.filter(isFilled);
  const type = effectiveType(draft);
  const limit = Math.min(draft.maxChoices ?? Infinity, filled.length);
  const { data, error } = newTopicSchema.safeParse({
    ...draft,
    type,
    categoryId: draft.categoryId ?? defaultCategory,
    description: textLength(draft.description) > 0 ? draft.description : undefined,
    options: filled.map(({ label }) => label),
    maxChoices:
      questionTypes[type].takesSeveral && filled.length >= limits.options.min ? limit : undefined,
  });
  const errors = Object.entries(error ? fieldErrors(error) : {}).map(
    ([path, message]): [string, string] => [
      path.replace(/^options\.(\d+)$/, (_, index) => `option:${filled[Number(index)]?.key}`),
      message,
    ],
  );
  return { topic: data, errors: Object.fromEntries(errors) };
}

/** Whether publishing the draft as it stands would make this same topic. */
export function isDraftOf(draft: Draft, published: PublishedTopic): boolean {
  const { topic } = checkDraft(draft, published.categoryId);
  if (!topic) return false;
  const { options, durationMinutes, description = null, maxChoices = 1, ...plain } = topic;
  const asked = { ...plain, description, maxChoices };
  return (
    Object.entries(asked).every(
      ([field, value]) => published[field as keyof typeof asked] === value,
    ) &&
    shallow(
      options,
      published.options.map(({ label }) => label),
    ) &&
    moment(published.closesAt).diff(published.opensAt, 'minutes') === durationMinutes
  );
}
