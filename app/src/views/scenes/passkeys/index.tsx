import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddPasskey, usePasskeys } from '~/hooks/passkeys';
import { passkeysSupported } from '~/hooks/passkeys/authenticator';
import { useUser } from '~/store/credentials';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/empty-state';
import { InlineMessage } from '~/views/components/inline-message';
import { LoadState } from '~/views/components/load-state';
import { ScrollScreen } from '~/views/components/screen';
import { SignInInvitation } from '~/views/components/sign-in-invitation';
import { Skeleton } from '~/views/components/skeleton';
import { Text } from '~/views/components/text';
import { PasskeyCard } from './passkey-card';

function AddPasskey(): ReactNode {
  const { t } = useTranslation();
  const { run, busy, problem } = useAddPasskey();
  return (
    <Card>
      <Text>{t('Sign in with your fingerprint, face or screen lock instead of a code.')}</Text>
      {passkeysSupported() ? (
        <Button writes label={t('Add a passkey')} busy={busy} onPress={() => run()} />
      ) : (
        <InlineMessage tone="note" message={t('This device cannot make passkeys')} />
      )}
      <InlineMessage message={problem} />
    </Card>
  );
}

function PasskeyList(): ReactNode {
  const { t } = useTranslation();
  const query = usePasskeys();
  if (!query.data) {
    const skeleton = (
      <Card>
        <Skeleton width="60%" height={22} />
      </Card>
    );
    return <LoadState query={query} skeleton={skeleton} />;
  }
  const { items } = query.data;
  if (items.length === 0) return <EmptyState icon="key-outline" title={t('No passkeys yet')} />;
  return items.map((passkey) => <PasskeyCard key={passkey.id} passkey={passkey} />);
}

export function PasskeysScene(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      {useUser() ? (
        <>
          <AddPasskey />
          <PasskeyList />
        </>
      ) : (
        <SignInInvitation icon="key-outline" title={t('Sign in to continue')} />
      )}
    </ScrollScreen>
  );
}
