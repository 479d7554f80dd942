import type { Venue } from '@nightlife/contract/schemas/venue';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddedVenues } from '../../queries/moderation';
import { formatAddress } from '../../services/format';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER } from '../../theme/layout';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { useDebounced } from '../ui/use-debounced';
import { VenueEditor } from './VenueEditor';

export function AddedVenues(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [editing, setEditing] = useState<Venue>();
  const venues = useAddedVenues(useDebounced(text.trim()));
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('moderation.venues.search')} value={text} onChangeText={setText} />
      </View>
      <PagedList
        query={venues}
        keyOf={(venue) => venue.id}
        empty={
          <EmptyState
            icon="location-outline"
            accent={colors.staff}
            title={t('moderation.venues.empty')}
            message={t('moderation.venues.emptyHint')}
          />
        }
      >
        {(venue) => (
          <Panel flush>
            <Row
              title={venue.name}
              subtitle={formatAddress(venue)}
              onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
              actions={
                <IconButton
                  icon="create-outline"
                  color={colors.staff}
                  label={t('moderation.venues.correctNamed', { name: venue.name })}
                  onPress={() => setEditing(venue)}
                />
              }
            />
          </Panel>
        )}
      </PagedList>
      {editing && <VenueEditor venue={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
});
