import { emailSignInInput } from '@nightlife/contract/schemas/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sendSignInCode } from '../../queries/account';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { useForm } from '../ui/use-form';
import { Welcome } from './Welcome';

interface EmailStepProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { email: initialEmail },
    schema: emailSignInInput,
    async onSubmit({ email }) {
      await sendSignInCode(email);
      onSent(email);
    },
  });
  return (
    <>
      <Welcome title={t('account.signIn.headline')} message={t('account.signIn.pitch')} />
      <Field
        {...form.field('email')}
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        error={form.errorOf('email') ?? form.submitError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button
        title={t('account.signIn.sendCode')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
