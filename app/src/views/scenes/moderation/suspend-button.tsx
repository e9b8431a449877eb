import type { User } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetSuspended } from '~/hooks/moderation';
import { errorMessage } from '~/lib/http/api-error';
import { Button } from '~/views/components/button';
import { InlineMessage } from '~/views/components/inline-message';

interface Props {
  user: User;
  /** Needed where `status` cannot tell: a request for deletion takes its place. */
  suspended?: boolean;
}

export function SuspendButton({ user, suspended = user.status === 'suspended' }: Props): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSetSuspended(user.id);
  return (
    <>
      <Button
        writes
        small
        kind={suspended ? 'secondary' : 'destructive'}
        label={suspended ? t('Lift suspension') : t('Suspend user')}
        busy={isPending}
        onPress={() => mutate(!suspended)}
      />
      <InlineMessage message={error && errorMessage(error)} />
    </>
  );
}
