import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '~/lib/theme';
import { optionLetter } from '~/hooks/topics/labels';
import { Icon } from '../icon';
import { Text } from '../text';

/** An option's letter, or a tick for my pick. */
export const OptionDisc = memo(function OptionDisc({
  position,
  mine,
}: {
  position: number;
  mine?: boolean;
}): ReactNode {
  const { colors, textScale } = useTheme();
  const size = Math.round(26 * textScale * useWindowDimensions().fontScale);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: mine ? colors.primary : colors.sunken,
      }}
    >
      {mine ? (
        <Icon name="checkmark-sharp" size={size * 0.65} color="onPrimary" />
      ) : (
        <Text size="meta" bold color="textMuted">
          {optionLetter(position)}
        </Text>
      )}
    </View>
  );
});
