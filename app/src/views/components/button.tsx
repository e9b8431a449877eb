import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { requireConnection } from '~/hooks/session/sign-in-gate';
import { useOnline } from '~/lib/connectivity';
import { radius, space, touchTarget, useTheme, type ColorName } from '~/lib/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Look {
  text: ColorName;
  fill?: ColorName;
  pressed: ColorName;
  edge?: ColorName;
}

const looks = {
  primary: { text: 'onPrimary', fill: 'primary', pressed: 'primaryPressed' },
  secondary: { text: 'primaryText', fill: 'surface', pressed: 'tint', edge: 'outline' },
  plain: { text: 'primaryText', pressed: 'tint' },
  destructive: { text: 'danger', fill: 'surface', pressed: 'sunken', edge: 'danger' },
} satisfies Record<string, Look>;

const unavailable: Look = { text: 'textMuted', fill: 'sunken', pressed: 'skeleton' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof looks;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** It writes to the server. Offline it reads "Connect to vote", and a tap only says so. */
  writes?: boolean;
  /** For a screen reader, where `label` alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,
  writes,
  'aria-label': spokenLabel,
  style,
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const online = useOnline();
  const cutOff = writes && !online && !busy;
  const look: Look = cutOff || disabled ? unavailable : looks[kind];
  const shownIcon = cutOff ? 'cloud-offline-outline' : icon;

  return (
    <Pressable
      role="button"
      aria-label={cutOff ? undefined : spokenLabel}
      aria-busy={busy}
      disabled={!cutOff && (disabled || busy)}
      onPress={() => (cutOff ? requireConnection(onPress) : onPress())}
      style={({ pressed }) => [
        styles.button,
        small && styles.small,
        look.fill && { backgroundColor: colors[look.fill] },
        look.edge && { borderWidth: 1, borderColor: colors[look.edge] },
        pressed && { backgroundColor: colors[look.pressed] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[look.text]} />}
      {!busy && shownIcon && <Icon name={shownIcon} color={look.text} size={small ? 18 : 20} />}
      <Text bold center size={small ? 'secondary' : 'body'} color={look.text}>
        {cutOff ? t('Connect to vote') : label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  small: { minHeight: touchTarget, paddingHorizontal: space.md, gap: space.xs },
});
