import { useState } from 'react';
import { AfterSignInRedirect } from '../navigation/after-sign-in-redirect.tsx';
import { useRuntime } from '../runtime/runtime-context.tsx';
import { useStore } from '../runtime/use-store.ts';
import { CodeStep } from './code-step.tsx';
import { EmailStep } from './email-step.tsx';

export function SignInScreen() {
  const session = useStore(useRuntime().session);
  const expiredSession = session.status === 'signedOut' ? session.expiredSession : null;
  const [email, setEmail] = useState(expiredSession?.email ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');

  if (session.status === 'signedIn') return <AfterSignInRedirect />;
  if (step === 'code') return <CodeStep email={email} onBack={() => setStep('email')} />;
  return (
    <EmailStep
      initialEmail={email}
      expiredSession={expiredSession}
      onContinue={(codeEmail) => {
        setEmail(codeEmail);
        setStep('code');
      }}
    />
  );
}
