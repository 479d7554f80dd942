import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../queries/server-info';
import { takeWaitingAnswer } from '../../services/social-sign-in/issuer-page';
import { askIssuer, signInWithAnswer } from '../../services/social-sign-in/social-sign-in';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/FieldFrame';

export function SocialSignIn(): ReactElement {
  const { t } = useTranslation();
  const issuers = useServerInfo()?.issuers ?? [];
  const finish = useMutation({ mutationFn: signInWithAnswer });
  const start = useMutation({
    mutationFn: askIssuer,
    onMutate: () => finish.reset(),
    onSuccess(answer) {
      if (answer) finish.mutate(answer);
    },
  });

  const signIn = finish.mutate;
  useEffect(() => {
    const answer = takeWaitingAnswer();
    if (answer) signIn(answer);
  }, [signIn]);

  return (
    <>
      {issuers.map(({ id, name }) => (
        <Button
          key={id}
          kind="secondary"
          title={t('account.signIn.continueWith', { name })}
          loading={finish.isPending || (start.isPending && start.variables === id)}
          onPress={() => start.mutate(id)}
        />
      ))}
      <ErrorText message={(start.error ?? finish.error)?.message} />
    </>
  );
}
