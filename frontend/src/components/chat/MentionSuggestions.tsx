import type { ChatMember, Message } from '@nightlife/contract/schemas/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { matchesPerson, useMentionable } from '../../queries/chat-members';
import { handleOf } from '../../services/format';
import { useSession } from '../../store/slices/session';
import { colors } from '../../theme/colors';
import { isTextLarge, space, TOUCH_TARGET } from '../../theme/layout';
import { RoleBadge } from '../party/RoleBadge';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useDebounced } from '../ui/use-debounced';
import { useFriends } from './use-friends';

const MAX_SUGGESTIONS = 8;

type Suggestion = Person & Pick<ChatMember, 'role'>;

interface MentionSuggestionsProps {
  conversationId: string;
  typed: string;
  /** Their senders are suggested until the server answers, and offline. */
  messages: Message[];
  onChoose: (person: Person) => void;
}

/** Hosts, then friends, then whoever wrote last. */
function sendersOf(messages: Message[], friendIds: string[] = []): Suggestion[] {
  const senders = messages.flatMap(({ sender, senderRole: role }) =>
    sender ? { ...sender, role } : [],
  );
  const tierOf = ({ id, role }: Suggestion): number => (role ? 2 : Number(friendIds.includes(id)));
  return [...new Map(senders.reverse().map((sender) => [sender.id, sender])).values()].sort(
    (a, b) => tierOf(b) - tierOf(a),
  );
}

export function MentionSuggestions({
  conversationId,
  typed,
  messages,
  onChoose,
}: MentionSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const viewerId = useSession((session) => session.userId);
  const friendIds = useFriends();
  const fits = (people: Suggestion[] = []): Suggestion[] =>
    people.filter(matchesPerson(typed)).filter(({ id }) => id !== viewerId);
  const members = fits(useMentionable(conversationId, useDebounced(typed)));
  const suggestions = members.length > 0 ? members : fits(sendersOf(messages, friendIds));
  if (suggestions.length === 0) return null;

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {suggestions.slice(0, MAX_SUGGESTIONS).map((person) => (
        <Touchable
          key={person.id}
          label={t('chat.composer.mention', { name: person.displayName, handle: handleOf(person) })}
          onPress={() => onChoose(person)}
          style={styles.row}
        >
          <Avatar user={person} size={28} ring={person.role ? colors.gold : undefined} />
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {person.displayName}
          </Text>
          <Text variant="meta" color={colors.textMuted} numberOfLines={1} style={styles.handle}>
            {handleOf(person)}
          </Text>
          {person.role && !isTextLarge && <RoleBadge role={person.role} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Half a row shows that there are more, and the rest of a small screen stays with the chat.
  list: { maxHeight: TOUCH_TARGET * 3.5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  name: { flexShrink: 1 },
  handle: { flexGrow: 1, flexShrink: 1 },
});
