import type { ReactNode } from 'react';
import { useCommunitySettings } from '~/hooks/moderation/settings';
import { LoadState } from '~/views/components/load-state';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { ScrollScreen } from '~/views/components/screen';
import { Skeleton } from '~/views/components/skeleton';
import { ContactAddress } from './contact-address';
import { HeldWords } from './held-words';

function Settings(): ReactNode {
  const query = useCommunitySettings();
  if (!query.data) {
    const cards = [180, 260].map((height) => <Skeleton key={height} height={height} />);
    return <LoadState query={query} skeleton={cards} />;
  }
  return (
    <>
      <ContactAddress saved={query.data.contactEmail ?? ''} />
      <HeldWords words={query.data.heldWords} />
    </>
  );
}

export function CommunityScene(): ReactNode {
  return (
    <ModeratorsOnly>
      <ScrollScreen>
        <Settings />
      </ScrollScreen>
    </ModeratorsOnly>
  );
}
