import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendCode, useVerifyCode } from '~/hooks/sign-in';
import { hasCode } from '~/lib/http/api-error';
import { showToast } from '~/lib/toast';
import { forgetSignInProgress } from '~/store/sign-in-progress';
import { Button } from '~/views/components/button';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { Text } from '~/views/components/text';
import { DomainNotAllowed, MailboxTaken } from './turned-away';

export function CodeStep({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const form = useVerifyCode({ entered: [code] });
  const resend = useSendCode({
    entered: [code],
    onDone() {
      form.clear();
      showToast(t('A new code is on its way'));
    },
  });
  const verify = (): void => form.run({ email, code });

  if (hasCode(form.error, 'mailbox_taken')) return <MailboxTaken />;
  if (hasCode(form.error, 'domain_not_allowed')) return <DomainNotAllowed />;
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
        hint={t('It can take a minute to arrive. Check your spam folder too.')}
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
        onPress={() => resend.run(email)}
      />
      <InlineMessage message={resend.problem} />
      <Button kind="plain" label={t('Use another address')} onPress={forgetSignInProgress} />
    </>
  );
}
