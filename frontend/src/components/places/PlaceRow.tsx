import { distanceM, isLocal } from '@nightlife/contract/rules/distance';
import type { NearbyPlace, Place } from '@nightlife/contract/schemas/place';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '../../queries/area';
import { formatAge, formatDistance, joinFacts } from '../../services/format';
import { alpha, colors, heat } from '../../theme/colors';
import { isTextLarge, space } from '../../theme/layout';
import { readingStrength } from '../feed/post-age';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import {
  categoryOf,
  musicOf,
  openingOf,
  sayersOf,
  TREND_ICONS,
  venueClock,
} from '../venue/reading-text';
import { Fact, FactLine, TileRow } from './TileRow';

const MOST_FACES = 3;

interface PlaceRowProps {
  /** Already aged to `now`. */
  place: Place & Partial<NearbyPlace>;
  origin: Area['origin'];
  now: number;
}

function distanceFrom(origin: Area['origin'], { venue }: Place): string | null {
  if (!origin) return null;
  const distance = formatDistance(distanceM(origin.point, venue));
  return origin.cityName ? t('feed.places.fromCentre', { distance }) : distance;
}

/** Friends who are there, and tonight's party. */
function Company({ place, now }: { place: Place; now: number }): ReactElement | null {
  const friends = place.latestAt ? place.friends : [];
  const party = place.party && Date.parse(place.party.endsAt) > now ? place.party : null;
  const [first] = friends;
  if (!first && !party) return null;
  return (
    <FactLine>
      {friends.slice(0, MOST_FACES).map((friend, index) => (
        <View key={friend.id} style={index > 0 && styles.overlapping}>
          <Avatar user={friend} size={16} />
        </View>
      ))}
      {first && (
        <Fact isUsersText color={colors.green}>
          {t('feed.places.friends', {
            name: first.displayName.split(' ')[0] ?? '',
            count: friends.length,
            others: friends.length - 1,
          })}
        </Fact>
      )}
      {party && <Icon name="ticket" size={12} color={colors.gold} />}
      {party && (
        <Fact isUsersText grows color={colors.gold}>
          {joinFacts(venueClock(party.startsAt, place.venue.timeZone), party.title)}
        </Fact>
      )}
    </FactLine>
  );
}

/** All that decides for or against a venue, in four lines. */
export const PlaceRow = memo(function PlaceRow({
  place,
  origin,
  now,
}: PlaceRowProps): ReactElement {
  const navigation = useNavigation();
  const { venue, occupancy, vibe, trend, queue, latestAt, opening } = place;
  const where = distanceFrom(origin, place);
  const isElsewhere = !origin || !isLocal(origin.point, venue);
  const hours = openingOf(opening, venue.timeZone, now);

  return (
    <TileRow
      testID={`place-${venue.id}`}
      photoKey={place.photoKey}
      blurhash={place.blurhash}
      icon={venue.category === 'nightclub' ? 'disc-outline' : 'wine-outline'}
      rim={
        occupancy && latestAt
          ? alpha(heat[occupancy].rim, 0.55 * readingStrength(latestAt, now))
          : undefined
      }
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
    >
      <FactLine>
        <Text variant="cardTitle" numberOfLines={isTextLarge ? 2 : 1} style={styles.name}>
          {venue.name}
        </Text>
        {occupancy && trend && (
          <Icon name={TREND_ICONS[trend]} size={15} color={heat[occupancy].text} />
        )}
        {occupancy && (
          <Text variant="cardTitle" color={heat[occupancy].text} style={styles.occupancy}>
            {t(`common.occupancy.${occupancy}`)}
          </Text>
        )}
      </FactLine>
      {latestAt ? (
        <>
          <FactLine>
            <Fact grows color={colors.text} isUsersText={!!place.music && !place.genres[0]}>
              {joinFacts(
                vibe && t(`common.vibe.${vibe}`),
                queue && t(`post.queue.${queue}`),
                musicOf(place),
              )}
            </Fact>
            {trend && <Fact>{t(`venue.trend.${trend}`)}</Fact>}
          </FactLine>
          <Fact>
            {joinFacts(isElsewhere ? venue.city : where, sayersOf(place), formatAge(latestAt, now))}
          </Fact>
        </>
      ) : (
        <>
          <Fact>{joinFacts(categoryOf(venue), where, t('feed.places.unposted'))}</Fact>
          {hours && <Fact color={opening?.isOpen ? colors.green : undefined}>{hours}</Fact>}
        </>
      )}
      <Company place={place} now={now} />
    </TileRow>
  );
});

/** Holds the row of a venue that no longer belongs in the list, without its outdated facts. */
export function LeftPlaceRow({ place: { venue } }: { place: Place }): ReactElement {
  const navigation = useNavigation();
  return (
    <TileRow
      photoKey={null}
      icon="moon-outline"
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
    >
      <Text variant="cardTitle" color={colors.textMuted} numberOfLines={1}>
        {venue.name}
      </Text>
      <Fact>{t('feed.places.left')}</Fact>
    </TileRow>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, lineHeight: 19 },
  occupancy: { flexShrink: 0, fontWeight: '900', lineHeight: 19 },
  overlapping: { marginLeft: -space.sm },
});
