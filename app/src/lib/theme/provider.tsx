import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSettings } from '~/store/settings';
import { palettes, type Colors } from './palette';

export interface Theme {
  colors: Colors;
  dark: boolean;
  /** The app's own "larger text". The system's text size multiplies it. */
  textScale: number;
  /** Text is so large, by either setting, that side-by-side layouts should stack. */
  stacked: boolean;
  /** The app's setting or the system's. */
  reduceMotion: boolean;
}

const largeTextScale = 1.3;

const ThemeContext = createContext<Theme | null>(null);

function useSystemReduceMotion(): boolean {
  const [reduced, setReduced] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme();
  const systemReduceMotion = useSystemReduceMotion();
  const { fontScale } = useWindowDimensions();
  const dark = useSettings(({ theme }) => (theme === 'system' ? systemScheme : theme) === 'dark');
  const textScale = useSettings(({ largeText }) => (largeText ? largeTextScale : 1));
  const reduceMotion = useSettings((settings) => settings.reduceMotion) || systemReduceMotion;
  const stacked = textScale * fontScale >= largeTextScale;

  const theme = useMemo(
    () => ({ colors: palettes[dark ? 'dark' : 'light'], dark, textScale, stacked, reduceMotion }),
    [dark, textScale, stacked, reduceMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it');
  return theme;
}
