import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { noteOnScreen } from '~/lib/messages-on-screen';
import { space } from '~/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  /** Already translated. With none, nothing is drawn. */
  message: string | null | undefined;
  tone?: 'error' | 'note';
  id?: string;
}

/** An error or a note beside what it is about. Screen readers hear it as it appears. */
export function InlineMessage({ message, tone = 'error', id }: Props): ReactNode {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  useEffect(
    () => (message ? noteOnScreen(message, () => navigation?.isFocused() ?? true) : undefined),
    [message, navigation],
  );
  if (!message) return null;

  const color = tone === 'error' ? 'danger' : 'info';
  return (
    <View id={id} role="alert" style={styles.row}>
      <Icon
        name={tone === 'error' ? 'alert-circle' : 'information-circle'}
        size={18}
        color={color}
      />
      <Text size="secondary" color={color}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.xs } });
