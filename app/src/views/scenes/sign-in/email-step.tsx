import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffersSignUp, useSendCode } from '~/hooks/sign-in';
import { useCommunity } from '~/store/community';
import { Button } from '~/views/components/button';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { Text } from '~/views/components/text';
import { useJoiningNotice } from '~/views/components/use-joining-notice';

interface Props {
  email: string;
  onChange: (email: string) => void;
}

export function EmailStep({ email, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const offersSignUp = useOffersSignUp();
  const { name, about } = useCommunity();
  const joiningNotice = useJoiningNotice();
  const form = useSendCode({ entered: [email] });
  const send = (): void => form.run(email);
  return (
    <>
      <Text heading size="heading">
        {name ?? t('Have your say')}
      </Text>
      {!!about && <Text>{about}</Text>}
      <Text color="textMuted">
        {offersSignUp
          ? t('Sign in or create an account with a code sent to your email.')
          : t('Sign in with a code sent to your email.')}
      </Text>
      <InlineMessage tone="note" message={offersSignUp ? joiningNotice : null} />
      <Input
        label={t('Email')}
        value={email}
        onChangeText={onChange}
        onSubmitEditing={send}
        error={form.errorOf('email') ?? form.problem}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Button label={t('Send code')} busy={form.busy} onPress={send} />
    </>
  );
}
