import type { Person } from '@nightlife/contract/schemas/person';
import { t } from 'i18next';
import { setSilenced } from '../../queries/chat-members';
import { confirm, showError, showToast, type MenuAction } from '../../store/slices/overlays';

/** A host's way to silence a member, after a question, or to let them speak again. */
export function silenceAction(
  conversationId: string,
  { id: userId, displayName: name }: Person,
  silenced: boolean,
): MenuAction {
  async function onPress(): Promise<void> {
    const question = {
      title: t('chat.members.silenceTitle', { name }),
      message: t('chat.members.silenceMessage'),
      confirmLabel: t('chat.members.silenceConfirm'),
      destructive: true,
    };
    if (silenced && !(await confirm(question))) return;
    const message = t(silenced ? 'chat.members.silencedNow' : 'chat.members.speaksNow', { name });
    await setSilenced(conversationId, userId, silenced).then(
      () => showToast({ message }),
      showError,
    );
  }
  return silenced
    ? { label: t('chat.members.silence', { name }), icon: 'mic-off-outline', onPress }
    : { label: t('chat.members.unsilence', { name }), icon: 'mic-outline', onPress };
}
