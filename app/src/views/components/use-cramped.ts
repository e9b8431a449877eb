import { useWindowDimensions } from 'react-native';
import { useTheme } from '~/lib/theme';

/** The narrowest window, at normal text size, that holds a label between an icon and a value. */
const leastWidth = 240;

/** Text is so large for the window that words would break unless rows give up their ornaments. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (useTheme().textScale * fontScale) < leastWidth;
}
