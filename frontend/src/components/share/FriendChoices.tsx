import { searchMatcher, searchTerms } from '@nightlife/contract/rules/search';
import type { Person } from '@nightlife/contract/schemas/person';
import type { Radar } from '@nightlife/contract/schemas/radar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRadarFact } from '../../queries/radar';
import { handleOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** More friends than fit a small phone get a search field. */
const SEARCH_FROM = 7;
/** The rest are found by search, so that the sheet opens at once with hundreds of friends. */
const MOST_LISTED = 40;

const friendsOf = (radar: Radar): Person[] => radar.friends.map(({ person }) => person);

interface FriendChoicesProps {
  tickedIds: string[];
  onTick: (friend: Person, isTicked: boolean) => void;
}

export function FriendChoices({ tickedIds, onTick }: FriendChoicesProps): ReactElement {
  const { t } = useTranslation();
  const friends = useRadarFact(friendsOf) ?? [];
  const [search, setSearch] = useState('');
  if (friends.length === 0) return <Text color={colors.textSoft}>{t('share.noFriends')}</Text>;

  const matches = searchMatcher(search);
  const found = friends.filter(
    ({ displayName, username }) => !search || matches(searchTerms(displayName, username)),
  );
  const listed = found.filter(({ id }, index) => index < MOST_LISTED || tickedIds.includes(id));
  return (
    <>
      {friends.length >= SEARCH_FROM && (
        <SearchField label={t('share.search')} value={search} onChangeText={setSearch} />
      )}
      <View>
        {listed.map((friend) => {
          const isTicked = tickedIds.includes(friend.id);
          return (
            <Touchable
              key={friend.id}
              role="checkbox"
              aria-checked={isTicked}
              haptic="light"
              onPress={() => onTick(friend, !isTicked)}
              style={styles.friend}
            >
              <Avatar user={friend} />
              <View style={styles.names}>
                <Text variant="strong" numberOfLines={1}>
                  {friend.displayName}
                </Text>
                <Text variant="meta" color={colors.textMuted} numberOfLines={1}>
                  {handleOf(friend)}
                </Text>
              </View>
              <Icon
                name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isTicked ? colors.pink : colors.textMuted}
              />
            </Touchable>
          );
        })}
      </View>
      {found.length === 0 && <Text color={colors.textSoft}>{t('share.noMatch')}</Text>}
      {found.length > listed.length && (
        <Text color={colors.textSoft}>
          {t('share.more', { count: found.length - listed.length })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  friend: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  names: { flex: 1 },
});
