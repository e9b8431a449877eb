import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '~/store/credentials';
import { EmptyState } from './empty-state';
import { ScrollScreen } from './screen';
import { SignInInvitation } from './sign-in-invitation';

/** Draws a moderators' screen for them alone, since anyone can follow a link to it. */
export function ModeratorsOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  if (user?.role === 'moderator') return children;
  const Refusal = user ? EmptyState : SignInInvitation;
  return (
    <ScrollScreen>
      <Refusal icon="shield-outline" title={t('Only moderators can do this')} />
    </ScrollScreen>
  );
}
