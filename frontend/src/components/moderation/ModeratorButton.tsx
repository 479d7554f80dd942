import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showError, showToast } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { Button, type ButtonProps } from '../ui/Button';

interface ModeratorButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Asked first, for an action that cannot simply be taken back. */
  question?: { title: string; message: string | (() => Promise<string>) };
  act: () => Promise<void>;
  done: string;
  /** Offered afterwards, for an action that can. */
  undo?: () => Promise<void>;
}

export function ModeratorButton({
  question,
  act,
  done,
  undo,
  ...button
}: ModeratorButtonProps): ReactElement {
  const { t } = useTranslation();
  const action = undo && {
    label: t('common.undo'),
    onPress: () =>
      void undo().then(() => showToast({ message: t('moderation.hidden.restored') }), showError),
  };
  const { mutate, isPending } = useMutation({
    mutationFn: act,
    onSuccess: () => showToast({ message: done, tone: 'success', action }),
    onError: showError,
  });
  const press = async (): Promise<void> => {
    if (!question) return mutate();
    const { title, message } = question;
    const isConfirmed = await confirm({
      title,
      message: typeof message === 'string' ? message : await message(),
      confirmLabel: button.title,
      destructive: button.kind === 'danger',
    });
    if (isConfirmed) mutate();
  };
  return (
    <Button
      compact
      kind="tinted"
      accent={colors.staff}
      {...button}
      loading={isPending}
      onPress={() => press().catch(showError)}
    />
  );
}
