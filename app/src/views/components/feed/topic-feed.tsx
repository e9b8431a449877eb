import type { Topic } from '@live-topic-voting/contract';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeed, type FeedInput } from '~/hooks/feed';
import { TopicListContext } from '~/hooks/next-question';
import { hasResults } from '~/hooks/topics/merge';
import { useOnline } from '~/lib/connectivity';
import { space } from '~/lib/theme';
import { PagedList } from '../paged-list';
import { TopicCard, TopicCardsSkeleton } from '../topic/card';
import { NewerButton } from './newer-button';

interface Props {
  input: FeedInput;
  empty: ReactNode;
  onCategory: (id: string) => void;
  onOpen?: () => void;
  endSpace?: number;
}

const keyOf = ({ id }: Topic): string => id;
const typeOf = (topic: Topic): string => (hasResults(topic) ? 'outcome' : 'options');

/** Give it a new key with each new `input`: another view is another list, and starts at its top. */
export function TopicFeed({ input, empty, onCategory, onOpen, endSpace }: Props): ReactNode {
  const { list, query, hasNewer, refresh, noteScrolled } = useFeed(input);
  const online = useOnline();
  const [timesRenewed, setTimesRenewed] = useState(0);
  const showNewer = async (): Promise<void> => {
    await refresh();
    noteScrolled(false);
    setTimesRenewed((times) => times + 1);
  };
  const renderRow = useCallback(
    (topic: Topic) => <TopicCard topic={topic} onCategory={onCategory} onOpen={onOpen} />,
    [onCategory, onOpen],
  );

  return (
    <View style={styles.feed}>
      {hasNewer && online && <NewerButton onPress={showNewer} />}
      <TopicListContext value={list}>
        <PagedList
          key={timesRenewed}
          query={query}
          keyOf={keyOf}
          getItemType={typeOf}
          renderRow={renderRow}
          skeleton={<TopicCardsSkeleton />}
          empty={empty}
          endSpace={endSpace}
          onRefresh={refresh}
          onScrolled={(offset) => noteScrolled(offset > space.lg)}
        />
      </TopicListContext>
    </View>
  );
}

const styles = StyleSheet.create({ feed: { flex: 1 } });
