import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '~/lib/theme';

const litMs = 300;

/** Shades its parent for a moment when `value` changes. A run of changes holds it lit, so it never strobes. */
export function ChangeFlash({ value }: { value: number }): ReactNode {
  const { colors, reduceMotion } = useTheme();
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), litMs);
    return () => clearTimeout(timer);
  }, [value]);
  if (reduceMotion) return null;

  const lit = settled !== value;
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          // Grey, since the orange tint marks my own vote.
          backgroundColor: colors.sunken,
          opacity: lit ? 0.6 : 0,
          transitionProperty: 'opacity',
          transitionDuration: lit ? 120 : 600,
        },
      ]}
    />
  );
}
