import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { space, themedStyles, touchTarget } from '~/lib/theme';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Looks disabled, and still answers a tap so that it can say why. */
  muted?: boolean;
}

/** One of the equal buttons in the row under a topic. */
export function ActionButton({ icon, label, onPress, muted }: Props): ReactNode {
  const styles = useStyles();
  const color = muted ? 'textMuted' : 'primaryText';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} size={22} color={color} />
      <Text size="secondary" center color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexGrow: 1,
    minWidth: touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.sm,
  },
  pressed: { backgroundColor: colors.tint },
}));
