import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { foldOption } from '../rules/folding';
import { categoryIdSchema } from './category';
import { boundedArray, lineSchema, paragraphSchema } from './common';
import { topicFormats, topicTypes } from './topic';

const labelsSchema = z
  .array(lineSchema(limits.optionLabel, fieldMessages.optionLabel))
  .min(limits.options.min, fieldMessages.tooFewOptions)
  .superRefine((labels, context) => {
    const seen = new Set<string>();
    labels.map(foldOption).forEach((label, position) => {
      if (seen.has(label))
        context.addIssue({
          code: 'custom',
          path: [position],
          message: fieldMessages.repeatedOption,
        });
      seen.add(label);
    });
  });

/** The Create form and the body of `POST /topics`. */
export const newTopicSchema = z
  .object({
    title: lineSchema(limits.title, fieldMessages.title),
    description: paragraphSchema(limits.description, fieldMessages.description).nullish(),
    categoryId: categoryIdSchema,
    type: z.enum(topicTypes),
    format: z.enum(topicFormats).default('standard'),
    options: boundedArray(labelsSchema, limits.options.max, fieldMessages.tooManyOptions),
    /** Left out, a multi-choice topic allows every option. */
    maxChoices: z.int().optional(),
    /** A duration, not a time, so that delay or a wrong clock cannot push it out of range. */
    durationMinutes: z
      .int(fieldMessages.duration)
      .min(limits.durationMinutes.min, fieldMessages.duration)
      .max(limits.durationMinutes.max, fieldMessages.duration),
  })
  .superRefine(({ type, format, options, maxChoices }, context) => {
    const refuse = (field: string, message: string): void => {
      context.addIssue({ code: 'custom', path: [field], message });
    };
    if (format === 'battle' && options.length > 2) refuse('options', fieldMessages.battleOptions);
    if (format === 'battle' && type === 'multi') refuse('type', fieldMessages.battleType);
    if (maxChoices === undefined) return;
    if (type === 'single' && maxChoices !== 1) refuse('maxChoices', fieldMessages.singleMaxChoices);
    if (type === 'multi' && (maxChoices < 2 || maxChoices > options.length)) {
      refuse('maxChoices', fieldMessages.multiMaxChoices);
    }
  });

export type NewTopicInput = z.input<typeof newTopicSchema>;
export type NewTopic = z.output<typeof newTopicSchema>;
