import { distanceM, type Point } from '@nightlife/contract/rules/distance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useNearbyVenues, useVenueSearch, type KnownVenue } from '../../queries/venues';
import { formatAddress, formatDistance } from '../../services/format';
import { useDeviceLocation } from '../../store/slices/location';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useDebounced } from '../ui/use-debounced';
import { AddVenueSheet } from './AddVenueSheet';
import { OsmCredit } from './OsmCredit';

interface VenuePickerProps {
  visible: boolean;
  /** Distances are measured from here, or else from the device's rounded position. */
  position?: Point | null;
  onPick: (venue: KnownVenue) => void;
  onClose: () => void;
}

/** Nearby venues, a search, and a way to add one that is missing. Picking closes it. */
export function VenuePicker({ visible, ...props }: VenuePickerProps): ReactElement | null {
  return visible ? <OpenVenuePicker {...props} /> : null;
}

function OpenVenuePicker({
  position,
  onPick,
  onClose,
}: Omit<VenuePickerProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const device = useDeviceLocation((location) => location.point);
  const from = position ?? device;
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);
  const search = useDebounced(typed.trim());
  const nearby = useNearbyVenues(from);
  const found = useVenueSearch(search);

  // Until the server answers, and when it cannot, the venues on the device are searched.
  const known = nearby.venues.filter(({ name }) =>
    name.toLowerCase().includes(search.toLowerCase()),
  );
  const venues = (search && found.data) || known;
  const isLoading = search ? found.isFetching : nearby.isLoading;
  const { error, refetch } = search ? found : nearby;
  // A list that did not load is not an empty one, which would invite adding a venue twice.
  const isUnknown = venues.length === 0 && (isLoading || error !== null);
  const pick = (venue: KnownVenue): void => {
    onPick(venue);
    onClose();
  };

  return (
    <Sheet
      visible
      tall
      scroll={false}
      title={t('venue.picker.title')}
      onClose={onClose}
      overlay={
        isAdding && (
          <AddVenueSheet
            name={typed.trim()}
            isThere={!!position}
            onAdded={pick}
            onClose={() => setAdding(false)}
          />
        )
      }
      footer={
        <Button
          kind="secondary"
          icon="add"
          title={t('venue.picker.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <SearchField label={t('venue.picker.search')} value={typed} onChangeText={setTyped} />
      <QueryState query={{ data: isUnknown ? undefined : venues, error, refetch }}>
        {() => (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.list}>
            {venues.map((venue) => (
              <Row
                key={venue.id}
                brief
                title={venue.name}
                subtitle={formatAddress(venue)}
                trailing={from && <Chip label={formatDistance(distanceM(from, venue))} />}
                onPress={() => pick(venue)}
              />
            ))}
            {(venues.length === 0 || found.isError) && (
              <Text color={colors.textSoft} center style={styles.note}>
                {found.isError
                  ? t('venue.picker.offline')
                  : t(search ? 'venue.picker.noMatch' : 'venue.picker.noneNear')}
              </Text>
            )}
            {venues.length > 0 && <OsmCredit />}
          </ScrollView>
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -14 },
  note: { padding: space.xl },
});
