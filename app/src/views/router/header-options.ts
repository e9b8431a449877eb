import { fontSizes, useTheme } from '~/lib/theme';
import { useCramped } from '~/views/components/use-cramped';

interface HeaderOptions {
  headerStyle: { backgroundColor: string };
  headerTintColor: string;
  headerTitleAlign: 'center' | 'left';
  headerTitleStyle: { fontSize: number; fontWeight: '700' };
  headerShadowVisible: boolean;
}

/** The orange header, for the stack and the tabs alike. */
export function useHeaderOptions(): HeaderOptions {
  const { colors } = useTheme();
  const cramped = useCramped();
  return {
    headerStyle: { backgroundColor: colors.chrome },
    headerTintColor: colors.onChrome,
    // Centred, a long title would run into the back arrow.
    headerTitleAlign: cramped ? 'left' : 'center',
    headerTitleStyle: { fontSize: fontSizes.title, fontWeight: '700' },
    headerShadowVisible: false,
  };
}
