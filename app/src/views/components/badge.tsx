import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type ColorName } from '~/lib/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const tones = {
  neutral: { fill: 'sunken', text: 'textMuted' },
  accent: { fill: 'tint', text: 'primaryText' },
  info: { fill: 'sunken', text: 'info' },
  warning: { fill: 'warnBg', text: 'warnText' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface Props {
  label: string;
  tone?: keyof typeof tones;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text size="meta" bold color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: radius.button,
  },
});
