import type { Person } from '@nightlife/contract/schemas/person';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/people/PersonRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useUnblock } from '../../queries/blocks';
import { useBlockedPeople } from '../../queries/people';

function BlockedRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const unblock = useUnblock();
  return (
    <PersonRow
      person={person}
      actions={
        <Button
          compact
          kind="secondary"
          title={t('settings.blocked.unblock')}
          label={t('settings.blocked.unblockNamed', { name: person.displayName })}
          loading={unblock.isPending}
          onPress={() => unblock.mutate(person.id)}
        />
      }
    />
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.blocked.title')} />}>
      <PagedList
        query={useBlockedPeople()}
        keyOf={(person) => person.id}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('settings.blocked.empty')}
            message={t('settings.blocked.hint')}
          />
        }
      >
        {(person) => <BlockedRow person={person} />}
      </PagedList>
    </Screen>
  );
}
