import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArchiveView } from '~/hooks/archive/view';
import { useTheme } from '~/lib/theme';
import { useUser } from '~/store/credentials';
import { Screen, ScrollScreen } from '~/views/components/screen';
import { SearchBand, useTypedSearch } from '~/views/components/search-band';
import { SignInInvitation } from '~/views/components/sign-in-invitation';
import { FilterBar, type Filters } from './filter-bar';
import { ArchiveList } from './list';
import { useMarksClearOnLeaving } from './new-outcome-mark';

function MemberArchive(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<Filters>({
    segment: 'joined',
    range: 'all',
    unvoted: false,
  });
  const { typed, q, type } = useTypedSearch();
  const { stacked } = useTheme();
  useMarksClearOnLeaving();

  const { segment, range, unvoted } = filters;
  const view = useMemo<ArchiveView>(
    () => ({ segment, range, q, filter: segment === 'saved' && unvoted ? 'unvoted' : undefined }),
    [segment, range, q, unvoted],
  );
  const change = (changes: Partial<Filters>): void => setFilters({ ...filters, ...changes });
  const filterBar = <FilterBar filters={filters} onChange={change} />;

  return (
    <>
      <SearchBand label={t('Search the archive')} value={typed} onChange={type} />
      <Screen>
        {!stacked && filterBar}
        <ArchiveList
          // Another view is another list, and starts at its top. Filters that scroll with the
          // list are used at its top already, and would lose focus if it were replaced.
          key={stacked ? q : JSON.stringify(view)}
          top={stacked && filterBar}
          view={view}
          onChangeFilters={change}
          onClearSearch={() => type('')}
        />
      </Screen>
    </>
  );
}

export function ArchiveScene(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  if (user) return <MemberArchive />;
  return (
    <ScrollScreen>
      <SignInInvitation
        icon="albums-outline"
        title={t('Keep track of your votes')}
        hint={t('Sign in to find the topics you joined or saved, and see how they turned out.')}
      />
    </ScrollScreen>
  );
}
