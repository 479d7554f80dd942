import type { Party } from '@nightlife/contract/schemas/party';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { FriendsGoing } from './FriendsGoing';

const FACES = 5;
const OVERLAP = 10;

/** The first few faces, friends first and ringed in green, with the count. */
export function Attendees({ party, isOver }: { party: Party; isOver: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {party.attendees.length > 0 && (
        <View style={styles.faces}>
          {party.attendees.slice(0, FACES).map((person) => (
            <View key={person.id} style={styles.face}>
              <Avatar
                user={person}
                size={34}
                ring={person.friendship === 'friends' ? colors.green : undefined}
              />
            </View>
          ))}
        </View>
      )}
      <View style={styles.lines}>
        <Text variant="strong">
          {t(isOver ? 'parties.went' : 'parties.going', { count: party.goingCount })}
        </Text>
        <FriendsGoing friends={party.friendsGoing} isOver={isOver} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  faces: { flexDirection: 'row', paddingLeft: OVERLAP },
  face: {
    marginLeft: -OVERLAP,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
