import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArchiveView } from '~/hooks/archive/view';
import { EmptyState } from '~/views/components/empty-state';
import type { Filters } from './filter-bar';

export interface Remedies {
  onChangeFilters: (changes: Partial<Filters>) => void;
  onClearSearch: () => void;
}

interface Props extends Remedies {
  view: ArchiveView;
  segmentIsEmpty: boolean;
}

/** Says why the list is empty, and offers the one step that would fill it. */
export function EmptyArchive({
  view: { segment, range, q, filter },
  segmentIsEmpty,
  onChangeFilters,
  onClearSearch,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allTime = { label: t('Show all time'), onPress: () => onChangeFilters({ range: 'all' }) };

  if (q !== '') {
    const clear = { label: t('Show everything'), onPress: onClearSearch };
    return (
      <EmptyState
        icon="search-outline"
        title={t('No matches')}
        hint={t('Nothing here holds “{{search}}”. Try fewer or shorter words.', {
          search: q,
        })}
        action={{ ...(range === 'all' ? clear : allTime), kind: 'secondary' }}
      />
    );
  }
  if (range !== 'all' && !segmentIsEmpty) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('Nothing in the last {{days}} days', { days: range })}
        hint={t('Older topics are under All time.')}
        action={{ ...allTime, kind: 'secondary' }}
      />
    );
  }
  if (filter === 'unvoted' && !segmentIsEmpty) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('Nothing left to vote on')}
        hint={t('You have voted on every saved topic that is still open.')}
        action={{
          label: t('Show all saved'),
          kind: 'secondary',
          onPress: () => onChangeFilters({ unvoted: false }),
        }}
      />
    );
  }

  const browse = {
    label: t('Browse topics'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
  };
  return segment === 'joined' ? (
    <EmptyState
      icon="albums-outline"
      title={t('No joined topics yet')}
      hint={t('Vote on a topic, and come back here to see how it turned out.')}
      action={browse}
    />
  ) : (
    <EmptyState
      icon="bookmark-outline"
      title={t('No saved topics yet')}
      hint={t('Tap the bookmark on a topic to keep it for later.')}
      action={browse}
    />
  );
}
