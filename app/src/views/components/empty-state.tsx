import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon?: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: Props): ReactNode {
  return (
    <View style={styles.state}>
      {icon && <Icon name={icon} size={44} color="outline" />}
      <Text heading center size="subheading">
        {title}
      </Text>
      {!!hint && (
        <Text center color="textMuted">
          {hint}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingVertical: 56, paddingHorizontal: space.xl },
  action: { marginTop: space.md, minWidth: 160 },
});
