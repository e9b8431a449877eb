import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '~/lib/theme';
import { Column } from '../column';

/** The white strip that stays above a list and holds what chooses it. */
export function ControlsBand({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Column>{children}</Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
