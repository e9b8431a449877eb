import { limits } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../select';

const hour = 60;
const day = 24 * hour;

const durations = [
  limits.durationMinutes.min,
  ...[2, 3, 6, 12].map((hours) => hours * hour),
  ...[1, 2, 3, 5, 7, 14].map((days) => days * day),
  limits.durationMinutes.max,
];

interface Props {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function DurationField({ minutes, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  // An imported question may have a duration that is not on offer.
  const offered = [...new Set([...durations, minutes])].sort((a, b) => a - b);
  const choices = offered.map((duration) => ({
    value: String(duration),
    label:
      duration % day > 0
        ? t('{{count}} hours', { count: Math.round((duration / hour) * 100) / 100 })
        : t('{{count}} days', { count: duration / day }),
  }));
  return (
    <Select
      label={t('Closes after')}
      choices={choices}
      value={String(minutes)}
      onChange={(value) => onChange(Number(value))}
    />
  );
}
