import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { themedStyles, touchTarget, type ColorName } from '~/lib/theme';
import { Icon, type IconName } from './icon';

interface Props {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primaryText',
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} size={22} color={disabled ? 'skeleton' : color} />
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // See-through, because it sits on the header as well as on cards.
  pressed: { backgroundColor: `${colors.outline}44` },
}));
