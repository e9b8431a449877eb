import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { accentFor, useTheme } from '~/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  /** Null for someone who is not named. */
  handle: string | null;
  size?: number;
}

const firstLetter = /[\p{L}\p{N}]\p{M}{0,2}/u;

/** A member's first letter on a disc. Decoration only: the handle beside it names them. */
export function Avatar({ handle, size = 32 }: Props): ReactNode {
  const { colors } = useTheme();
  const accent = accentFor(handle ?? '');
  const letter = handle?.match(firstLetter)?.[0].toUpperCase();
  const backgroundColor = colors[letter ? (`${accent}Tint` as const) : 'sunken'];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      {letter ? (
        <Text
          bold
          color={accent}
          allowFontScaling={false}
          style={{ fontSize: size * 0.52, lineHeight: size }}
        >
          {letter}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
