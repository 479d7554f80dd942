import type { Post } from '@nightlife/contract/schemas/post';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { openDirectChat } from '../../queries/conversations';
import { editDraft } from '../../store/slices/chat';
import { showError } from '../../store/slices/overlays';

type Addressee = { userId: string } | { post: Post };

/** Opens the chat with a friend, or with a post's author and that post ready to be quoted. */
export function useDirectChat(): UseMutationResult<string, Error, Addressee> {
  const navigation = useNavigation();
  return useMutation<string, Error, Addressee>({
    async mutationFn(to) {
      if ('userId' in to) return (await openDirectChat(to)).id;
      const { id, photoKey, venue } = to.post;
      const chat = await openDirectChat({ postId: id });
      editDraft(chat.id, { quotedPost: { id, photoKey, venueName: venue.name } });
      return chat.id;
    },
    onSuccess: (conversationId) => navigation.navigate('Chat', { conversationId }),
    onError: showError,
  });
}
