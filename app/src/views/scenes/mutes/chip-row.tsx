import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';

export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
