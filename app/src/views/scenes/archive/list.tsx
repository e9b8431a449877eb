import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArchive } from '~/hooks/archive';
import { isNarrowed, type ArchiveView } from '~/hooks/archive/view';
import type { ArchiveRow } from '~/hooks/archive/rows';
import { TopicListContext } from '~/hooks/next-question';
import { useOnline } from '~/lib/connectivity';
import { space } from '~/lib/theme';
import { Chip } from '~/views/components/chip';
import { InlineMessage } from '~/views/components/inline-message';
import { PagedList } from '~/views/components/paged-list';
import { TopicCardsSkeleton } from '~/views/components/topic/card';
import { DayStrip } from './day-strip';
import { EmptyArchive, type Remedies } from './empty';
import { SummaryCard } from './summary-card';
import { TopicRow } from './topic-row';

interface Props extends Remedies {
  view: ArchiveView;
  /** Scrolls away with the list. */
  top: ReactNode;
}

function typeOf(row: ArchiveRow): string {
  if (row.kind === 'day') return 'day';
  if (row.topic.status === 'hidden') return 'hidden';
  return row.topic.myOptionIds ? 'voted' : 'unvoted';
}

export function ArchiveList({ view, top, ...remedies }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { list, query, rows, segmentIsEmpty } = useArchive(view);
  const dayIndices = useMemo(
    () => rows.flatMap(({ kind }, index) => (kind === 'day' ? [index] : [])),
    [rows],
  );
  const unvoted = view.filter === 'unvoted';

  const header = (
    <>
      {top}
      {view.segment === 'joined' && !isNarrowed(view) && <SummaryCard />}
      {view.segment === 'saved' && (unvoted || !segmentIsEmpty) && (
        <Chip
          label={t('Not voted yet')}
          selected={unvoted}
          onPress={() => remedies.onChangeFilters({ unvoted: !unvoted })}
          style={styles.chip}
        />
      )}
      {!online && isNarrowed(view) && (
        <View style={styles.inset}>
          <InlineMessage
            tone="note"
            message={t('Search and filters cover only the topics stored on this device.')}
          />
        </View>
      )}
    </>
  );

  return (
    <TopicListContext value={list}>
      <PagedList
        flush
        query={query}
        rows={rows}
        keyOf={({ key }) => key}
        getItemType={typeOf}
        stickyHeaderIndices={dayIndices}
        renderRow={(row) =>
          row.kind === 'day' ? (
            <DayStrip startsAt={row.startsAt} closing={unvoted} />
          ) : (
            <TopicRow topic={row.topic} segment={view.segment} />
          )
        }
        header={header}
        skeleton={
          <View style={styles.inset}>
            <TopicCardsSkeleton />
          </View>
        }
        empty={<EmptyArchive view={view} segmentIsEmpty={segmentIsEmpty} {...remedies} />}
      />
    </TopicListContext>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginTop: space.sm, marginHorizontal: space.sm },
  inset: { paddingTop: space.sm, paddingHorizontal: space.sm, gap: space.sm },
});
