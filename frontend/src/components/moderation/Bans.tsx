import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { liftBan, useBans } from '../../queries/moderation';
import { colors } from '../../theme/colors';
import { PersonRow } from '../people/PersonRow';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { ModeratorButton } from './ModeratorButton';

export function Bans(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useBans()}
      keyOf={(person) => person.id}
      empty={
        <EmptyState icon="ban-outline" accent={colors.staff} title={t('moderation.bans.empty')} />
      }
    >
      {(person) => (
        <PersonRow
          // A banned person's photo is no longer served.
          person={{ ...person, avatarKey: null }}
          subtitle={t('moderation.bans.since', {
            username: person.username,
            date: new Date(person.bannedAt).toLocaleDateString(),
          })}
          actions={
            <ModeratorButton
              title={t('moderation.bans.lift')}
              label={t('moderation.bans.liftNamed', { name: person.displayName })}
              act={() => liftBan(person.id)}
              done={t('moderation.bans.lifted', { name: person.displayName })}
            />
          }
        />
      )}
    </PagedList>
  );
}
