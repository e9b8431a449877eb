import type { SignedIn } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { finishSignIn } from '~/hooks/session/sign-in-gate';
import { useCredentials } from '~/store/credentials';
import { changeSettings, useSettings } from '~/store/settings';
import { Card } from '~/views/components/card';
import { InlineMessage } from '~/views/components/inline-message';
import { ScrollScreen } from '~/views/components/screen';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { PasskeyButton } from './passkey-button';
import { SignUpStep } from './sign-up-step';

type Step = { name: 'email' } | { name: 'code' } | { name: 'sign-up'; signupToken: string };

/** A new account starts with what the guest chose. An existing one brings its own settings. */
function finishSignUp(session: SignedIn): void {
  const { pushToken, ...chosen } = useSettings.getState();
  finishSignIn(session);
  changeSettings(chosen);
}

export function SignInScene(): ReactNode {
  const { t } = useTranslation();
  const ended = useCredentials((credentials) => credentials.ended);
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<Step>({ name: 'email' });
  const restart = (): void => setStep({ name: 'email' });

  return (
    <ScrollScreen>
      <Card>
        <InlineMessage
          tone="note"
          message={ended ? t('You were signed out. Sign in to carry on') : null}
        />
        {step.name === 'email' && (
          <>
            <EmailStep email={email} onChange={setEmail} onSent={() => setStep({ name: 'code' })} />
            <PasskeyButton onSignedIn={finishSignIn} />
          </>
        )}
        {step.name === 'code' && (
          <CodeStep
            email={email}
            onVerified={(reply) =>
              'token' in reply ? finishSignIn(reply) : setStep({ name: 'sign-up', ...reply })
            }
            onBack={restart}
          />
        )}
        {step.name === 'sign-up' && (
          <SignUpStep
            signupToken={step.signupToken}
            onSignedUp={finishSignUp}
            onExpired={restart}
          />
        )}
      </Card>
    </ScrollScreen>
  );
}
