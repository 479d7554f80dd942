import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocalCityName } from '../../queries/cities';
import { useIsLaunching } from '../../queries/Launch';
import { useRequestCount } from '../../queries/radar-edits';
import { useConnection } from '../../store/slices/connection';
import { useDeviceLocation } from '../../store/slices/location';
import { useView } from '../../store/slices/view';
import { colors } from '../../theme/colors';
import { isTextLarge, space, TOUCH_TARGET } from '../../theme/layout';
import { ActivityButton } from '../activity/ActivityButton';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VenueSearch } from '../venue/VenueSearch';
import { CityPicker } from './CityPicker';

/** How many letters fit between the buttons in the title's full size. */
const LETTERS = { roomy: 10, cramped: 7 };
const NARROW_WINDOW = 360;

function usePlaceName(): string {
  const { t } = useTranslation();
  const scope = useView((view) => view.scope);
  const status = useDeviceLocation((location) => location.status);
  const city = useLocalCityName();
  if (scope === 'global') return t('feed.worldwide');
  return city ?? t(status === 'denied' ? 'feed.noCity' : 'feed.nearYou');
}

/** Offline has a banner of its own. */
function LiveBadge(): ReactElement | null {
  const { t } = useTranslation();
  const status = useConnection((connection) => connection.status);
  if (status === 'offline') return null;
  const isLive = status === 'live';
  return (
    <Badge
      live={isLive}
      label={t(`connection.${status}`)}
      accent={isLive ? colors.green : colors.textMuted}
    />
  );
}

function RadarButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRequestCount();
  return (
    <IconButton
      kind="plain"
      icon="radio-outline"
      color={colors.pink}
      count={count}
      label={count > 0 ? t('feed.openRadarWithRequests', { count }) : t('feed.openRadar')}
      onPress={() => navigation.navigate('Radar')}
    />
  );
}

interface FeedHeaderProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function FeedHeader({ isRefreshing, onRefresh }: FeedHeaderProps): ReactElement {
  const { t } = useTranslation();
  const hasButtons = !useIsLaunching();
  const place = usePlaceName();
  const [isPicking, setPicking] = useState(false);
  const [isSearching, setSearching] = useState(false);
  const isCramped = useWindowDimensions().width < NARROW_WINDOW || isTextLarge;
  const isLong = place.length > (isCramped ? LETTERS.cramped : LETTERS.roomy);

  return (
    <View style={styles.header}>
      {hasButtons && (
        <>
          <IconButton
            kind="plain"
            icon="search"
            label={t('feed.search.title')}
            onPress={() => setSearching(true)}
          />
          <IconButton
            kind="plain"
            icon="refresh"
            label={t('feed.refresh')}
            color={colors.textSoft}
            disabled={isRefreshing}
            onPress={onRefresh}
          />
        </>
      )}
      <View style={[styles.middle, !hasButtons && styles.betweenButtons]}>
        <View style={styles.eyebrow}>
          {!isCramped && (
            <Text
              variant="label"
              color={colors.pink}
              maxFontSizeMultiplier={1}
              style={styles.spaced}
            >
              {t('feed.eyebrow')}
            </Text>
          )}
          <LiveBadge />
        </View>
        <View role="heading" aria-level={1} style={styles.title}>
          <Touchable
            label={t('feed.changeCity', { place })}
            haptic="light"
            onPress={() => setPicking(true)}
            style={styles.place}
          >
            <Text
              variant="title"
              center
              maxFontSizeMultiplier={1.15}
              style={[styles.name, isLong && styles.longName]}
            >
              {place}
            </Text>
            <Icon name="chevron-down" size={16} color={colors.textMuted} />
          </Touchable>
        </View>
      </View>
      {hasButtons && <RadarButton />}
      {hasButtons && <ActivityButton />}
      {isSearching && <VenueSearch onClose={() => setSearching(false)} />}
      {isPicking && <CityPicker visible onClose={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  middle: { flex: 1, alignItems: 'center' },
  betweenButtons: { marginHorizontal: 2 * TOUCH_TARGET },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 21 },
  spaced: { letterSpacing: 3 },
  title: { maxWidth: '100%', marginTop: -space.sm, marginBottom: -space.xs },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.md },
  name: { flexShrink: 1, fontSize: 24, lineHeight: 28, fontWeight: '900', letterSpacing: 1 },
  longName: { fontSize: 16, lineHeight: 19, letterSpacing: 0, paddingVertical: space.sm },
});
