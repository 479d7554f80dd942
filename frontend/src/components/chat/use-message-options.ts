import type { ConversationDetail, Message } from '@nightlife/contract/schemas/chat';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback } from 'react';
import { useDeleteMessage } from '../../queries/chat-history';
import { nameOf } from '../../services/format';
import { haptic } from '../../services/haptics';
import { confirm, showError, showMenu, type MenuAction } from '../../store/slices/overlays';
import { useSession } from '../../store/slices/session';
import { copyActions } from './copy-actions';
import { useSilence } from './use-silence';

interface Handlers {
  onReply: (message: Message) => void;
  onReport: (message: Message) => void;
  onShowOriginal: (reply: Message) => void;
}

/** Gives the function that opens a message's menu, with what this viewer may do to it. */
export function useMessageOptions(
  { id, myRole, readOnly }: ConversationDetail,
  { onReply, onReport, onShowOriginal }: Handlers,
): (message: Message) => void {
  const navigation = useNavigation();
  const viewerId = useSession((session) => session.userId);
  const { mutateAsync: deleteMessage } = useDeleteMessage();
  const silence = useSilence(id);

  return useCallback(
    (message) => {
      const { sender, quotedPost } = message;
      if (!sender) return;
      const isMine = sender.id === viewerId;
      const removal = isMine ? 'delete' : 'remove';
      const actions: MenuAction[] = [];
      const offer = (action: MenuAction): number => actions.push(action);

      async function remove(): Promise<void> {
        const confirmed = await confirm({
          title: t(`chat.actions.${removal}Title`),
          message: t('chat.actions.forEveryone'),
          confirmLabel: t(`chat.actions.${removal}`),
          destructive: true,
        });
        if (confirmed) await deleteMessage(message).catch(showError);
      }

      if (!readOnly) {
        offer({
          label: t('chat.actions.reply'),
          icon: 'arrow-undo-outline',
          onPress: () => onReply(message),
        });
      }
      copyActions(message.body).forEach(offer);
      if (message.replyTo) {
        offer({
          label: t('chat.actions.showOriginal'),
          icon: 'arrow-up-outline',
          onPress: () => onShowOriginal(message),
        });
      }
      if (quotedPost) {
        offer({
          label: t('chat.actions.viewPost'),
          icon: 'image-outline',
          onPress: () => navigation.navigate('PostDetail', { postId: quotedPost.id }),
        });
      }
      if (!isMine) {
        offer({
          label: t('chat.actions.report'),
          icon: 'flag-outline',
          onPress: () => onReport(message),
        });
      }
      if (myRole && !isMine && !message.senderRole) {
        offer({
          label: t('chat.members.silence', { name: sender.displayName }),
          icon: 'mic-off-outline',
          onPress: () => silence(sender, true),
        });
      }
      if (isMine || myRole) {
        offer({
          label: t(`chat.actions.${removal}`),
          icon: 'trash-outline',
          destructive: true,
          onPress: remove,
        });
      }
      haptic('medium');
      showMenu({ title: isMine ? t('chat.actions.title') : nameOf(sender), actions });
    },
    [
      deleteMessage,
      myRole,
      navigation,
      onReply,
      onReport,
      onShowOriginal,
      readOnly,
      silence,
      viewerId,
    ],
  );
}
