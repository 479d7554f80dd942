import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartyEditor } from '../../components/party-editor/PartyEditor';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useParty } from '../../queries/parties';
import { useVenue } from '../../queries/venues';
import type { ScreenProps } from '../../routes';

export function EditPartyScreen({ route }: ScreenProps<'EditParty'>): ReactElement {
  const { partyId, venueId } = route.params ?? {};
  return partyId ? <ExistingParty partyId={partyId} /> : <NewParty venueId={venueId} />;
}

function NewParty({ venueId }: { venueId?: string }): ReactElement {
  const venue = useVenue(venueId);
  return venue.isLoading && !venue.isFetched ? (
    <Unavailable query={venue} />
  ) : (
    <PartyEditor venue={venue.data} />
  );
}

function ExistingParty({ partyId }: { partyId: string }): ReactElement {
  const query = useParty(partyId);
  // The form keeps its first values, so they must not come from a stored copy.
  if (!query.isFetchedAfterMount) return <Unavailable query={{ ...query, data: undefined }} />;
  return query.data?.myRole ? <PartyEditor party={query.data} /> : <Unavailable query={query} />;
}

function Unavailable({ query }: Pick<ComponentProps<typeof QueryState>, 'query'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('partyEditor.editTitle')} />}>
      <QueryState query={query}>
        {() => <EmptyState icon="lock-closed-outline" title={t('partyEditor.hostsOnly')} />}
      </QueryState>
    </Screen>
  );
}
