import type { Topic } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';

interface QuestionType {
  label: (t: TFunction) => string;
  /** What an option is to a screen reader. */
  role: 'radio' | 'checkbox';
  /** A ballot can hold several options, so shares are of participants and can pass 100 together. */
  takesSeveral: boolean;
  prompt: (t: TFunction, counts: { chosen: number; max: number }) => string;
  /** The selection after a tap on an option. It can be over the limit, which the ballot refuses. */
  afterTap: (chosen: readonly string[], optionId: string) => string[];
}

/** All that the app does differently by a question's type. */
export const questionTypes: Record<Topic['type'], QuestionType> = {
  single: {
    label: (t) => t('Single choice'),
    role: 'radio',
    takesSeveral: false,
    prompt: (t) => t('Choose one'),
    afterTap: (_, optionId) => [optionId],
  },
  multi: {
    label: (t) => t('Multiple choice'),
    role: 'checkbox',
    takesSeveral: true,
    prompt: (t, { chosen, max }) => t('{{chosen}} of {{max}} chosen', { chosen, max }),
    afterTap: (chosen, optionId) =>
      chosen.includes(optionId) ? chosen.filter((id) => id !== optionId) : [...chosen, optionId],
  },
};
