import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInsights } from '~/hooks/insights';
import type { TopicOutline } from '~/hooks/topics';
import { Button } from '~/views/components/button';
import { ChosenTogether } from './chosen-together';
import { HowItMoved } from './how-it-moved';

/** The cards under the results. Each appears once there are enough ballots to fill it. */
export function Insights({ topic }: { topic: TopicOutline }): ReactNode {
  const { t } = useTranslation();
  const query = useInsights(topic);
  if (!topic.hasResults) return null;
  if (!query.data) {
    const retry = (): void => void query.refetch();
    return (
      query.isError && (
        <Button kind="plain" label={t('Could not load the trends. Retry')} onPress={retry} />
      )
    );
  }

  const { history, together } = query.data;
  return (
    <>
      <HowItMoved topic={topic} history={history} />
      {together && <ChosenTogether topic={topic} together={together} />}
    </>
  );
}
