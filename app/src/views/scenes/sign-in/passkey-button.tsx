import type { SignedIn } from '@live-topic-voting/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { passkeyErrorMessage, passkeysSupported, signInWithPasskey } from '~/lib/account/passkeys';
import { Button } from '~/views/components/button';
import { InlineMessage } from '~/views/components/inline-message';

export function PasskeyButton({
  onSignedIn,
}: {
  onSignedIn: (session: SignedIn) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: signInWithPasskey });
  if (!passkeysSupported()) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="key-outline"
        label={t('Sign in with a passkey')}
        busy={isPending}
        onPress={() =>
          mutate(undefined, { onSuccess: (session) => session && onSignedIn(session) })
        }
      />
      <InlineMessage message={error && passkeyErrorMessage(error)} />
    </>
  );
}
