import type { QueueItem } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDecide } from '~/hooks/moderation/decide';
import { space, themedStyles } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Column } from '~/views/components/column';
import { IconButton } from '~/views/components/icon-button';
import { InlineMessage } from '~/views/components/inline-message';
import { WrappingRow } from '~/views/components/moderation/wrapping-row';
import { useBottomInset } from '~/views/components/screen';
import { Text } from '~/views/components/text';

interface Props {
  selected: QueueItem[];
  /** Left out when there is nothing more to select. */
  onSelectAll?: () => void;
  onClear: () => void;
}

export function SelectionBar({ selected, onSelectAll, onClear }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { run, busy, sending, problem } = useDecide();
  const authorIds = new Set(
    selected.flatMap(({ target: { author } }) => (author?.role === 'member' ? author.id : [])),
  );

  const button = (action: 'hide' | 'dismiss', label: string): ReactNode => (
    <Button
      writes
      small
      kind={action === 'hide' ? 'primary' : 'secondary'}
      label={label}
      busy={sending?.[0]?.action === action}
      disabled={busy && sending?.[0]?.action !== action}
      onPress={() =>
        run(selected.map(({ targetType, targetId }) => ({ action, targetType, targetId })))
      }
      style={styles.grows}
    />
  );

  return (
    <View
      role="toolbar"
      aria-label={t('Selection')}
      style={[styles.bar, { paddingBottom: useBottomInset() + space.sm }]}
    >
      <Column>
        <View style={styles.top}>
          <IconButton icon="close" label={t('Clear selection')} onPress={onClear} />
          <Text bold aria-live="polite" style={styles.grows}>
            {t('{{count, number}} selected', { count: selected.length })}
          </Text>
          {onSelectAll && (
            <Button small kind="plain" label={t('Select all')} onPress={onSelectAll} />
          )}
        </View>
        <InlineMessage message={problem} />
        <WrappingRow>
          {button('hide', t('Hide'))}
          {button('dismiss', t('Dismiss'))}
          {authorIds.size > 0 && (
            <Button
              small
              kind="destructive"
              label={t('Suspend {{count, number}} authors', { count: authorIds.size })}
              onPress={() => navigation.navigate('Suspend', { userIds: [...authorIds].join() })}
              style={styles.grows}
            />
          )}
        </WrappingRow>
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingHorizontal: space.sm,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  grows: { flexGrow: 1 },
}));
