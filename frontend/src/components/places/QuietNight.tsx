import type { PartyCard } from '@nightlife/contract/schemas/party';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArea } from '../../queries/area';
import { useTonightsParties } from '../../queries/party-lists';
import { useQuietPlaces } from '../../queries/places';
import { joinFacts } from '../../services/format';
import { alpha, colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { SectionBreak } from '../ui/SectionBreak';
import { Text } from '../ui/Text';
import { useNow } from '../ui/use-now';
import { venueClock } from '../venue/reading-text';
import { PlaceRow } from './PlaceRow';
import { Fact, TileRow } from './TileRow';

/** The Parties tab has the rest. */
const MOST_PARTIES = 3;

const isMine = (party: PartyCard): boolean => party.myRsvp === 'going';

function PartyRow({ party }: { party: PartyCard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venue } = party;
  const accent = isMine(party) ? colors.green : colors.gold;
  return (
    <TileRow
      photoKey={party.flyerKey}
      icon="ticket-outline"
      rim={alpha(accent, 0.3)}
      onPress={() => navigation.navigate('Party', { partyId: party.id })}
    >
      <Text variant="cardTitle" numberOfLines={1}>
        {party.title}
      </Text>
      <Fact isUsersText>{venue.name}</Fact>
      <Fact color={accent}>
        {joinFacts(
          venueClock(party.startsAt, venue.timeZone),
          t('feed.quiet.going', { count: party.goingCount }),
        )}
      </Fact>
    </TileRow>
  );
}

interface SectionProps {
  label: string;
  accent: string;
  children: ReactElement[];
}

function Section({ children, ...heading }: SectionProps): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <View role="region" aria-label={heading.label} style={styles.section}>
      <SectionBreak {...heading} />
      {children}
    </View>
  );
}

/** Where to go when few are posting: my party, tonight's other parties, and the nearest venues. */
export function QuietNight(): ReactElement {
  const { t } = useTranslation();
  const { origin } = useArea();
  const now = useNow();
  const parties = useTonightsParties(useIsFocused()).filter(
    ({ endsAt }) => Date.parse(endsAt) > now,
  );
  const places = useQuietPlaces() ?? [];
  const rowsOf = (some: PartyCard[]): ReactElement[] =>
    some.slice(0, MOST_PARTIES).map((party) => <PartyRow key={party.id} party={party} />);
  return (
    <>
      <Section label={t('feed.quiet.mine')} accent={colors.green}>
        {rowsOf(parties.filter(isMine))}
      </Section>
      <Section label={t('feed.quiet.parties')} accent={colors.gold}>
        {rowsOf(parties.filter((party) => !isMine(party)))}
      </Section>
      <Section label={t('feed.quiet.places')} accent={colors.cyan}>
        {places.map((place) => (
          <PlaceRow key={place.venue.id} place={place} origin={origin} now={now} />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingHorizontal: GUTTER, paddingBottom: space.md },
});
