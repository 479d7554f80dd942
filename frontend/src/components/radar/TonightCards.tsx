import { isOnNow } from '@nightlife/contract/rules/nights';
import type { RadarFriend } from '@nightlife/contract/schemas/radar';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../services/format';
import { formatDayAndTime } from '../../services/party/party-times';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { HeatCard } from '../ui/HeatCard';
import { Row } from '../ui/Row';
import { ReadingLine } from '../venue/ReadingLine';
import { FriendRow } from './FriendRow';
import type { RadarRow } from './radar-rows';

/** Leaves room on the screen for the next place. */
const FRIENDS_SHOWN = 4;

type CardProps<Type> = { row: Extract<RadarRow, { type: Type }>; now: number };

function Friends({
  friends,
  children,
}: {
  friends: RadarFriend[];
  children: (friend: RadarFriend) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  const shown =
    isWhole || friends.length <= FRIENDS_SHOWN ? friends : friends.slice(0, FRIENDS_SHOWN - 1);
  return (
    <View style={styles.friends}>
      {shown.map(children)}
      {shown.length < friends.length && (
        <Button
          compact
          kind="plain"
          title={t('radar.moreFriends', { count: friends.length - shown.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </View>
  );
}

export function FriendsAtVenue({ row, now }: CardProps<'atVenue'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venue, reading } = row;
  return (
    <HeatCard occupancy={reading.occupancy} contentStyle={styles.card}>
      <Row
        brief
        title={venue.name}
        onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
      >
        <ReadingLine reading={reading} />
      </Row>
      <Friends friends={row.friends}>
        {(friend) => {
          const { taggedAt, locationVerified } = friend.outAt!;
          const age = formatAge(taggedAt, now);
          return (
            <FriendRow
              key={friend.person.id}
              friend={friend}
              surface={colors.card}
              isPresent={locationVerified}
              subtitle={locationVerified ? age : t('radar.unverified', { age })}
            />
          );
        }}
      </Friends>
    </HeatCard>
  );
}

export function FriendsAtParty({ row, now }: CardProps<'atParty'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { partyId, title, venueName, startsAt, timeZone } = row.party;
  const time = isOnNow(row.party, now) ? t('radar.onNow') : formatDayAndTime(startsAt, timeZone);
  return (
    <HeatCard accent={colors.purple} contentStyle={styles.card}>
      <Row
        brief
        title={title}
        subtitle={t('radar.partyAt', { time, venue: venueName })}
        onPress={() => navigation.navigate('Party', { partyId })}
      />
      <Friends friends={row.friends}>
        {(friend) => <FriendRow key={friend.person.id} friend={friend} surface={colors.card} />}
      </Friends>
    </HeatCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingLeft: 5 },
  friends: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
