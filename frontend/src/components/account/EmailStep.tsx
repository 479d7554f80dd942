import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sendSignInCode } from '../../queries/account';
import { errorMessage } from '../../services/api/api-error';
import { LinkWelcome } from '../links/LinkWelcome';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Welcome } from './Welcome';

interface EmailStepProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  // The server checks the address, which keeps the form libraries out of a newcomer's first load.
  const send = useMutation({
    mutationFn: sendSignInCode,
    onSuccess: (_, address) => onSent(address),
  });
  const submit = (): void => {
    if (!send.isPending) send.mutate(email.trim());
  };
  return (
    <>
      <LinkWelcome>
        <Welcome title={t('account.signIn.headline')} message={t('account.signIn.pitch')} />
      </LinkWelcome>
      <Field
        value={email}
        onChangeText={setEmail}
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        error={send.error ? errorMessage(send.error) : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button title={t('account.signIn.sendCode')} loading={send.isPending} onPress={submit} />
    </>
  );
}
