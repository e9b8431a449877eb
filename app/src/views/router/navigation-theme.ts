import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Theme } from '~/lib/theme';

/** React Navigation has a font stack of its own for the web. `System` is the one that Text uses. */
const webFonts: NavigationTheme['fonts'] = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '400' },
  bold: { fontFamily: 'System', fontWeight: '700' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

export function navigationTheme({ dark, colors }: Theme): NavigationTheme {
  const base = dark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: { ...base.colors, background: colors.page, primary: colors.primary },
    fonts: Platform.OS === 'web' ? webFonts : base.fonts,
  };
}
