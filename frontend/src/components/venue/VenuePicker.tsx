import type { Position } from '@nightlife/contract/rules/distance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFoundVenues, type KnownVenue } from '../../queries/local-venues';
import { useDeviceLocation } from '../../store/slices/location';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { QueryState } from '../ui/QueryState';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { AddVenueSheet } from './AddVenueSheet';
import { OsmCredit } from './OsmCredit';
import { ROWS_IN_SHEET, VenuePickerRows } from './VenuePickerRows';

interface VenuePickerProps {
  visible: boolean;
  /** Given when the venue is for a post, with where its author is now, if that is known. */
  forPost?: { position: Position | null };
  onPick: (venue: KnownVenue) => void;
  onClose: () => void;
}

/** Nearby venues, a search, and a way to add one that is missing. Picking closes it. */
export function VenuePicker({ visible, ...props }: VenuePickerProps): ReactElement | null {
  return visible ? <OpenVenuePicker {...props} /> : null;
}

function OpenVenuePicker({
  forPost,
  onPick,
  onClose,
}: Omit<VenuePickerProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const device = useDeviceLocation((location) => location.point);
  const from = forPost ? forPost.position : device;
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);
  const isSearching = typed.trim() !== '';
  const { venues, isLoading, error, refetch } = useFoundVenues(typed, from);
  // A list that did not load is not an empty one, which would invite adding a venue twice.
  const isUnknown = venues.length === 0 && (isLoading || (error !== null && !isSearching));
  const pick = (venue: KnownVenue): void => {
    onPick(venue);
    onClose();
  };

  return (
    <Sheet
      visible
      tall
      scroll={false}
      title={t('camera.picker.title')}
      onClose={onClose}
      overlay={
        isAdding && (
          <AddVenueSheet
            name={typed.trim()}
            position={forPost?.position}
            isForPost={!!forPost}
            onAdded={pick}
            onClose={() => setAdding(false)}
          />
        )
      }
      footer={
        <Button
          kind="secondary"
          icon="add"
          title={t('camera.picker.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <SearchField label={t('camera.picker.search')} value={typed} onChangeText={setTyped} />
      <QueryState query={{ data: isUnknown ? undefined : venues, error, refetch }}>
        {() => (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.list}>
            <VenuePickerRows venues={venues} from={from} onPick={pick} />
            {(venues.length === 0 || (isSearching && error)) && (
              <Text color={colors.textSoft} center style={styles.note}>
                {error
                  ? t('camera.picker.offline')
                  : t(isSearching ? 'camera.picker.noMatch' : 'camera.picker.noneNear')}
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
  list: { flex: 1, ...ROWS_IN_SHEET },
  note: { padding: space.xl },
});
