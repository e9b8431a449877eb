import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '~/hooks/collapsing';
import { useOnline } from '~/lib/connectivity';
import { showToast } from '~/lib/toast';
import { useUser } from '~/store/credentials';
import { useReport } from '../report/use-report';
import { ActionButton } from './action-button';

export function ReportButton({ topic }: { topic: Post }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const mine = useUser()?.id === topic.authorId;
  const report = useReport('topic', topic);
  return (
    <ActionButton
      icon="flag-outline"
      label={t('Report')}
      muted={mine || !online}
      onPress={mine ? () => showToast(t('You cannot report your own content')) : report}
    />
  );
}
