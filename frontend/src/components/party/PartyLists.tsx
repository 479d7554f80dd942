import type { PartyRange } from '@nightlife/contract/rules/nights';
import type { PartyCard as Card } from '@nightlife/contract/schemas/party';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHostedParties, useParties } from '../../queries/parties';
import { formatDate, groupByNight } from '../../services/party/party-times';
import type { ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { QueryState } from '../ui/QueryState';
import { SectionBreak } from '../ui/SectionBreak';
import { SkeletonList } from '../ui/Skeleton';
import { useNow } from '../ui/use-now';
import { PartyCard } from './PartyCard';

interface PartyListProps {
  name: PartyRange | 'hosted';
  query: UseInfiniteQueryResult<Card[]>;
  /** Parties, with headings between them. */
  arrange: (parties: Card[]) => (Card | string)[];
  emptyAction: ButtonProps;
}

function PartyList({ name, query, arrange, emptyAction }: PartyListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState query={query} skeleton={<SkeletonList height={124} />}>
      {(parties) => (
        <PagedList
          query={query}
          items={arrange(parties)}
          keyOf={(item) => (typeof item === 'string' ? item : item.id)}
          renderItem={(item) =>
            typeof item === 'string' ? <SectionBreak label={item} /> : <PartyCard party={item} />
          }
          empty={
            <EmptyState
              icon="calendar-outline"
              title={t(`parties.empty.${name}.title`)}
              message={t(`parties.empty.${name}.message`)}
              action={emptyAction}
            />
          }
        />
      )}
    </QueryState>
  );
}

interface UpcomingPartiesProps {
  range: PartyRange;
  onSeeWeek: () => void;
  onCreate: () => void;
}

export function UpcomingParties({ range, onSeeWeek, onCreate }: UpcomingPartiesProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const byNight = (parties: Card[]): (Card | string)[] =>
    groupByNight(parties, now).flatMap((night) => [
      night.date ? formatDate(night.date, 'EEEE d MMMM') : t('parties.tonight'),
      ...night.parties,
    ]);
  return (
    <PartyList
      name={range}
      query={useParties(range)}
      arrange={byNight}
      emptyAction={
        range === 'today'
          ? { title: t('parties.empty.seeWeek'), onPress: onSeeWeek }
          : { title: t('parties.empty.create'), onPress: onCreate }
      }
    />
  );
}

export function HostedParties({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PartyList
      name="hosted"
      query={useHostedParties()}
      arrange={(parties) => parties}
      emptyAction={{ title: t('parties.empty.create'), onPress: onCreate }}
    />
  );
}
