import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '~/lib/http/api';
import { endSession, useUser } from '~/store/session';
import { ListRow, SectionLabel } from '~/views/components/list-row';
import { ScrollScreen } from '~/views/components/screen';
import { SignInInvitation } from '~/views/components/sign-in-invitation';

function signOut(): void {
  // The device forgets the token even if the server cannot be told.
  api('POST /auth/signout', {}).catch(() => undefined);
  endSession();
}

export function ProfileScene(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <ScrollScreen flush>
      {user ? (
        <>
          <SectionLabel>{user.handle}</SectionLabel>
          <ListRow destructive navigates={false} label={t('Sign out')} onPress={signOut} />
        </>
      ) : (
        <SignInInvitation icon="person-outline" title={t('Have your say')} />
      )}
    </ScrollScreen>
  );
}
