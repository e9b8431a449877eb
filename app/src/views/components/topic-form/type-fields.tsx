import { limits, topicTypes } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { effectiveType } from '~/hooks/publishing/draft';
import { questionTypes } from '~/hooks/topics/question-types';
import type { Draft } from '~/store/topic-draft';
import { Field } from '../field';
import { Segments } from '../segments';

interface Props {
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
}

/** The type and, for multi-choice, how many options one voter may tick. */
export function TypeFields({ draft, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const type = effectiveType(draft);
  const optionCount = draft.options.length;
  const limitChoices = draft.options
    .map((_, index) => String(index + 1))
    .slice(limits.options.min - 1)
    .map((value) => ({ value, label: value }));

  return (
    <>
      <Field label={t('Type')}>
        <Segments
          role="radio"
          label={t('Type')}
          choices={topicTypes.map((value) => ({
            value,
            label: questionTypes[value].label(t),
            disabled: effectiveType({ ...draft, type: value }) !== value,
          }))}
          value={type}
          onChange={(chosen) => onChange({ type: chosen })}
        />
      </Field>
      {questionTypes[type].takesSeveral && (
        <Field label={t('Most choices per voter')}>
          <Segments
            role="radio"
            label={t('Most choices per voter')}
            choices={limitChoices}
            value={String(Math.min(draft.maxChoices ?? optionCount, optionCount))}
            onChange={(limit) => onChange({ maxChoices: Number(limit) })}
          />
        </Field>
      )}
    </>
  );
}
