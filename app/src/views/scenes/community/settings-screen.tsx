import { refusals, type CommunitySettings } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunitySettings } from '~/hooks/moderation/settings';
import { EmptyState } from '~/views/components/empty-state';
import { FullRowsSkeleton } from '~/views/components/full-row';
import { LoadState } from '~/views/components/load-state';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { ScrollScreen } from '~/views/components/screen';

interface Props {
  ownersOnly?: boolean;
  /** For rows that run from edge to edge. */
  flush?: boolean;
  children: (settings: CommunitySettings) => ReactNode;
}

function Loaded({ ownersOnly, children }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useCommunitySettings();
  if (!query.data) return <LoadState query={query} skeleton={<FullRowsSkeleton />} />;
  if (ownersOnly && !query.data.isOwner)
    return <EmptyState icon="shield-outline" title={t(refusals.owners_only.message)} />;
  return children(query.data);
}

/** A screen of the community's settings, once they are loaded and for those who may see it. */
export function SettingsScreen(props: Props): ReactNode {
  return (
    <ModeratorsOnly>
      <ScrollScreen flush={props.flush}>
        <Loaded {...props} />
      </ScrollScreen>
    </ModeratorsOnly>
  );
}
