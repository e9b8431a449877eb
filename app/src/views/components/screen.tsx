import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '~/lib/theme';
import { Column } from './column';
import { OfflineBanner } from './offline-banner';
import { useKeptFocus } from './use-kept-focus';

/** The room that content must leave for the home bar. A tab bar has left it already. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The page under a header: shows the Offline banner, and shrinks to clear the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [height, setHeight] = useState(windowHeight);
  const page = useKeptFocus();
  return (
    <View
      ref={page}
      style={styles.page}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // Whatever is above the page: a header, and for a sheet the gap over it too.
        keyboardVerticalOffset={windowHeight - tabBarHeight - height}
        style={[styles.fill, { paddingLeft: left, paddingRight: right }]}
      >
        <OfflineBanner />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScrollScreenProps {
  children: ReactNode;
  /** No padding or gaps, for rows that run from edge to edge. */
  flush?: boolean;
  /** Stays above the scrolling content. */
  top?: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A Screen whose content scrolls in the centred column. */
export function ScrollScreen({ children, flush, top, ref }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space.lg;
  return (
    <Screen>
      {top}
      <ScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      >
        <Column style={!flush && styles.padded}>{children}</Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  padded: { padding: space.sm, gap: space.sm },
}));
