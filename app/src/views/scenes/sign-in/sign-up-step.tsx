import { ageVerdict, type SignedIn } from '@live-topic-voting/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useSignInStep } from '~/hooks/sign-in';
import { useClock } from '~/lib/clock';
import { hasCode } from '~/lib/http/api-error';
import { Button } from '~/views/components/button';
import { Field } from '~/views/components/field';
import { InlineMessage } from '~/views/components/inline-message';
import { Input } from '~/views/components/input';
import { Segments } from '~/views/components/segments';
import { Text } from '~/views/components/text';

interface Props {
  signupToken: string;
  onSignedUp: (session: SignedIn) => void;
  onExpired: () => void;
}

export function SignUpStep({ signupToken, onSignedUp, onExpired }: Props): ReactNode {
  const { t } = useTranslation();
  const [handle, setHandle] = useState('');
  const [year, setYear] = useState('');
  const [birthday, setBirthday] = useState<'yes' | 'no'>();
  const yearInput = useRef<TextInput>(null);
  const form = useSignInStep('POST /auth/signup', {
    once: true,
    entered: [handle, year, birthday],
    onDone: onSignedUp,
  });
  const thisYear = useClock((now) => new Date(now).getUTCFullYear());

  const birthYear = Number(year.normalize('NFKC'));
  const asksBirthday = ageVerdict({ birthYear }, thisYear) === 'ask-birthday';
  const hadBirthday = asksBirthday && birthday ? birthday === 'yes' : undefined;
  const signUp = (): void => form.run({ signupToken, handle, birthYear, hadBirthday });
  const birthdayQuestion = t('Have you had your birthday this year?');

  return (
    <>
      <Text heading size="heading">
        {t('Create your account')}
      </Text>
      <Input
        label={t('Handle')}
        hint={t('Shown beside your comments.')}
        value={handle}
        onChangeText={setHandle}
        onSubmitEditing={() => yearInput.current?.focus()}
        enterKeyHint="next"
        error={form.errorOf('handle')}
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
      <InlineMessage message={form.problem} />
      {hasCode(form.error, 'signup_expired') ? (
        <Button label={t('Send a new code')} onPress={onExpired} />
      ) : (
        <Button label={t('Create account')} busy={form.busy} onPress={signUp} />
      )}
    </>
  );
}
