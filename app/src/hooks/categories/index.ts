import { starterCategories, usualCategory, type Category } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFreshCommunity } from '~/hooks/community';
import { useCommunity } from '~/store/community';
import { useSettings } from '~/store/settings';

export interface LabelledCategory extends Category {
  label: string;
}

/** A starter category is translated until it is renamed. Any other name shows as it was typed. */
function labelled(t: TFunction, category: Category): LabelledCategory {
  const { id, name } = category;
  const isStarter = starterCategories.some((starter) => starter.id === id && starter.name === name);
  return { ...category, label: isStarter ? t(name) : name };
}

/** In the owners' order, with the retired ones last. */
export function useAllCategories(): LabelledCategory[] {
  const { t } = useTranslation();
  return useCommunity(({ categories }) => categories).map((category) => labelled(t, category));
}

/** Those on offer, and any retired one that is `chosen`, so that the choice can be seen and undone. */
export function useOfferedCategories(
  chosen: (string | null | undefined)[] = [],
): LabelledCategory[] {
  return useAllCategories().filter(({ id, retired }) => !retired || chosen.includes(id));
}

/** The same, with the member's interests first. */
export function useCategoryChoices(chosen?: (string | null | undefined)[]): LabelledCategory[] {
  const interests = useSettings((settings) => settings.interests);
  const offered = useOfferedCategories(chosen);
  const liked = interests.flatMap((id) => offered.find((category) => category.id === id) ?? []);
  return [...new Set([...liked, ...offered])];
}

/** What a new topic starts with: the member's first interest, or else the usual one. */
export function useDefaultCategoryId(): string {
  const interests = useSettings((settings) => settings.interests);
  const offered = useOfferedCategories();
  const liked = interests.find((id) => offered.some((category) => category.id === id));
  return liked ?? usualCategory(offered)?.id ?? '';
}

/** Asks the server about one that this device has not heard of yet. */
export function useCategoryLabel(id: string): string {
  const { t } = useTranslation();
  const category = useCommunity(({ categories }) => categories.find((known) => known.id === id));
  useFreshCommunity(!category);
  return category ? labelled(t, category).label : t('Category');
}
