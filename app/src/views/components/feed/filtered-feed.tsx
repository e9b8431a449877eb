import type { FeedView } from '@live-topic-voting/contract';
import { useCallback, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFeedInput, type FeedFilters } from '~/hooks/feed/filters';
import { space } from '~/lib/theme';
import { useSettings } from '~/store/settings';
import { Button } from '../button';
import { Card } from '../card';
import { Column } from '../column';
import { EmptyState } from '../empty-state';
import { Interests } from '../interests';
import { TopicFeed } from './topic-feed';

interface Props {
  view: FeedView;
  q?: string;
  filters: FeedFilters;
  setFilters: Dispatch<SetStateAction<FeedFilters>>;
  /** For when the list is empty with no filter on. */
  empty: ReactNode;
  onOpen?: () => void;
  /** Room at the end, for a floating button. */
  endSpace?: number;
}

/** Shows its children once the member has interests, and until then asks for some. */
function WithInterests({
  children,
  endSpace,
}: {
  children: ReactNode;
  endSpace?: number;
}): ReactNode {
  const { t } = useTranslation();
  const hasNone = useSettings(({ interests }) => interests.length === 0);
  const [choosing, setChoosing] = useState(false);
  if (hasNone && !choosing) setChoosing(true);
  if (!choosing) return children;
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: endSpace }}>
      <Column style={styles.page}>
        <Card>
          <Interests />
          <Button label={t('Show topics')} disabled={hasNone} onPress={() => setChoosing(false)} />
        </Card>
      </Column>
    </ScrollView>
  );
}

/** The cards of a view or a search, under the filters of a `FilterRow`. */
export function FilteredFeed({
  view,
  q,
  filters,
  setFilters,
  empty,
  ...options
}: Props): ReactNode {
  const { t } = useTranslation();
  const input = useFeedInput(view, filters, q);
  const showCategory = useCallback(
    (categoryId: string) => setFilters(({ unvoted }) => ({ unvoted, categoryId })),
    [setFilters],
  );
  const filteredOut = (input.category || input.unvoted) && (
    <EmptyState
      icon="funnel-outline"
      title={t('No topics match these filters')}
      hint={t('Turn one off, or come back later.')}
      action={{ label: t('Clear filters'), kind: 'secondary', onPress: () => setFilters({}) }}
    />
  );
  const feed = (
    <TopicFeed
      {...options}
      key={JSON.stringify(input)}
      input={input}
      empty={filteredOut || empty}
      onCategory={showCategory}
    />
  );
  return filters.interests ? (
    <WithInterests endSpace={options.endSpace}>{feed}</WithInterests>
  ) : (
    feed
  );
}

const styles = StyleSheet.create({ page: { padding: space.sm } });
