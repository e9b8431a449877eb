import type { ReplyOf } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInStep } from '~/hooks/sign-in';
import { showToast } from '~/lib/toast';
import { Button } from '~/views/components/button';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { Text } from '~/views/components/text';

interface Props {
  email: string;
  onVerified: (reply: ReplyOf<'POST /auth/verify'>) => void;
  onBack: () => void;
}

export function CodeStep({ email, onVerified, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const form = useSignInStep('POST /auth/verify', {
    once: true,
    entered: [code],
    onDone: onVerified,
  });
  const resend = useSignInStep('POST /auth/code', {
    onDone() {
      form.clear();
      showToast(t('A new code is on its way'));
    },
  });
  const verify = (): void => form.run({ email, code });
  return (
    <>
      <Text heading size="heading">
        {t('Check your email')}
      </Text>
      <Text color="textMuted">
        {t('We sent a 6-digit code to {{email}}.', { email: email.trim() })}
      </Text>
      <Input
        label={t('Code')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={verify}
        error={form.errorOf('code') ?? form.problem}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button label={t('Continue')} busy={form.busy} onPress={verify} />
      <Button
        kind="plain"
        label={t('Send a new code')}
        busy={resend.busy}
        onPress={() => resend.run({ email })}
      />
      <InlineMessage message={resend.problem} />
      <Button kind="plain" label={t('Use another address')} onPress={onBack} />
    </>
  );
}
