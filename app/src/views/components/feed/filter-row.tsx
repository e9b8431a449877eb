import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useCategoryChoices } from '~/hooks/categories';
import type { FeedFilters } from '~/hooks/feed/filters';
import { space, useTheme } from '~/lib/theme';
import { categoryLook } from '../topic/category';
import { FilterChip } from './filter-chip';

interface Props {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
}

/** "Not voted yet", "My interests" and every category, my interests first, on one line that scrolls. */
export function FilterRow({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { reduceMotion } = useTheme();
  const { categoryId, interests = false, unvoted = false } = filters;
  const categories = useCategoryChoices([categoryId]);

  // A card's category can choose a chip that is out of sight.
  const scroller = useRef<ScrollView>(null);
  const centres = useRef(new Map<string | undefined, number>());
  const width = useRef(0);
  const noteCentre = (id: string, { nativeEvent: { layout } }: LayoutChangeEvent): void =>
    void centres.current.set(id, layout.x + layout.width / 2);
  useEffect(() => {
    const x = Math.max(0, (centres.current.get(categoryId) ?? 0) - width.current / 2);
    scroller.current?.scrollTo({ x, animated: !reduceMotion });
  }, [categoryId, reduceMotion]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
    >
      <View role="group" aria-label={t('Filters')} style={styles.row}>
        <FilterChip
          label={t('Not voted yet')}
          icon="ellipse-outline"
          checked={unvoted}
          onPress={() => onChange({ ...filters, unvoted: !unvoted })}
        />
        <FilterChip
          label={t('My interests')}
          icon="heart-outline"
          checked={interests}
          onPress={() => onChange({ unvoted, interests: !interests })}
        />
        {categories.map(({ id, label }) => (
          <FilterChip
            key={id}
            label={label}
            icon={categoryLook(id).icon}
            iconColor={categoryLook(id).accent}
            checked={id === categoryId}
            onPress={() => onChange({ unvoted, categoryId: id === categoryId ? undefined : id })}
            onLayout={(event) => noteCentre(id, event)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
});
