import { unreadableIn } from '@live-topic-voting/contract';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLoadMore } from '~/hooks/cache/load-more';
import type { PagedQuery } from '~/hooks/cache/use-list';
import { recheckConnectivity, useOnline } from '~/lib/connectivity';
import { errorMessage } from '~/lib/http/api-error';
import { itemsOf } from '~/lib/http/paging';
import { space, useTheme } from '~/lib/theme';
import { showToast } from '~/lib/toast';
import { Button } from './button';
import { Column } from './column';
import { InlineMessage } from './inline-message';
import { LoadState } from './load-state';
import { useBottomInset } from './screen';
import { Text } from './text';
import { useRowOrder } from './use-row-order';
import { useStickyAfterHeader } from './use-sticky-after-header';

type ListOptions<Row> = Pick<
  FlashListProps<Row>,
  'stickyHeaderIndices' | 'getItemType' | 'extraData' | 'onViewableItemsChanged'
>;

interface Props<Item, Row> extends ListOptions<Row> {
  query: PagedQuery<Item>;
  /** For a screen that scrolls the list itself. */
  ref?: RefObject<FlashListRef<Row> | null>;
  /** What to draw in place of the query's items: the same filtered, grouped or flattened. */
  rows?: readonly Row[];
  keyOf: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  skeleton: ReactNode;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** No margins around rows, for those that run from edge to edge. */
  flush?: boolean;
  /** Room after the last row, for a floating button. */
  endSpace?: number;
  /** What pulling down does, in place of reloading every page. */
  onRefresh?: () => Promise<unknown>;
  onScrolled?: (offset: number) => void;
}

function ListEnd({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const online = useOnline();
  if (!online && query.hasNextPage)
    return (
      <Text center size="secondary" color="textMuted" style={styles.end}>
        {t('There is more. Connect to load it.')}
      </Text>
    );
  if (query.isFetchingNextPage)
    return (
      <ActivityIndicator aria-label={t('Loading')} color={colors.primary} style={styles.end} />
    );
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      kind="plain"
      label={t('Could not load more. Retry')}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

/** Stands for the items that are of a kind newer than the app. */
function UnreadableNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.end}>
      <InlineMessage tone="note" message={t('Update the app to see everything in this list')} />
    </View>
  );
}

/** A list of the API with all its states, pull to refresh and loading at the end. */
export function PagedList<Item, Row = Item>({
  query,
  ref,
  rows,
  keyOf,
  renderRow,
  skeleton,
  empty,
  header,
  flush,
  endSpace = 0,
  onRefresh = () => query.refetch({ throwOnError: true }),
  onScrolled,
  ...options
}: Props<Item, Row>): ReactNode {
  const ownRef = useRef<FlashListRef<Row>>(null);
  const list = ref ?? ownRef;
  useScrollToTop(list);
  const rowRef = useRowOrder();
  const online = useOnline();
  const bottomInset = useBottomInset();
  const [refreshing, setRefreshing] = useState(false);
  const data = useMemo(() => rows ?? (itemsOf(query.data) as unknown as Row[]), [rows, query.data]);
  const { canLoadMore, onEndReached } = useLoadMore(query, data.length);
  // After a failed reload, "nothing here" may no longer be true.
  const isKnownEmpty = !!query.data && !canLoadMore && !(query.error && online);
  const cell = !flush && styles.cell;
  const hasUnreadable = query.data?.pages.some((page) => unreadableIn(page) > 0);
  const sticky = useStickyAfterHeader(!!options.stickyHeaderIndices);

  const refresh = async (): Promise<void> => {
    if (!online) return recheckConnectivity();
    setRefreshing(true);
    await onRefresh().catch((error: unknown) => showToast(errorMessage(error)));
    setRefreshing(false);
  };

  return (
    <FlashList
      {...options}
      onScroll={(event) => {
        sticky.onScroll?.(event);
        onScrolled?.(event.nativeEvent.contentOffset.y);
      }}
      ref={list}
      data={data}
      keyExtractor={keyOf}
      renderItem={({ item, target }) =>
        target === 'StickyHeader' && !sticky.shows ? null : (
          <Column ref={target === 'Cell' ? rowRef : undefined} style={cell}>
            {renderRow(item)}
          </Column>
        )
      }
      ListHeaderComponent={
        <View onLayout={sticky.onHeaderLayout}>
          {!!header && <Column style={cell}>{header}</Column>}
          {hasUnreadable && <UnreadableNote />}
        </View>
      }
      ListEmptyComponent={
        <Column style={cell}>
          {isKnownEmpty ? empty : <LoadState query={query} skeleton={skeleton} />}
        </Column>
      }
      ListFooterComponent={
        <View style={{ paddingBottom: bottomInset + endSpace + space.sm }}>
          <ListEnd query={query} />
        </View>
      }
      // New rows arrive at the top, and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      refreshing={refreshing}
      onRefresh={() => void refresh()}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.sm, paddingTop: space.sm },
  end: { padding: space.lg },
});
