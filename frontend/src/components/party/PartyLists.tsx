import type { PartyRange } from '@nightlife/contract/enums';
import type { PartyCard as Card } from '@nightlife/contract/schemas/party';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendedParties, useHostedParties, useParties } from '../../queries/party-lists';
import { formatDate } from '../../services/party/party-times';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SectionBreak } from '../ui/SectionBreak';
import { useNow } from '../ui/use-now';
import { PartyCard } from './PartyCard';

const EMPTY_ACTIONS = {
  today: 'seeWeek',
  week: 'create',
  hosted: 'create',
  attended: 'find',
} as const;
type ListName = keyof typeof EMPTY_ACTIONS;

interface ListProps {
  /** What the empty list offers. */
  onAction: () => void;
}

function NoParties({ list, onAction }: ListProps & { list: ListName }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t(`parties.empty.${list}.title`)}
      message={t(`parties.empty.${list}.message`)}
      action={{
        title: t(`parties.empty.${EMPTY_ACTIONS[list]}`),
        onPress: onAction,
      }}
    />
  );
}

export function UpcomingParties({
  range,
  onAction,
}: ListProps & { range: PartyRange }): ReactElement {
  const { t } = useTranslation();
  const query = useParties(range, useNow());
  return (
    <PagedList
      query={query}
      keyOf={({ party }) => party.id}
      empty={<NoParties list={range} onAction={onAction} />}
    >
      {({ party, night, startsNight }) => (
        <>
          {startsNight && (
            <SectionBreak label={night ? formatDate(night, 'long') : t('parties.tonight')} />
          )}
          <PartyCard party={party} />
        </>
      )}
    </PagedList>
  );
}

function OwnParties({
  query,
  ...empty
}: ListProps & { list: ListName; query: UseInfiniteQueryResult<Card[]> }): ReactElement {
  return (
    <PagedList query={query} keyOf={({ id }) => id} empty={<NoParties {...empty} />}>
      {(party) => <PartyCard party={party} />}
    </PagedList>
  );
}

export function HostedParties({ onAction }: ListProps): ReactElement {
  return <OwnParties list="hosted" query={useHostedParties()} onAction={onAction} />;
}

export function AttendedParties({ onAction }: ListProps): ReactElement {
  return <OwnParties list="attended" query={useAttendedParties()} onAction={onAction} />;
}
