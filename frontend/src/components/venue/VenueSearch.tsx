import { distanceM } from '@nightlife/contract/rules/distance';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArea, useDistanceOrigin } from '../../queries/area';
import { useFoundVenues, type KnownVenue } from '../../queries/local-venues';
import { usePlaces } from '../../queries/places';
import { formatAddress, formatDistance, joinFacts } from '../../services/format';
import { colors } from '../../theme/colors';
import { Panel } from '../ui/Panel';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { OsmCredit } from './OsmCredit';
import { ReadingLine } from './ReadingLine';

/** Finds any venue by name, and opens its page. */
export function VenueSearch({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const device = useDistanceOrigin();
  const { venues, isLoading, error, refetch } = useFoundVenues(typed, useArea().origin?.point);
  const places = usePlaces('hot').data?.items;
  const isAnswered = venues.length > 0 || (!isLoading && !error);

  const venueRow = (venue: KnownVenue): ReactElement => (
    <Row
      key={venue.id}
      brief
      role="link"
      title={venue.name}
      subtitle={joinFacts(device && formatDistance(distanceM(device, venue)), formatAddress(venue))}
      onPress={() => {
        onClose();
        navigation.navigate('Venue', { venueId: venue.id });
      }}
    >
      <ReadingLine reading={places?.find((place) => place.venue.id === venue.id)} />
    </Row>
  );

  return (
    <Sheet visible tall title={t('feed.search.title')} onClose={onClose}>
      <SearchField label={t('feed.search.field')} value={typed} onChangeText={setTyped} />
      <QueryState query={{ data: isAnswered ? venues : undefined, error, refetch }}>
        {(found) =>
          found.length > 0 ? (
            <>
              <Panel flush>{found.map(venueRow)}</Panel>
              <OsmCredit />
            </>
          ) : (
            <Text center color={colors.textSoft}>
              {t(typed.trim() ? 'feed.search.none' : 'feed.search.prompt')}
            </Text>
          )
        }
      </QueryState>
    </Sheet>
  );
}
