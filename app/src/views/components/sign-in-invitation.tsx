import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openSignIn } from '~/hooks/session/sign-in-gate';
import { EmptyState } from './empty-state';
import type { IconName } from './icon';

/** What a guest sees in place of a members' screen. */
export function SignInInvitation(props: {
  icon: IconName;
  title: string;
  hint?: string;
}): ReactNode {
  const { t } = useTranslation();
  return <EmptyState {...props} action={{ label: t('Sign in'), onPress: () => openSignIn() }} />;
}
