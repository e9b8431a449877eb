import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

/** One small fact about a topic, after its icon. */
export const Fact = memo(function Fact({
  icon,
  children,
}: {
  icon: IconName;
  children: string;
}): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={15} color="textMuted" />
      <Text size="secondary" color="textMuted" tabular>
        {children}
      </Text>
    </View>
  );
});

export function Facts({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.facts}>{children}</View>;
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  fact: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs },
});
