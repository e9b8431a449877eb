import { StyleSheet } from 'react-native';
import { palettes, type Colors } from './palette';
import { useTheme } from './provider';

/** Makes a style sheet for each palette, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(palettes.light));
  const dark = StyleSheet.create(describe(palettes.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
