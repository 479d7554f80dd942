import { distanceM } from '@nightlife/contract/rules/distance';
import type { VenueDetail } from '@nightlife/contract/schemas/venue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { ShareButton } from '../../components/share/ShareButton';
import { Button } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Footer } from '../../components/ui/Footer';
import { Hero } from '../../components/ui/Hero';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { QueryState } from '../../components/ui/QueryState';
import { SkeletonList } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../components/ui/use-now';
import { OccupancyChart } from '../../components/venue/OccupancyChart';
import { OsmCredit } from '../../components/venue/OsmCredit';
import { categoryOf, openingOf } from '../../components/venue/reading-text';
import { UsualNights, VenueFacts } from '../../components/venue/VenueFacts';
import { VenueParties } from '../../components/venue/VenueParties';
import { VenuePosts } from '../../components/venue/VenuePosts';
import { VenueSummaryPanel } from '../../components/venue/VenueSummaryPanel';
import { useDistanceOrigin } from '../../queries/area';
import { editVenue, useIsOnRadar } from '../../queries/radar-edits';
import { useVenue } from '../../queries/venues';
import type { ScreenProps } from '../../routes';
import { openDirections } from '../../services/directions';
import { formatAddress, formatWay } from '../../services/format';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';

/** In the hero's type, a longer name would cover the photo. */
const LONG_NAME = 36;

export function VenueScreen({ route, navigation }: ScreenProps<'Venue'>): ReactElement {
  const { t } = useTranslation();
  const { venueId } = route.params;
  const query = useVenue(venueId);
  const onRadar = useIsOnRadar(venueId);

  const footer = query.data && (
    <Footer row>
      <Button
        kind={onRadar ? 'tinted' : 'secondary'}
        accent={colors.green}
        icon={onRadar ? 'checkmark' : 'radio-outline'}
        title={t(onRadar ? 'venue.radar.on' : 'venue.radar.add')}
        onPress={() => editVenue({ venue: query.data, onRadar: !onRadar })}
        style={styles.action}
      />
      <Button
        icon="camera"
        title={t('venue.postHere')}
        onPress={() => navigation.navigate('Camera', { venueId })}
        style={styles.action}
      />
    </Footer>
  );

  const share = query.data && (
    <ShareButton overPhoto subject={{ kind: 'venue', id: venueId, title: query.data.name }} />
  );

  return (
    <HeroScreen actions={share} footer={footer}>
      <QueryState query={query} skeleton={<SkeletonList rows={1} height={380} />}>
        {(venue) => <VenueContent venue={venue} />}
      </QueryState>
    </HeroScreen>
  );
}

function VenueContent({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const origin = useDistanceOrigin();
  const category = categoryOf(venue);
  const opening = openingOf(venue.opening, venue.timeZone, now);
  return (
    <>
      <Hero photoKey={venue.coverPhotoKey}>
        <Text role="heading" variant={venue.name.length > LONG_NAME ? 'heading' : 'hero'}>
          {venue.name}
        </Text>
        <ChipRow>
          {category && <Chip label={category} />}
          {opening && (
            <Chip
              icon="time-outline"
              label={opening}
              accent={venue.opening?.isOpen ? colors.green : undefined}
            />
          )}
          {origin && <Chip icon="location" label={formatWay(distanceM(origin, venue))} />}
        </ChipRow>
        <View style={styles.where}>
          <Text color={colors.textSoft} style={styles.address}>
            {formatAddress(venue)}
          </Text>
          <Button
            compact
            kind="secondary"
            icon="navigate"
            title={t('venue.directions')}
            onPress={() => void openDirections(venue).catch(showError)}
          />
        </View>
      </Hero>
      <OfflineBanner />
      <View style={styles.sections}>
        <VenueSummaryPanel venue={venue} now={now} />
        <OccupancyChart venue={venue} now={now} />
        <VenuePosts venueId={venue.id} now={now} />
        <UsualNights nights={venue.usual} />
        <VenueFacts venue={venue} />
        <VenueParties venueId={venue.id} />
        {venue.source !== 'user' && <OsmCredit />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  where: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  address: { flexGrow: 1, flexBasis: 150 },
  sections: { gap: space.lg, paddingHorizontal: GUTTER },
});
