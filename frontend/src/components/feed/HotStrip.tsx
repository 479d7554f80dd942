import { LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { HotVenue } from '@nightlife/contract/schemas/venue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useHotVenues } from '../../queries/hot-venues';
import { alpha, colors, heat } from '../../theme/colors';
import { GUTTER, radius, space } from '../../theme/layout';
import { Photo } from '../ui/Photo';
import { SectionBreak } from '../ui/SectionBreak';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNow } from '../ui/use-now';

const TILE_HEIGHT = 50;

function HotTile({ hot, withPhoto }: { hot: HotVenue; withPhoto: boolean }): ReactElement {
  const { venue, occupancy, peopleCount, photoKey } = hot;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const word = t(`common.occupancy.${occupancy}`);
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
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {venue.name}
        </Text>
        <Text variant="meta" color={colors.textMuted} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          <Text variant="meta" color={heat[occupancy].text} maxFontSizeMultiplier={1.3}>
            {word}
          </Text>
          {` · ${t('feed.hot.people', { count: peopleCount })}`}
        </Text>
      </View>
    </Touchable>
  );
}

function Strip({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="region" aria-label={t('feed.hot.title')}>
      <View style={styles.title}>
        <SectionBreak label={t('feed.hot.title')} accent={colors.orange} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Keeps the strip's place while it loads, or its arrival would move a post from under a thumb. */
export function HotStripPlace(): ReactElement | null {
  const { data, isLoading } = useHotVenues();
  if (!isLoading && !data?.length) return null;
  return (
    <Strip>
      <Skeleton width={160} height={TILE_HEIGHT} />
    </Strip>
  );
}

/** The busiest venues of the current view. It is a hint, so it shows nothing rather than an error. */
export function HotStrip({ withPhotos }: { withPhotos: boolean }): ReactElement | null {
  const now = useNow();
  const { data, isLoading } = useHotVenues();
  const venues = data?.filter(({ latestAt }) => now - Date.parse(latestAt) < LIVE_WINDOW_MS);
  if (isLoading) return <HotStripPlace />;
  if (!venues?.length) return null;

  return (
    <Strip>
      {venues.map((hot) => (
        <HotTile key={hot.venue.id} hot={hot} withPhoto={withPhotos} />
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: GUTTER, marginTop: -space.xs },
  tiles: { gap: space.sm, paddingHorizontal: GUTTER },
  tile: {
    maxWidth: 230,
    minHeight: TILE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 5,
    paddingRight: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  photo: { width: 38, height: 38, borderRadius: 10, backgroundColor: colors.panel },
  lines: { flexShrink: 1 },
});
