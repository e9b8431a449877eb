import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeed, type FeedInput } from '~/hooks/feed';
import { useCardTopic } from '~/hooks/feed/card-topic';
import { TopicListContext } from '~/hooks/next-question';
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

type CardProps = Pick<Props, 'input' | 'onCategory' | 'onOpen'> & { id: string };

function FeedCard({ input, id, ...actions }: CardProps): ReactNode {
  const topic = useCardTopic(input, id);
  return topic && <TopicCard topic={topic} {...actions} />;
}

/** Give it a new key with each new `input`: another view is another list, and starts at its top. */
export function TopicFeed({ input, empty, endSpace, ...actions }: Props): ReactNode {
  const { list, query, hasNewer, refresh, noteScrolled } = useFeed(input);
  const online = useOnline();
  const [timesRenewed, setTimesRenewed] = useState(0);
  const showNewer = async (): Promise<void> => {
    await refresh();
    noteScrolled(false);
    setTimesRenewed((times) => times + 1);
  };

  return (
    <View style={styles.feed}>
      {hasNewer && online && <NewerButton onPress={showNewer} />}
      <TopicListContext value={list}>
        <PagedList
          key={timesRenewed}
          query={query}
          keyOf={(id) => id}
          renderRow={(id) => <FeedCard id={id} input={input} {...actions} />}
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
