import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../components/chat/MemberRow';
import { useSilence } from '../../components/chat/use-silence';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { Header } from '../../components/ui/Header';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useChatMembers } from '../../queries/chat-members';
import { useConversation } from '../../queries/conversations';
import type { ScreenProps } from '../../routes';

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const chat = useConversation(conversationId).data;
  const query = useChatMembers(conversationId);
  const silence = useSilence(conversationId);

  return (
    <Screen header={<Header title={t('chat.members.title')} subtitle={chat?.party?.title} />}>
      <OfflineBanner />
      <PagedList query={query} keyOf={({ id }) => id}>
        {(member) => <MemberRow member={member} onSilence={chat?.myRole ? silence : undefined} />}
      </PagedList>
    </Screen>
  );
}
