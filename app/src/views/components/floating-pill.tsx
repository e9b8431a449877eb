import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, touchTarget } from '~/lib/theme';
import { Button, type ButtonProps } from './button';

/** Offers what is new. It floats over the top of its parent, so that no row moves until it is tapped. */
export function FloatingPill(
  props: Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'icon'>,
): ReactNode {
  return (
    <View aria-live="polite" style={styles.place}>
      <Button small icon="arrow-up" {...props} style={styles.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: space.sm, maxWidth: '90%', alignSelf: 'center', zIndex: 1 },
  pill: {
    borderRadius: touchTarget,
    paddingHorizontal: space.lg,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
});
