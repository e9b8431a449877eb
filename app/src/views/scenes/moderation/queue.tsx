import { limits, type QueueItem } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTargets } from '~/hooks/moderation';
import { itemsOf } from '~/lib/http/paging';
import { showToast } from '~/lib/toast';
import { EmptyState } from '~/views/components/empty-state';
import { FullRowsSkeleton } from '~/views/components/full-row';
import { PagedList } from '~/views/components/paged-list';
import { SelectionBar } from './selection-bar';
import { TargetRow } from './target-row';

const most = limits.decisionsAtOnce;

export function Queue({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useTargets('queue');
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const items = itemsOf(query.data);
  // A row that another moderator has decided leaves the selection as it leaves the list.
  const selected = items.filter(({ targetId }) => tickedIds.includes(targetId));

  // Or it would come back ticked, were its decision undone.
  if (selected.length < tickedIds.length) setTickedIds(selected.map(({ targetId }) => targetId));

  const select = (chosen: QueueItem[]): void => {
    if (chosen.length > most) showToast(t('You can decide {{most}} at a time', { most }));
    setTickedIds(chosen.slice(0, most).map(({ targetId }) => targetId));
  };
  const toggle = (item: QueueItem): void =>
    select(selected.includes(item) ? selected.filter((one) => one !== item) : [...selected, item]);

  return (
    <>
      <PagedList
        flush
        query={query}
        keyOf={({ targetId }) => targetId}
        renderRow={(item) => (
          <TargetRow
            key={item.targetId}
            item={item}
            tick={{ checked: selected.includes(item), onPress: () => toggle(item) }}
          />
        )}
        header={header}
        skeleton={<FullRowsSkeleton />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('No open reports')}
            hint={t('Reported and held topics and comments show here.')}
          />
        }
      />
      {selected.length > 0 && (
        <SelectionBar
          selected={selected}
          onSelectAll={
            selected.length < Math.min(items.length, most) ? () => select(items) : undefined
          }
          onClear={() => select([])}
        />
      )}
    </>
  );
}
