import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '~/lib/theme';
import { logoStrokes } from '~/lib/theme/logo';

const size = 34;

/** The app's icon with its colours swapped, to stand on the header. */
export function Logo(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden testID="logo">
      <Svg width={size} height={size} viewBox="-35 -35 70 70">
        <Rect x={-35} y={-35} width={70} height={70} rx={16} fill={colors.onChrome} />
        {logoStrokes.map(({ d, width }) => (
          <Path
            key={d}
            d={d}
            fill="none"
            stroke={colors.chrome}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
