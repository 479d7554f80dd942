import { distanceM } from '@nightlife/contract/rules/distance';
import { formatMoney } from '@nightlife/contract/rules/money';
import { calendarDateAt, toWallClock } from '@nightlife/contract/rules/nights';
import type { PartyCard as Card } from '@nightlife/contract/schemas/party';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDistanceOrigin } from '../../queries/area';
import { useWithRsvp } from '../../queries/rsvps';
import { formatDistance } from '../../services/format';
import { formatDateFrom, statusAt } from '../../services/party/party-times';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { Chip, ChipRow } from '../ui/Chip';
import { HeatCard } from '../ui/HeatCard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNow } from '../ui/use-now';
import { Flyer } from './Flyer';
import { FriendsGoing } from './FriendsGoing';
import { PartyStatusBadge } from './PartyStatusBadge';

/** Further away, the city's name says more than the distance. */
const NEARBY_M = 100_000;

function PriceChip({ party }: { party: Card }): ReactElement | null {
  const { t } = useTranslation();
  const { soldOut, priceFromMinor, currency } = party;
  if (soldOut) return <Chip icon="ticket" label={t('parties.soldOut')} accent={colors.error} />;
  if (priceFromMinor === null) return null;
  const label =
    priceFromMinor > 0 && currency
      ? t('parties.priceFrom', { price: formatMoney(priceFromMinor, currency) })
      : t('parties.free');
  return <Chip icon="ticket" label={label} accent={colors.gold} />;
}

interface PartyCardProps {
  party: Card & { invited?: boolean };
}

export const PartyCard = memo(function PartyCard({ party: saved }: PartyCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const party = useWithRsvp(saved);
  const { venue, startsAt } = party;
  const origin = useDistanceOrigin();
  const now = useNow();
  const isOver = statusAt(party, now) === 'ended';
  const today = calendarDateAt(now, venue.timeZone);
  const [date = '', time] = toWallClock(startsAt, venue.timeZone).split('T');
  const metres = origin ? distanceM(origin, venue) : Infinity;
  const isGoing = party.myRsvp === 'going';
  const accent = isGoing ? colors.green : colors.pink;

  return (
    <Touchable onPress={() => navigation.navigate('Party', { partyId: party.id })}>
      <HeatCard
        accent={party.status === 'published' ? accent : colors.slate}
        contentStyle={styles.card}
      >
        <Flyer flyerKey={party.flyerKey} width={72} height={96} />
        <View style={styles.body}>
          <View style={styles.top}>
            <View style={styles.names}>
              <Text variant="cardTitle" numberOfLines={2}>
                {party.title}
              </Text>
              <Text variant="meta" color={colors.textMuted} numberOfLines={2}>
                {venue.name} · {metres <= NEARBY_M ? formatDistance(metres) : venue.city}
              </Text>
            </View>
            <View style={styles.start}>
              <Text variant="label" color={accent} maxFontSizeMultiplier={1.3}>
                {formatDateFrom(today, date)}
              </Text>
              <Text variant="figure">{time}</Text>
            </View>
          </View>
          <FriendsGoing friends={party.friendsGoing} isOver={isOver} />
          <ChipRow>
            {party.invited && <Badge label={t('parties.invited')} accent={colors.gold} />}
            <PartyStatusBadge party={party} />
            <Chip
              icon={isGoing ? 'checkmark-circle' : 'people'}
              accent={isGoing ? colors.green : undefined}
              label={t(`parties.${isOver ? 'went' : 'going'}${isGoing ? 'WithYou' : ''}`, {
                count: party.goingCount,
              })}
            />
            <PriceChip party={party} />
          </ChipRow>
        </View>
      </HeatCard>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  body: { flex: 1, justifyContent: 'space-between', gap: space.sm },
  top: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 90, gap: 2 },
  start: { alignItems: 'flex-end' },
});
