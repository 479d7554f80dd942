import type { Post } from '@nightlife/contract/schemas/post';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { findListedChat } from '../../queries/chat-cache';
import { openDirectChat } from '../../queries/conversations';
import { savedFriend } from '../../queries/radar';
import { hasStatus } from '../../services/api/api-error';
import { editDraft } from '../../store/slices/chat';
import { showError } from '../../store/slices/overlays';

type Addressee = { userId: string } | { post: Post };

/** With no network and no chat yet, the person's own id stands in for the chat's. */
async function chatIdWith(userId: string, post?: Post): Promise<string> {
  const listed = findListedChat(({ peer }) => peer?.id === userId);
  if (listed) return listed.id;
  try {
    return (await openDirectChat(post ? { postId: post.id } : { userId })).id;
  } catch (error) {
    const friend = savedFriend(userId);
    const peer = friend ?? post?.author;
    if (!hasStatus(error, 0) || !peer) throw error;
    editDraft(userId, { opens: { peer, postId: friend ? undefined : post?.id } });
    return userId;
  }
}

/** Opens the chat with a friend, or with a post's author and that post ready to be quoted. */
export function useDirectChat(): UseMutationResult<string, Error, Addressee> {
  const navigation = useNavigation();
  return useMutation<string, Error, Addressee>({
    async mutationFn(to) {
      if ('userId' in to) return chatIdWith(to.userId);
      const { id, author, photoKey, venue } = to.post;
      const chatId = await chatIdWith(author?.id ?? '', to.post);
      editDraft(chatId, { quotedPost: { id, photoKey, venueName: venue.name } });
      return chatId;
    },
    onSuccess: (conversationId) => navigation.navigate('Chat', { conversationId }),
    onError: showError,
  });
}
