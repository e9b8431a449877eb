import type { Settings } from '@live-topic-voting/contract';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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

interface Props {
  settings: Pick<Settings, 'theme' | 'largeText' | 'reduceMotion'>;
  children: ReactNode;
}

export function ThemeProvider({ settings, children }: Props): ReactNode {
  const systemScheme = useColorScheme();
  const systemReduceMotion = useSystemReduceMotion();
  const { fontScale } = useWindowDimensions();
  const dark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  const textScale = settings.largeText ? largeTextScale : 1;
  const reduceMotion = settings.reduceMotion || systemReduceMotion;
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
