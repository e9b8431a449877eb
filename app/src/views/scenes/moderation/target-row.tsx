import { isolated, type QueueItem } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles, touchTarget } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Checkable } from '~/views/components/checkable';
import { FullRow } from '~/views/components/full-row';
import { Icon } from '~/views/components/icon';
import { MemberLink } from '~/views/components/moderation/member-link';
import { TargetButtons } from '~/views/components/moderation/target-buttons';
import { TargetFacts } from '~/views/components/moderation/target-text';
import { Text } from '~/views/components/text';
import { ReportSummary } from './report-summary';
import { InThread } from './thread';

interface Props {
  item: QueueItem;
  /** Given in the queue, whose rows can be selected. */
  tick?: { checked: boolean; onPress: () => void };
}

export function TargetRow({ item, tick }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { target, heldWords } = item;
  const { author } = target;

  return (
    <FullRow role="article" style={[styles.row, tick?.checked && styles.selected]}>
      <View style={styles.top}>
        <MemberLink member={author} />
        {tick && (
          <Checkable
            {...tick}
            role="checkbox"
            aria-label={t('Select')}
            style={({ pressed }) => [styles.tick, pressed && styles.pressed]}
          >
            <Icon
              name={tick.checked ? 'checkbox' : 'square-outline'}
              size={24}
              color={tick.checked ? 'primaryText' : 'textMuted'}
            />
          </Checkable>
        )}
      </View>
      <TargetFacts target={target} />
      <InThread item={item} />
      {heldWords.length > 0 && (
        <Text bold size="secondary">
          {t('Held for: {{words}}. Dismiss publishes it.', {
            words: heldWords.map(isolated).join(' · '),
          })}
        </Text>
      )}
      <ReportSummary item={item} />
      <TargetButtons target={target} queued={!!tick}>
        {author?.role === 'member' && (
          <Button
            small
            kind="destructive"
            label={author.status === 'suspended' ? t('Change suspension') : t('Suspend user')}
            onPress={() => navigation.navigate('Suspend', { userIds: author.id })}
          />
        )}
      </TargetButtons>
    </FullRow>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingTop: space.xs },
  selected: { backgroundColor: colors.tint },
  top: {
    minHeight: touchTarget,
    marginBottom: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: {
    width: touchTarget,
    height: touchTarget,
    marginEnd: -space.sm,
    borderRadius: touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.sunken },
}));
