import { maySeeResults, type Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResultsFile } from '~/hooks/csv-files';
import type { ColorName } from '~/lib/theme';
import { useUser } from '~/store/credentials';
import { useActionSheet, type SheetAction } from '../action-sheet';
import { IconButton } from '../icon-button';
import { useModeratorActions } from '../moderation/use-moderator-actions';
import { useReport } from '../report/use-report';
import { useBlockActions } from '../use-block-actions';
import { useAskToDeleteTopic } from './use-ask-to-delete';

interface Props {
  topic: Pick<
    Topic,
    'id' | 'authorId' | 'authorHandle' | 'authorIsModerator' | 'status' | 'myOptionIds'
  >;
  color?: ColorName;
}

/** The button that opens a topic's sheet. */
export function TopicMenu({ topic, color = 'textMuted' }: Props): ReactNode {
  const { t } = useTranslation();
  const showSheet = useActionSheet();
  const isMine = useUser()?.id === topic.authorId;
  const askToDelete = useAskToDeleteTopic({ id: topic.id });
  const report = useReport('topic', topic);
  const blockActions = useBlockActions(topic);
  const moderatorActions = useModeratorActions('topic', topic);
  const resultsFile = useResultsFile(topic.id);

  const downloads: SheetAction[] = maySeeResults(topic.status, topic.myOptionIds !== null)
    ? [{ label: t('Download results (CSV)'), onPress: () => resultsFile.run() }]
    : [];
  const actions: SheetAction[] = isMine
    ? [{ label: t('Delete topic'), destructive: true, onPress: askToDelete }]
    : [{ label: t('Report'), onPress: report }, ...blockActions];

  const handle = topic.authorHandle;
  const title = handle ? t('Topic by {{handle}}', { handle }) : t('Topic');
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('More actions')}
      color={color}
      onPress={() => showSheet(title, [...downloads, ...moderatorActions, ...actions])}
    />
  );
}
