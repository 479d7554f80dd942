import type { ChatMember } from '@nightlife/contract/schemas/chat';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberRow } from '../../components/chat/MemberRow';
import { silenceAction } from '../../components/chat/silence';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { useBlockAndReport } from '../../components/people/use-block-and-report';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useDebounced } from '../../components/ui/use-debounced';
import { heldChat } from '../../queries/chat-cache';
import { useChatMembers } from '../../queries/chat-members';
import { useConversation } from '../../queries/conversations';
import type { ScreenProps } from '../../routes';
import { showMenu } from '../../store/slices/overlays';
import { GUTTER, space } from '../../theme/layout';

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const chat = heldChat(useConversation(conversationId).data);
  const [search, setSearch] = useState('');
  const query = useChatMembers(conversationId, useDebounced(search.trim()), useIsFocused());
  const safety = useBlockAndReport();

  function showOptions(member: ChatMember): void {
    const maySilence = chat?.myRole && !member.role;
    showMenu({
      title: member.displayName,
      actions: [
        ...(maySilence ? [silenceAction(conversationId, member, !member.silenced)] : []),
        ...(member.blocked ? [] : safety.menuActions(member)),
      ],
    });
  }

  const subtitle = chat?.party
    ? t('chat.members.subtitle', { count: chat.memberCount, title: chat.party.title })
    : undefined;
  return (
    <Screen header={<Header title={t('chat.members.title')} subtitle={subtitle} />}>
      <View style={styles.search}>
        <SearchField label={t('chat.members.search')} value={search} onChangeText={setSearch} />
      </View>
      <OfflineBanner />
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('chat.members.noneTitle')}
            message={t('chat.members.noneMessage')}
          />
        }
      >
        {(member) => <MemberRow member={member} onOptions={showOptions} />}
      </PagedList>
      {safety.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: space.md },
});
