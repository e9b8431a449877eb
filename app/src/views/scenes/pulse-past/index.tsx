import { resultsNotice } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePulseResultsFile } from '~/hooks/csv-files';
import { usePastPulse } from '~/hooks/past-pulse';
import { itemsOf } from '~/lib/http/paging';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/empty-state';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { PagedList } from '~/views/components/paged-list';
import { Screen } from '~/views/components/screen';
import { Text } from '~/views/components/text';
import { TopicCardsSkeleton } from '~/views/components/topic/card';
import { PastCard } from './past-card';

function Download(): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = usePulseResultsFile();
  return (
    <Card>
      <Button
        kind="secondary"
        icon="download-outline"
        label={t('Download all results (CSV)')}
        busy={busy}
        onPress={() => run()}
      />
      <Text size="meta" color="textMuted">
        {t(resultsNotice)}
      </Text>
    </Card>
  );
}

function PastQuestions(): ReactNode {
  const { t } = useTranslation();
  const query = usePastPulse();
  return (
    <Screen>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        header={itemsOf(query.data).length > 0 && <Download />}
        renderRow={(topic) => <PastCard key={topic.id} topic={topic} />}
        skeleton={<TopicCardsSkeleton />}
        empty={
          <EmptyState
            icon="bar-chart-outline"
            title={t('No question has gone out yet')}
            hint={t('Each one shows here with its turnout and results.')}
          />
        }
      />
    </Screen>
  );
}

export function PulsePastScene(): ReactNode {
  return (
    <ModeratorsOnly>
      <PastQuestions />
    </ModeratorsOnly>
  );
}
