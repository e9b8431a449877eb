import {
  categoryIdSchema,
  fieldErrors,
  limits,
  newTopicSchema,
  textLength,
  topicFormats,
  topicTypes,
  type CategoryId,
  type NewTopic,
} from '@live-topic-voting/contract';
import { z } from 'zod';
import { hasLineBreak, optionsInList } from './pasted-options';

/** The Create form as typed. It keeps what the chosen type or format does not use. */
export const draftSchema = z.object({
  title: z.string(),
  description: z.string(),
  /** Null until the author picks one. */
  categoryId: categoryIdSchema.nullable(),
  type: z.enum(topicTypes),
  format: z.enum(topicFormats),
  /** `key` follows a row as it moves. */
  options: z.array(z.object({ key: z.int(), label: z.string() })),
  /** Null allows every option. */
  maxChoices: z.int().nullable(),
  durationMinutes: z.int(),
  /** Set by Publish and dropped by any edit, so that only a true retry repeats it. */
  idempotencyKey: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftOption = Draft['options'][number];

export const emptyDraft: Draft = {
  title: '',
  description: '',
  categoryId: null,
  type: 'single',
  format: 'standard',
  options: [
    { key: 0, label: '' },
    { key: 1, label: '' },
  ],
  maxChoices: null,
  durationMinutes: 24 * 60,
  idempotencyKey: null,
};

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
    maxChoices: type === 'multi' && filled.length >= limits.options.min ? limit : undefined,
  });
  const errors = Object.entries(error ? fieldErrors(error) : {}).map(
    ([path, message]): [string, string] => [
      path.replace(/^options\.(\d+)$/, (_, index) => `option:${filled[Number(index)]?.key}`),
      message,
    ],
  );
  return { topic: data, errors: Object.fromEntries(errors) };
}
