import {
  fieldErrors,
  limits,
  newTopicSchema,
  textLength,
  type CategoryId,
  type NewTopic,
} from '@live-topic-voting/contract';
import { questionTypes } from '~/hooks/topics/question-types';
import type { Draft, DraftOption } from '~/store/topic-draft';
import { hasLineBreak, optionsInList } from './pasted-options';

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

/** Puts text in a row. Several lines become several rows, in place of the blank ones. */
export function writeOption(
  options: DraftOption[],
  key: number,
  text: string,
): { options: DraftOption[]; leftOut: number } {
  const [label = '', ...more] = hasLineBreak(text) ? optionsInList(text) : [text];
  const written = options.map((option) => (option.key === key ? { key, label } : option));
  if (more.length === 0) return { options: written, leftOut: 0 };

  const kept = written.filter(isFilled);
  const firstKey = nextOptionKey(options);
  const added = more
    .slice(0, limits.options.max - kept.length)
    .map((line, index) => ({ key: firstKey + index, label: line }));
  kept.splice(kept.findIndex((option) => option.key === key) + 1, 0, ...added);
  return { options: kept, leftOut: more.length - added.length };
}

/** Errors are untranslated, by field. An option's is under `option:<its key>`. */
export function checkDraft(
  draft: Draft,
  defaultCategory: CategoryId,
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
