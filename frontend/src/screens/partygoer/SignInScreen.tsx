import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '../../components/account/CodeStep';
import { EmailStep } from '../../components/account/EmailStep';
import { LegalLinks } from '../../components/account/LegalLinks';
import { SocialSignIn } from '../../components/account/SocialSignIn';
import { DevPanel } from '../../components/dev/DevPanel';
import { Screen } from '../../components/ui/Screen';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });
  return (
    <Screen scroll>
      {codeSent ? (
        <CodeStep email={email} onChangeEmail={() => setStep({ email, codeSent: false })}>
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
      <LegalLinks note={t('account.legal.acceptance')} />
    </Screen>
  );
}
