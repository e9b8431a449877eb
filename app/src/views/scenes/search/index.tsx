import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { FeedFilters } from '~/hooks/feed/filters';
import { rememberSearch } from '~/store/recent-searches';
import { EmptyState } from '~/views/components/empty-state';
import { ControlsBand } from '~/views/components/feed/controls-band';
import { FilterRow } from '~/views/components/feed/filter-row';
import { FilteredFeed } from '~/views/components/feed/filtered-feed';
import { Screen, ScrollScreen } from '~/views/components/screen';
import { SearchBand, useTypedSearch } from '~/views/components/search-band';
import { RecentSearches } from './recent-searches';

export function SearchScene(): ReactNode {
  const { t } = useTranslation();
  const { typed, q, type, searchNow } = useTypedSearch();
  const [filters, setFilters] = useState<FeedFilters>({});
  // Only a search that was sent or led somewhere is remembered, not each pause in typing.
  const remember = useCallback(() => rememberSearch(q), [q]);
  const submit = (search: string): void => {
    const sent = searchNow(search);
    if (sent) rememberSearch(sent);
    Keyboard.dismiss();
  };

  return (
    <>
      <SearchBand
        autoFocus
        label={t('Search all topics')}
        value={typed}
        onChange={type}
        onSubmit={() => submit(typed)}
      />
      {q ? (
        <Screen>
          <ControlsBand>
            <FilterRow filters={filters} onChange={setFilters} />
          </ControlsBand>
          <FilteredFeed
            view="new"
            q={q}
            filters={filters}
            setFilters={setFilters}
            onOpen={remember}
            empty={
              <EmptyState
                icon="search-outline"
                title={t('No topics found')}
                hint={t('A topic must hold every word. Try fewer or shorter ones.')}
              />
            }
          />
        </Screen>
      ) : (
        <ScrollScreen flush>
          <RecentSearches onChoose={submit} />
        </ScrollScreen>
      )}
    </>
  );
}
