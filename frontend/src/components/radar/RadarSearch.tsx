import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import type { Venue } from '@nightlife/contract/schemas/venue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { usePeopleSearch } from '../../queries/people';
import { useVenueSearch } from '../../queries/venues';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER } from '../../theme/layout';
import { RelatedPersonRow } from '../people/RelatedPersonRow';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { useBottomClearance } from '../ui/Screen';
import { SectionBreak } from '../ui/SectionBreak';
import { FoundVenueRow } from './FoundVenueRow';

/** Leaves room for venues on the first screen of results. Typing more narrows the people down. */
const PEOPLE_BESIDE_VENUES = 4;

/** One search for both things that a Radar holds. */
export function RadarSearch({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const peopleSearch = usePeopleSearch(text);
  const venueSearch = useVenueSearch(text);
  const paddingBottom = useBottomClearance();

  const results = (people: RelatedPerson[], venues: Venue[]): ReactElement =>
    people.length + venues.length === 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('radar.noMatch.title', { text })}
        message={t('radar.noMatch.message')}
      />
    ) : (
      <>
        {people.length > 0 && (
          <SectionBreak label={t('radar.sections.people')} accent={colors.purple} />
        )}
        {people.slice(0, venues.length > 0 ? PEOPLE_BESIDE_VENUES : undefined).map((person) => (
          <RelatedPersonRow key={person.id} person={person} />
        ))}
        {venues.length > 0 && (
          <SectionBreak label={t('radar.sections.venues')} accent={colors.orange} />
        )}
        {venues.map((venue) => (
          <FoundVenueRow key={venue.id} venue={venue} />
        ))}
      </>
    );

  return (
    <QueryState query={peopleSearch}>
      {(people) => (
        <QueryState query={venueSearch}>
          {(venues) => (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={[styles.results, { paddingBottom }]}
            >
              {results(
                people.filter(({ friendship }) => friendship !== 'self'),
                venues,
              )}
            </ScrollView>
          )}
        </QueryState>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ results: { gap: CARD_GAP, paddingHorizontal: GUTTER } });
