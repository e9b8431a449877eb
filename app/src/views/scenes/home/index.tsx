import { feedViews } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTopicPublished } from '~/hooks/feed';
import type { FeedFilters } from '~/hooks/feed/filters';
import { requireSignIn } from '~/hooks/session/sign-in-gate';
import type { TabSceneProps } from '~/lib/nav/routes';
import { space } from '~/lib/theme';
import { ControlsBand } from '~/views/components/feed/controls-band';
import { FilterRow } from '~/views/components/feed/filter-row';
import { FilteredFeed } from '~/views/components/feed/filtered-feed';
import { Screen } from '~/views/components/screen';
import { Segments } from '~/views/components/segments';
import { CreateButton, createButtonRoom } from './create-button';
import { EmptyView } from './empty-view';

export function HomeScene({ navigation, route }: TabSceneProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  // The parameter can come from a link, so it may name no view.
  const view = feedViews.find((known) => known === route.params?.view) ?? 'new';
  const create = (): void => requireSignIn(() => navigation.navigate('Create'));
  const labels = {
    new: t('New'),
    live: t('Live'),
    trend: t('Trend'),
    popular: t('Popular'),
    debate: t('Debate'),
    battle: t('Battle'),
  };

  const [filters, setFilters] = useState<FeedFilters>({});
  const [timesPublished, setTimesPublished] = useState(0);
  // Create returns to New, which must then show the topic: unfiltered, and from the top.
  useTopicPublished(() => {
    setFilters({});
    setTimesPublished((times) => times + 1);
  });

  return (
    <Screen>
      <ControlsBand>
        <View style={styles.views}>
          <Segments
            label={t('Views')}
            choices={feedViews.map((value) => ({ value, label: labels[value] }))}
            value={view}
            onChange={(chosen) => navigation.setParams({ view: chosen })}
          />
        </View>
        <FilterRow filters={filters} onChange={setFilters} />
      </ControlsBand>
      <FilteredFeed
        key={timesPublished}
        view={view}
        filters={filters}
        setFilters={setFilters}
        empty={<EmptyView view={view} onCreate={create} />}
        endSpace={createButtonRoom}
      />
      <CreateButton onPress={create} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingTop: space.xs, paddingBottom: 2, paddingHorizontal: space.sm },
});
