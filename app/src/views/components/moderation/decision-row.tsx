import type { Decision } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUndo } from '~/hooks/moderation/decide';
import { dayAndTimeLabel } from '~/lib/calendar';
import { useClock } from '~/lib/clock';
import { space, themedStyles } from '~/lib/theme';
import { Badge } from '../badge';
import { Button } from '../button';
import { FullRow } from '../full-row';
import { InlineMessage } from '../inline-message';
import { reasonLabel } from '../report/reasons';
import { Text } from '../text';
import { MemberLink } from './member-link';
import { lengthLabel } from './suspension';
import { TargetText } from './target-text';

function titleOf(t: TFunction, decision: Decision): string {
  const { action, target, withContent, reportReasons, hours } = decision;
  const onComment = target?.targetType === 'comment';
  switch (action) {
    case 'hide':
      return t(onComment ? 'Hid a comment' : 'Hid a topic');
    case 'unhide':
      return t(onComment ? 'Restored a comment' : 'Restored a topic');
    case 'dismiss':
      return t(reportReasons.length > 0 ? 'Dismissed the reports' : 'Released a held post');
    case 'suspend': {
      const what = t(withContent ? 'Suspended a member and hid their posts' : 'Suspended a member');
      return `${what} · ${lengthLabel(t, hours)}`;
    }
    case 'unsuspend':
      return t(withContent ? 'Lifted a suspension and restored its posts' : 'Lifted a suspension');
  }
}

interface Props {
  decision: Decision;
  /** Left out on the member's own page. */
  namesMember?: boolean;
}

export function DecisionRow({ decision, namesMember }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, target, reason, reportReasons, undoneAt } = decision;
  const { run, busy, problem } = useUndo(id);
  const when = useClock((now) => dayAndTimeLabel(t, decision.createdAt, now));
  const reported = reportReasons.map((given) => reasonLabel(t, given)).join(' · ');
  const gone = t('Deleted account');

  return (
    <FullRow role="article">
      <View style={styles.top}>
        <View style={styles.heading}>
          <Text bold>{titleOf(t, decision)}</Text>
          <Text size="secondary" color="textMuted">
            {t('By {{handle}} · {{time}}', {
              handle: decision.moderatorHandle ?? gone,
              time: when,
            })}
          </Text>
        </View>
        {decision.canUndo && (
          <Button
            writes
            small
            kind="secondary"
            label={t('Undo')}
            busy={busy}
            onPress={() => run([id])}
          />
        )}
        {undoneAt && (
          <Badge
            icon="arrow-undo"
            label={t('Undone by {{handle}}', { handle: decision.undoneByHandle ?? gone })}
          />
        )}
      </View>
      {!!reason && <Text size="secondary">{t('Reason: {{reason}}', { reason })}</Text>}
      {!!reported && (
        <Text size="secondary">{t('Reported as: {{reasons}}', { reasons: reported })}</Text>
      )}
      {(namesMember || target) && (
        <View style={styles.about}>
          {namesMember && <MemberLink member={decision.member} />}
          {target && <TargetText target={target} />}
        </View>
      )}
      <InlineMessage message={problem} />
    </FullRow>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  about: { paddingStart: space.md, borderStartWidth: 2, borderStartColor: colors.divider },
}));
