import { fontSizes, type Theme } from '~/lib/theme';

interface HeaderOptions {
  headerStyle: { backgroundColor: string };
  headerTintColor: string;
  headerTitleAlign: 'center';
  headerTitleStyle: { fontSize: number; fontWeight: '700' };
  headerShadowVisible: boolean;
}

/** The orange header, for the stack and the tabs alike. */
export function headerOptions({ colors }: Theme): HeaderOptions {
  return {
    headerStyle: { backgroundColor: colors.chrome },
    headerTintColor: colors.onChrome,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontSize: fontSizes.title, fontWeight: '700' },
    headerShadowVisible: false,
  };
}
