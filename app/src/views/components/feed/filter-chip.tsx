import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space, themedStyles, touchTarget, type ColorName } from '~/lib/theme';
import { Checkable } from '../checkable';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

interface Props extends Pick<ViewProps, 'onLayout'> {
  label: string;
  icon: IconName;
  iconColor?: ColorName;
  checked: boolean;
  onPress: () => void;
}

/** An outlined pill, lighter than the views' chips above it. When it is on, a tick replaces its icon. */
export function FilterChip({
  label,
  icon,
  iconColor = 'textMuted',
  checked,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Checkable {...props} role="checkbox" checked={checked} style={styles.target}>
      {({ pressed }) => (
        <View style={[styles.pill, checked && styles.checked, pressed && styles.pressed]}>
          <Icon
            name={checked ? 'checkmark' : icon}
            size={16}
            color={checked ? 'primaryText' : iconColor}
          />
          <Text size="secondary" color={checked ? 'primaryText' : 'text'}>
            {label}
          </Text>
        </View>
      )}
    </Checkable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: space.xxl,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.tint },
  pressed: { backgroundColor: colors.sunken },
}));
