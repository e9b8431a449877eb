import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffersSignUp, useSendCode } from '~/hooks/sign-in';
import { Button } from '~/views/components/button';
import { Input } from '~/views/components/input';
import { Text } from '~/views/components/text';

interface Props {
  email: string;
  onChange: (email: string) => void;
}

export function EmailStep({ email, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const offersSignUp = useOffersSignUp();
  const form = useSendCode({ entered: [email] });
  const send = (): void => form.run(email);
  return (
    <>
      <Text heading size="heading">
        {t('Have your say')}
      </Text>
      <Text color="textMuted">
        {offersSignUp
          ? t('Sign in or create an account with a code sent to your email.')
          : t('Sign in with a code sent to your email.')}
      </Text>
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
