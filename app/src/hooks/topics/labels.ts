import { categoryIdSchema, categoryNames, type Topic } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';

/** A category that is newer than the app goes by its id. */
export function categoryLabel(t: TFunction, id: string): string {
  const known = categoryIdSchema.safeParse(id).data;
  return known ? t(categoryNames[known]) : id;
}

export function formatLabel(t: TFunction, format: Topic['format']): string {
  return { standard: t('Standard'), debate: t('Debate'), battle: t('Battle') }[format];
}

/** A, B, C… by an option's position. */
export function optionLetter(position: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + position);
}
