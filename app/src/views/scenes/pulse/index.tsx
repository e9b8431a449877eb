import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePulsePosition } from '~/store/pulse-position';
import { useUser } from '~/store/credentials';
import { Screen, ScrollScreen } from '~/views/components/screen';
import { SignInInvitation } from '~/views/components/sign-in-invitation';
import { Answered } from './answered';
import { Today } from './today';
import { ViewTabs } from './view-tabs';

export function PulseScene(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const view = usePulsePosition((position) => position.view);

  if (!user) {
    return (
      <ScrollScreen>
        <SignInInvitation
          icon="flash-outline"
          title={t('Sign in to answer Pulse')}
          hint={t('Fresh questions, one at a time. Answer in seconds and see where you stand.')}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <ViewTabs view={view} />
      {view === 'today' ? <Today /> : <Answered />}
    </Screen>
  );
}
