import type { SignedIn } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasskeySignIn } from '~/hooks/passkeys';
import { passkeysSupported } from '~/hooks/passkeys/authenticator';
import { Button } from '~/views/components/button';
import { InlineMessage } from '~/views/components/inline-message';

export function PasskeyButton({
  onSignedIn,
}: {
  onSignedIn: (session: SignedIn) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { run, busy, problem } = usePasskeySignIn(onSignedIn);
  if (!passkeysSupported()) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="key-outline"
        label={t('Sign in with a passkey')}
        busy={busy}
        onPress={() => run()}
      />
      <InlineMessage message={problem} />
    </>
  );
}
