import type { User } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetSuspended } from '~/hooks/moderation';
import { Button } from '~/views/components/button';
import { InlineMessage } from '~/views/components/inline-message';

interface Props {
  user: User;
  /** Needed where `status` cannot tell: a request for deletion takes its place. */
  suspended?: boolean;
}

export function SuspendButton({ user, suspended = user.status === 'suspended' }: Props): ReactNode {
  const { t } = useTranslation();
  const { run, busy, problem } = useSetSuspended(user.id);
  return (
    <>
      <Button
        writes
        small
        kind={suspended ? 'secondary' : 'destructive'}
        label={suspended ? t('Lift suspension') : t('Suspend user')}
        busy={busy}
        onPress={() => run(!suspended)}
      />
      <InlineMessage message={problem} />
    </>
  );
}
