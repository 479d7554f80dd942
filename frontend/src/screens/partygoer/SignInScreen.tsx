import { useState, type ReactElement } from 'react';
import { CodeStep } from '../../components/account/CodeStep';
import { EmailStep } from '../../components/account/EmailStep';
import { LegalLinks } from '../../components/account/LegalLinks';
import { SocialSignIn } from '../../components/account/SocialSignIn';
import { DevPanel } from '../../components/dev/DevPanel';
import { Screen } from '../../components/ui/Screen';
import { useAndroidBack } from '../../components/ui/use-android-back';

export function SignInScreen(): ReactElement {
  const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });
  const changeEmail = (): void => setStep({ email, codeSent: false });
  useAndroidBack(codeSent ? changeEmail : null);
  return (
    <Screen scroll>
      {codeSent ? (
        <CodeStep email={email} onChangeEmail={changeEmail}>
          {(enterCode) => <DevPanel awaiting={{ email, enterCode }} />}
        </CodeStep>
      ) : (
        <>
          <EmailStep
            initialEmail={email}
            onSent={(address) => setStep({ email: address, codeSent: true })}
          />
          <SocialSignIn />
          <DevPanel />
        </>
      )}
      <LegalLinks />
    </Screen>
  );
}
