import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreshCommunity } from '~/hooks/community';
import { finishSignIn } from '~/hooks/session/sign-in-gate';
import { useCredentials } from '~/store/credentials';
import { forgetSignInProgress, useSignInProgress } from '~/store/sign-in-progress';
import { Card } from '~/views/components/card';
import { InlineMessage } from '~/views/components/inline-message';
import { ScrollScreen } from '~/views/components/screen';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { PasskeyButton } from './passkey-button';
import { SignUpStep } from './sign-up-step';

function CurrentStep(): ReactNode {
  const { email, signupToken } = useSignInProgress();
  const [typed, setTyped] = useState(email ?? '');
  if (signupToken !== null) return <SignUpStep signupToken={signupToken} />;
  if (email !== null) return <CodeStep email={email} />;
  return (
    <>
      <EmailStep email={typed} onChange={setTyped} />
      <PasskeyButton onSignedIn={finishSignIn} />
    </>
  );
}

export function SignInScene(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ended = useCredentials((credentials) => credentials.ended);
  useFreshCommunity();
  useEffect(() => navigation.addListener('beforeRemove', forgetSignInProgress), [navigation]);

  return (
    <ScrollScreen>
      <Card>
        <InlineMessage
          tone="note"
          message={ended ? t('You were signed out. Sign in to carry on') : null}
        />
        <CurrentStep />
      </Card>
    </ScrollScreen>
  );
}
