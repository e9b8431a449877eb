import type { SignedIn } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { leaveSignIn } from '~/lib/nav/sign-in-gate';
import { startSession } from '~/store/session';
import { changeSettings, useSettings } from '~/store/settings';
import { Card } from '~/views/components/card';
import { ScrollScreen } from '~/views/components/screen';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { PasskeyButton } from './passkey-button';
import { SignUpStep } from './sign-up-step';

type Step = { name: 'email' } | { name: 'code' } | { name: 'sign-up'; signupToken: string };

function finish(session: SignedIn): void {
  startSession(session);
  leaveSignIn();
}

/** A new account starts with what the guest chose. An existing one brings its own settings. */
function finishSignUp(session: SignedIn): void {
  const { pushToken, ...chosen } = useSettings.getState();
  finish(session);
  changeSettings(chosen);
}

export function SignInScene(): ReactNode {
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<Step>({ name: 'email' });
  const restart = (): void => setStep({ name: 'email' });

  return (
    <ScrollScreen>
      <Card>
        {step.name === 'email' && (
          <>
            <EmailStep email={email} onChange={setEmail} onSent={() => setStep({ name: 'code' })} />
            <PasskeyButton onSignedIn={finish} />
          </>
        )}
        {step.name === 'code' && (
          <CodeStep
            email={email}
            onVerified={(reply) =>
              'token' in reply ? finish(reply) : setStep({ name: 'sign-up', ...reply })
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
