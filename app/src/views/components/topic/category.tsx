import type { StarterCategoryId } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCategoryLabel } from '~/hooks/categories';
import {
  accentFor,
  radius,
  space,
  themedStyles,
  touchTarget,
  useTheme,
  type Accent,
} from '~/lib/theme';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

interface Look {
  icon: IconName;
  accent: Accent;
}

const looks = new Map<string, Look>(
  Object.entries({
    food: { icon: 'restaurant', accent: 'orange' },
    life: { icon: 'sunny', accent: 'gold' },
    school: { icon: 'school', accent: 'blue' },
    tech: { icon: 'hardware-chip', accent: 'teal' },
    games: { icon: 'game-controller', accent: 'purple' },
    music: { icon: 'musical-notes', accent: 'pink' },
    film: { icon: 'film', accent: 'red' },
    sports: { icon: 'football', accent: 'green' },
    travel: { icon: 'airplane', accent: 'teal' },
    nature: { icon: 'paw', accent: 'green' },
    style: { icon: 'shirt', accent: 'purple' },
    society: { icon: 'people', accent: 'blue' },
  } satisfies Record<StarterCategoryId, Look>),
);

/** A community's own category gets a tag, in an accent that its id decides. */
export function categoryLook(id: string): Look {
  return looks.get(id) ?? { icon: 'pricetag', accent: accentFor(id) };
}

interface Props {
  id: string;
  /** Makes it a button, for narrowing a list to this category. */
  onPress?: (id: string) => void;
}

/** A category's icon and name. */
export function Category({ id, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, accent } = categoryLook(id);
  const name = useCategoryLabel(id);
  const label = (
    <>
      <View style={[styles.tile, { backgroundColor: colors[`${accent}Tint`] }]}>
        <Icon name={icon} size={15} color={accent} />
      </View>
      <Text size="secondary" bold color={accent}>
        {name}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.category}>{label}</View>;
  return (
    <Pressable
      role="button"
      aria-label={t('Show only {{category}}', { category: name })}
      onPress={() => onPress(id)}
      style={({ pressed }) => [styles.category, styles.button, pressed && styles.pressed]}
    >
      {label}
    </Pressable>
  );
}

const tileSize = 24;

const useStyles = themedStyles((colors) => ({
  category: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingEnd: space.xs,
  },
  tile: {
    width: tileSize,
    height: tileSize,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The target reaches past the line, so that a card is as high with the button as without it.
  button: {
    minHeight: touchTarget,
    marginVertical: (tileSize - touchTarget) / 2,
    paddingVertical: (touchTarget - tileSize) / 2,
    marginStart: -space.xs,
    paddingStart: space.xs,
    borderRadius: radius.card,
  },
  pressed: { backgroundColor: colors.sunken },
}));
