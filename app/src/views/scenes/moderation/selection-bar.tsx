import type { QueueItem } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDecide } from '~/hooks/moderation/decide';
import { space, themedStyles } from '~/lib/theme';
import { useActionSheet } from '~/views/components/action-sheet';
import { Button, type ButtonProps } from '~/views/components/button';
import { Column } from '~/views/components/column';
import { IconButton } from '~/views/components/icon-button';
import { InlineMessage } from '~/views/components/inline-message';
import { WrappingRow } from '~/views/components/moderation/wrapping-row';
import { useBottomInset } from '~/views/components/screen';
import { Text } from '~/views/components/text';
import { useCramped } from '~/views/components/use-cramped';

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
  const showSheet = useActionSheet();
  const cramped = useCramped();
  const { run, busy, sending, problem } = useDecide();
  const authorIds = new Set(
    selected.flatMap(({ target: { author } }) => (author?.role === 'member' ? author.id : [])),
  );

  const decide = (action: 'hide' | 'dismiss'): void =>
    run(selected.map(({ targetType, targetId }) => ({ action, targetType, targetId })));
  const decisions = (['hide', 'dismiss'] as const).map((action) => ({
    writes: true,
    kind: action === 'hide' ? ('primary' as const) : ('secondary' as const),
    label: action === 'hide' ? t('Hide') : t('Dismiss'),
    busy: sending?.[0]?.action === action,
    disabled: busy && sending?.[0]?.action !== action,
    onPress: () => decide(action),
  }));
  const suspension: ButtonProps = {
    kind: 'destructive',
    label: t('Suspend {{count, number}} authors', { count: authorIds.size }),
    onPress: () => navigation.navigate('Suspend', { userIds: [...authorIds].join() }),
  };
  const actions = authorIds.size > 0 ? [...decisions, suspension] : decisions;
  const selectAll = onSelectAll && { label: t('Select all'), onPress: onSelectAll };
  const title = t('{{count, number}} selected', { count: selected.length });

  return (
    <View
      role="toolbar"
      aria-label={t('Selection')}
      style={[styles.bar, { paddingBottom: useBottomInset() }]}
    >
      <Column>
        <View style={styles.top}>
          <IconButton icon="close" label={t('Clear selection')} onPress={onClear} />
          <Text bold aria-live="polite" style={styles.grows}>
            {title}
          </Text>
          {/* Under large text the buttons would leave no room for the list. */}
          {cramped ? (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('More actions')}
              disabled={busy}
              onPress={() => showSheet(title, selectAll ? [selectAll, ...actions] : actions)}
            />
          ) : (
            selectAll && <Button small kind="plain" {...selectAll} />
          )}
        </View>
        <InlineMessage message={problem} />
        {!cramped && (
          <WrappingRow style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.kind} small {...action} style={styles.grows} />
            ))}
          </WrappingRow>
        )}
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
  actions: { paddingBottom: space.sm },
  grows: { flexGrow: 1 },
}));
