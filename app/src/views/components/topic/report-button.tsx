import type { Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '~/lib/connectivity';
import { showToast } from '~/lib/toast';
import { useUser } from '~/store/credentials';
import { useReport } from '../report/use-report';
import { ActionButton } from './action-button';

export function ReportButton({ topic }: { topic: Pick<Topic, 'id' | 'authorId'> }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const mine = useUser()?.id === topic.authorId;
  const report = useReport({ targetType: 'topic', targetId: topic.id });
  return (
    <ActionButton
      icon="flag-outline"
      label={t('Report')}
      muted={mine || !online}
      onPress={mine ? () => showToast(t('You cannot report your own content')) : report}
    />
  );
}
