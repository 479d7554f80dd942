import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFoundVenues } from '../../queries/local-venues';
import { usePeopleSearch } from '../../queries/people';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER } from '../../theme/layout';
import { RelatedPersonRow } from '../people/RelatedPersonRow';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { useBottomClearance } from '../ui/Screen';
import { SectionBreak } from '../ui/SectionBreak';
import { FoundVenueRow } from './FoundVenueRow';

/** Leaves room for venues on the first screen of results. A button shows the rest. */
const PEOPLE_BESIDE_VENUES = 6;

/** One search for both things that a Radar holds. */
export function RadarSearch({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const peopleSearch = usePeopleSearch(text);
  const venueSearch = useFoundVenues(text);
  const paddingBottom = useBottomClearance();
  const [unfoldedFor, setUnfoldedFor] = useState<string>();

  const { venues } = venueSearch;
  const people = peopleSearch.data?.filter(({ friendship }) => friendship !== 'self') ?? [];
  if (people.length + venues.length === 0) {
    const isAnswered = peopleSearch.data && !venueSearch.isLoading && !venueSearch.error;
    const search = {
      data: isAnswered ? text : undefined,
      error: peopleSearch.error ?? venueSearch.error,
      refetch: () => Promise.all([peopleSearch.refetch(), venueSearch.refetch()]),
    };
    return (
      <QueryState query={search}>
        {() => (
          <EmptyState
            icon="search-outline"
            title={t('radar.noMatch.title', { text })}
            message={t('radar.noMatch.message')}
          />
        )}
      </QueryState>
    );
  }

  const isFolded =
    venues.length > 0 && people.length > PEOPLE_BESIDE_VENUES && unfoldedFor !== text;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.results, { paddingBottom }]}
    >
      {people.length > 0 && (
        <SectionBreak label={t('radar.sections.people')} accent={colors.purple} />
      )}
      {people.slice(0, isFolded ? PEOPLE_BESIDE_VENUES : undefined).map((person) => (
        <RelatedPersonRow key={person.id} person={person} />
      ))}
      {peopleSearch.isError ? (
        <Button
          compact
          kind="secondary"
          title={t('radar.retryPeople')}
          onPress={() => peopleSearch.refetch()}
        />
      ) : (
        (isFolded || peopleSearch.hasNextPage) && (
          <Button
            compact
            kind="secondary"
            title={t('radar.morePeople')}
            loading={peopleSearch.isFetchingNextPage}
            onPress={() => (isFolded ? setUnfoldedFor(text) : peopleSearch.fetchNextPage())}
          />
        )
      )}
      {venues.length > 0 && (
        <SectionBreak label={t('radar.sections.venues')} accent={colors.orange} />
      )}
      {venues.map((venue) => (
        <FoundVenueRow key={venue.id} venue={venue} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ results: { gap: CARD_GAP, paddingHorizontal: GUTTER } });
