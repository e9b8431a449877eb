import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles, useTheme, type ColorName } from '~/lib/theme';
import { Text } from '../text';

const discSize = 30;

/** A Battle's colours belong to its sides, not to my pick or the leader. */
export function sideColor(position: number): ColorName {
  return position === 0 ? 'battleA' : 'battleB';
}

/** Side by side with "vs" between them, or one above the other when text is large. */
export function BattleSides({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { stacked } = useTheme();
  const styles = useStyles();
  if (stacked) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {children}
      <View aria-hidden style={styles.disc}>
        <Text size="meta" bold color="surface" allowFontScaling={false}>
          {t('vs')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  disc: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: discSize,
    height: discSize,
    margin: -discSize / 2,
    borderRadius: discSize / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
