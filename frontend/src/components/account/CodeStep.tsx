import { plainDigits } from '@nightlife/contract/rules/digits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sendSignInCode, signInWithCode } from '../../queries/account';
import { errorMessage } from '../../services/api/api-error';
import { showError, showToast } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Welcome } from './Welcome';

const CODE_LENGTH = 6;

const isComplete = (code: string): boolean => code.length === CODE_LENGTH;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  /** Drawn below the form, and given the means to enter a code. */
  children?: (enterCode: (code: string) => void) => ReactNode;
}

export function CodeStep({ email, onChangeEmail, children }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const signIn = useMutation({ mutationFn: (entered: string) => signInWithCode(email, entered) });
  const resend = useMutation({
    mutationFn: () => sendSignInCode(email),
    onMutate() {
      setCode('');
      signIn.reset();
    },
    onSuccess: () => showToast({ message: t('account.signIn.resent'), tone: 'success' }),
    onError: showError,
  });

  const enter = (text: string): void => {
    if (signIn.isPending) return;
    // A code pasted from an email often comes with spaces.
    const digits = plainDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits === code) return;
    if (isComplete(digits)) signIn.mutate(digits);
    else signIn.reset();
  };

  return (
    <>
      <Welcome
        title={t('account.signIn.checkEmail')}
        message={t('account.signIn.sentTo', { email })}
      />
      <Field
        label={t('account.signIn.code')}
        value={code}
        error={signIn.error ? errorMessage(signIn.error) : undefined}
        onChangeText={enter}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
      />
      <Button
        title={t('account.signIn.submit')}
        disabled={!isComplete(code)}
        loading={signIn.isPending}
        onPress={() => signIn.mutate(code)}
      />
      <View style={styles.others}>
        <Button
          compact
          kind="plain"
          title={t('account.signIn.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button
          compact
          kind="plain"
          accent={colors.textSoft}
          title={t('account.signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
      {children?.(enter)}
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, fontWeight: '800', letterSpacing: 8, textAlign: 'center' },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
