import type { Topic } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';

export function formatLabel(t: TFunction, format: Topic['format']): string {
  return { standard: t('Standard'), debate: t('Debate'), battle: t('Battle') }[format];
}

/** A, B, C… by an option's position. */
export function optionLetter(position: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + position);
}
