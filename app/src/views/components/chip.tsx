import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles, touchTarget } from '~/lib/theme';
import { Checkable } from './checkable';
import { Icon } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'tab';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Orange when chosen, grey otherwise. */
export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  disabled,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Checkable
      role={role}
      checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        selected && styles.selected,
        pressed && (selected ? styles.selectedPressed : styles.pressed),
        style,
      ]}
    >
      {role === 'checkbox' && selected && <Icon name="checkmark" size={16} color="onPrimary" />}
      <Text
        size="secondary"
        bold
        center
        color={selected ? 'onPrimary' : disabled ? 'textMuted' : 'text'}
      >
        {label}
      </Text>
    </Checkable>
  );
}

/** A pill with a cross. A tap anywhere on it removes it. */
export function RemovableChip({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={t('Remove {{name}}', { name: label })}
      onPress={onRemove}
      style={styles.pillTarget}
    >
      {({ pressed }) => (
        <View style={[styles.pill, pressed && styles.selectedPressed]}>
          <Text size="secondary" color="onPrimary">
            {label}
          </Text>
          <Icon name="close" size={16} color="onPrimary" />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.sunken,
  },
  pressed: { backgroundColor: colors.skeleton },
  selected: { backgroundColor: colors.primary },
  selectedPressed: { backgroundColor: colors.primaryPressed },
  pillTarget: { minHeight: touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
