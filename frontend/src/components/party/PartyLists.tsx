import type { PartyRange } from '@nightlife/contract/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHostedParties, useParties } from '../../queries/parties';
import { formatDate } from '../../services/party/party-times';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SectionBreak } from '../ui/SectionBreak';
import { useNow } from '../ui/use-now';
import { PartyCard } from './PartyCard';

/** `onAction` is what the empty list offers: the week from Today, a new party from the others. */
interface ListProps {
  onAction: () => void;
}

function NoParties({ list, onAction }: ListProps & { list: PartyRange | 'hosted' }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t(`parties.empty.${list}.title`)}
      message={t(`parties.empty.${list}.message`)}
      action={{
        title: t(list === 'today' ? 'parties.empty.seeWeek' : 'parties.empty.create'),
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
            <SectionBreak label={night ? formatDate(night, 'EEEE d MMMM') : t('parties.tonight')} />
          )}
          <PartyCard party={party} />
        </>
      )}
    </PagedList>
  );
}

export function HostedParties({ onAction }: ListProps): ReactElement {
  const query = useHostedParties();
  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      empty={<NoParties list="hosted" onAction={onAction} />}
    >
      {(party) => <PartyCard party={party} />}
    </PagedList>
  );
}
