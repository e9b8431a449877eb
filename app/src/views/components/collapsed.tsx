import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Collapse, CollapseReason } from '~/hooks/collapsing';
import { space, touchTarget } from '~/lib/theme';
import { Card } from './card';
import { EmptyState } from './empty-state';
import { PressableRow } from './full-row';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const icons: Record<CollapseReason, IconName> = {
  reported: 'flag-outline',
  blocked: 'ban-outline',
  muted: 'eye-off-outline',
};

function reasonText(t: TFunction, reason: CollapseReason): string {
  return {
    reported: t('You reported this'),
    blocked: t('From someone you blocked'),
    muted: t('Hidden by your filters'),
  }[reason];
}

/** One line in place of a comment or a card. A tap shows what it stands for. */
export function CollapsedRow({ reason, show }: Collapse): ReactNode {
  const { t } = useTranslation();
  return (
    <PressableRow onPress={show} style={styles.row}>
      <View style={styles.reason}>
        <Icon name={icons[reason]} size={18} color="textMuted" />
        <Text color="textMuted">{reasonText(t, reason)}</Text>
      </View>
      <Text bold size="secondary" color="primaryText">
        {t('Show')}
      </Text>
    </PressableRow>
  );
}

export function CollapsedCard(collapse: Collapse): ReactNode {
  return (
    <Card flush>
      <CollapsedRow {...collapse} />
    </Card>
  );
}

/** In place of a topic that has the screen to itself. */
export function CollapsedTopic({ reason, show }: Collapse): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icons[reason]}
      title={reasonText(t, reason)}
      hint={t('This topic is collapsed for you only.')}
      action={{ label: t('Show'), kind: 'secondary', onPress: show }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  reason: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.sm },
});
