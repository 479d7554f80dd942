import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVenueParties } from '../../queries/party-lists';
import { colors } from '../../theme/colors';
import { CARD_GAP } from '../../theme/layout';
import { PartyCard } from '../party/PartyCard';
import { Button } from '../ui/Button';
import { QueryState } from '../ui/QueryState';
import { SectionBreak } from '../ui/SectionBreak';
import { Skeleton } from '../ui/Skeleton';

export function VenueParties({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useVenueParties(venueId);
  return (
    <View style={styles.section}>
      {query.data?.length !== 0 && (
        <SectionBreak label={t('venue.parties.title')} accent={colors.gold} />
      )}
      <QueryState query={query} skeleton={<Skeleton height={110} />}>
        {(parties) => parties.map((party) => <PartyCard key={party.id} party={party} />)}
      </QueryState>
      {query.hasNextPage && (
        <Button
          compact
          kind="secondary"
          title={t('venue.parties.more')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      <Button
        compact
        kind="tinted"
        accent={colors.gold}
        icon="add"
        title={t('venue.parties.host')}
        onPress={() => navigation.navigate('EditParty', { venueId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: CARD_GAP } });
