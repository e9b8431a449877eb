import {
  deletedCommentBody,
  isolated,
  type HideCause,
  type Target,
} from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../badge';
import { Text } from '../text';
import { TimeAgo } from '../time-ago';
import { WrappingRow } from './wrapping-row';

/** When it was posted, and whether it can be seen. */
export function TargetFacts({ target }: { target: Target }): ReactNode {
  const { t } = useTranslation();
  const { isPulse, status, hiddenBy } = target;
  const causes: Record<HideCause, string> = {
    reports: t('Hidden pending review'),
    held: t('Held for review'),
    moderator: t('Hidden'),
    suspension: t('Hidden by suspension'),
  };
  return (
    <WrappingRow>
      <TimeAgo at={target.createdAt} />
      {isPulse && <Badge tone="info" label={t('Pulse')} />}
      {status === 'deleted' ? (
        <Badge icon="trash-outline" label={t('Deleted by its author')} />
      ) : (
        hiddenBy && <Badge tone="warning" icon="eye-off-outline" label={causes[hiddenBy]} />
      )}
    </WrappingRow>
  );
}

export function TargetText({ target }: { target: Target }): ReactNode {
  const { t } = useTranslation();
  const { targetType, title, status, optionLabels } = target;
  const isErased = status === 'deleted' && target.body === deletedCommentBody;
  const body = isErased ? t('[deleted]') : target.body;
  const footnote =
    targetType === 'topic'
      ? optionLabels.map(isolated).join(' · ')
      : title && t('On “{{title}}”', { title });
  return (
    <View style={{ gap: 2 }}>
      {targetType === 'topic' && !!title && <Text bold>{title}</Text>}
      {!!body && <Text>{body}</Text>}
      {!!footnote && (
        <Text size="secondary" color="textMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}
