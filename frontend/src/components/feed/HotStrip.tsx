import { distanceM, isLocal, type Point } from '@nightlife/contract/rules/distance';
import { isHot } from '@nightlife/contract/rules/reading';
import type { Place } from '@nightlife/contract/schemas/place';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDistanceOrigin } from '../../queries/area';
import { useIsLaunching } from '../../queries/Launch';
import { usePlaces } from '../../queries/places';
import { formatDistance, joinFacts } from '../../services/format';
import { alpha, colors, heat } from '../../theme/colors';
import { fontScale } from '../../theme/font-scale';
import { GUTTER, radius, space } from '../../theme/layout';
import { useRankedPlaces } from '../places/use-ranked-places';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNow } from '../ui/use-now';
import { musicOf } from '../venue/reading-text';
import { useHeldUnderFinger } from './use-held-under-finger';

const MOST_SCALE = 1.3;
/** Holds a tile's two lines, so that the strip's height is known before it is drawn. */
const TILE_HEIGHT = 12 + Math.round(36 * Math.min(Math.max(fontScale, 1), MOST_SCALE));
const MOST_TILES = 8;
/** As many as the widest column shows without scrolling. */
const FIRST_TILES = 3;

interface HotTileProps {
  place: Place;
  origin: Point | null;
  withPhoto: boolean;
}

const HotTile = memo(function HotTile({ place, origin, withPhoto }: HotTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venue, photoKey } = place;
  const occupancy = place.occupancy ?? 'empty';
  const where =
    origin && isLocal(origin, venue) ? formatDistance(distanceM(origin, venue)) : venue.city;
  return (
    <Touchable
      role="link"
      haptic="light"
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
      style={[styles.tile, { borderColor: alpha(heat[occupancy].rim, 0.4) }]}
    >
      {withPhoto ? (
        <Photo photoKey={photoKey} size="thumb" priority="low" style={styles.photo} />
      ) : (
        <View style={styles.photo} />
      )}
      <View style={styles.lines}>
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={MOST_SCALE}>
          {venue.name}
        </Text>
        <Text
          variant="meta"
          color={colors.textMuted}
          numberOfLines={1}
          maxFontSizeMultiplier={MOST_SCALE}
        >
          <Text variant="meta" color={heat[occupancy].text} maxFontSizeMultiplier={MOST_SCALE}>
            {t(`common.occupancy.${occupancy}`)}
          </Text>
          {` · ${joinFacts(where, musicOf(place))}`}
        </Text>
      </View>
    </Touchable>
  );
});

/**
 * The busiest venues of the view. It is a hint, so it shows nothing rather than an error. While
 * `isWaiting` for the first post's photo, it draws as little as it can.
 */
export const HotStrip = memo(function HotStrip({
  isWaiting,
}: {
  isWaiting: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const origin = useDistanceOrigin();
  const { data, isLoading } = usePlaces('hot');
  const isLaunching = useIsLaunching();
  const ranked = useRankedPlaces(data?.items, 'hot', useNow());
  const [hot, touches] = useHeldUnderFinger(ranked.filter(isHot));
  // It keeps its place while it loads, or its arrival would move a post from under a thumb.
  if (hot.length === 0 && !isLoading) return null;
  if (isLaunching) return <View style={styles.room} />;

  return (
    <ScrollView
      {...touches}
      role="region"
      aria-label={t('feed.hot')}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tiles}
    >
      <View style={styles.mark}>
        <Icon name="flame" size={18} color={colors.orange} />
        <Text variant="label" color={colors.orange} maxFontSizeMultiplier={1} style={styles.word}>
          {t('feed.places.sort.hot')}
        </Text>
      </View>
      {hot.length === 0 && <Skeleton width={180} height={TILE_HEIGHT} />}
      {hot.slice(0, isWaiting ? FIRST_TILES : MOST_TILES).map((place) => (
        <HotTile key={place.venue.id} place={place} origin={origin} withPhoto={!isWaiting} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  tiles: { gap: space.sm, paddingLeft: space.md, paddingRight: GUTTER, paddingTop: 2 },
  room: { height: TILE_HEIGHT + 2 },
  mark: { width: 28, alignItems: 'center', justifyContent: 'center' },
  word: { letterSpacing: 0.5 },
  tile: {
    maxWidth: 280,
    minHeight: TILE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  photo: { width: 38, height: 38, borderRadius: 10, backgroundColor: colors.panel },
  lines: { flexShrink: 1 },
});
