import type { Person } from '@nightlife/contract/schemas/person';
import { t } from 'i18next';
import { useCallback } from 'react';
import { useSilenceMember } from '../../queries/chat-members';
import { confirm, showError, showToast } from '../../store/slices/overlays';

/** A host's way to silence a member, after a question, or to let them speak again. */
export function useSilence(conversationId: string): (member: Person, silenced: boolean) => void {
  const { mutateAsync } = useSilenceMember(conversationId);
  return useCallback(
    async ({ id: userId, displayName: name }, silenced) => {
      const question = {
        title: t('chat.members.silenceTitle', { name }),
        message: t('chat.members.silenceMessage'),
        confirmLabel: t('chat.members.silenceConfirm'),
        destructive: true,
      };
      if (silenced && !(await confirm(question))) return;
      const message = t(silenced ? 'chat.members.silencedNow' : 'chat.members.speaksNow', { name });
      await mutateAsync({ userId, silenced }).then(() => showToast({ message }), showError);
    },
    [mutateAsync],
  );
}
