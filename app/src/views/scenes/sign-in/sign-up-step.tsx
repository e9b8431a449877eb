import { ageVerdict } from '@live-topic-voting/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useOffersSignUp, useSignUp } from '~/hooks/sign-in';
import { useClock } from '~/lib/clock';
import { hasCode } from '~/lib/http/api-error';
import { forgetSignInProgress } from '~/store/sign-in-progress';
import { Button } from '~/views/components/button';
import { CommunityRules } from '~/views/components/community-rules';
import { Field } from '~/views/components/field';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { Segments } from '~/views/components/segments';
import { Text } from '~/views/components/text';
import { DomainNotAllowed, MailboxTaken, SignUpPaused } from './turned-away';

export function SignUpStep({ signupToken }: { signupToken: string }): ReactNode {
  const { t } = useTranslation();
  const [handle, setHandle] = useState('');
  const [year, setYear] = useState('');
  const [birthday, setBirthday] = useState<'yes' | 'no'>();
  const handleInput = useRef<TextInput>(null);
  const yearInput = useRef<TextInput>(null);
  const form = useSignUp({ entered: [handle, year, birthday] });
  const offersSignUp = useOffersSignUp();
  const thisYear = useClock((now) => new Date(now).getUTCFullYear());

  const birthYear = Number(year.normalize('NFKC'));
  const asksBirthday = ageVerdict({ birthYear }, thisYear) === 'ask-birthday';
  const hadBirthday = asksBirthday && birthday ? birthday === 'yes' : undefined;
  const signUp = (): void => form.run({ signupToken, handle, birthYear, hadBirthday });
  const birthdayQuestion = t('Have you had your birthday this year?');

  // With the keyboard open for the year, the handle and its error can be out of sight.
  const handleError = form.errorOf('handle');
  useEffect(() => {
    if (handleError) handleInput.current?.focus();
  }, [handleError]);

  if (!offersSignUp) return <SignUpPaused />;
  if (hasCode(form.error, 'mailbox_taken')) return <MailboxTaken />;
  if (hasCode(form.error, 'domain_not_allowed')) return <DomainNotAllowed />;
  return (
    <>
      <Text heading size="heading">
        {t('Create your account')}
      </Text>
      <Input
        ref={handleInput}
        label={t('Handle')}
        hint={t('Shown beside your topics and comments.')}
        value={handle}
        onChangeText={setHandle}
        onSubmitEditing={() => yearInput.current?.focus()}
        enterKeyHint="next"
        error={handleError}
        autoComplete="nickname"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Input
        ref={yearInput}
        label={t('Birth year')}
        hint={t('Never shown to anyone.')}
        value={year}
        onChangeText={setYear}
        onSubmitEditing={signUp}
        error={form.errorOf('birthYear')}
        inputMode="numeric"
      />
      {asksBirthday && (
        <Field label={birthdayQuestion} error={form.errorOf('hadBirthday')}>
          <Segments
            role="radio"
            label={birthdayQuestion}
            choices={[
              { value: 'yes', label: t('Yes') },
              { value: 'no', label: t('Not yet') },
            ]}
            value={birthday}
            onChange={setBirthday}
          />
        </Field>
      )}
      <CommunityRules />
      <InlineMessage message={form.problem} />
      {hasCode(form.error, 'signup_expired') ? (
        <Button label={t('Send a new code')} onPress={forgetSignInProgress} />
      ) : (
        <Button label={t('Create account')} busy={form.busy} onPress={signUp} />
      )}
    </>
  );
}
