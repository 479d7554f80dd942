import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { approveHost, useWaitingHosts } from '../../queries/moderation';
import { colors } from '../../theme/colors';
import { PersonRow } from '../people/PersonRow';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import { ModeratorButton } from './ModeratorButton';

export function WaitingHosts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useWaitingHosts()}
      keyOf={({ person }) => person.id}
      empty={
        <EmptyState
          icon="ticket-outline"
          accent={colors.staff}
          title={t('moderation.hosts.empty')}
          message={t('moderation.hosts.emptyHint')}
        />
      }
    >
      {({ person, parties }) => {
        const name = person.displayName;
        return (
          <PersonRow
            person={person}
            onPress={() => navigation.navigate('Profile', { userId: person.id })}
            actions={
              <ModeratorButton
                title={t('moderation.hosts.approve')}
                label={t('moderation.hosts.approveNamed', { name })}
                question={{
                  title: t('moderation.hosts.approveTitle', { name }),
                  message: t('moderation.hosts.approveMessage'),
                }}
                act={() => approveHost(person.id)}
                done={t('moderation.hosts.approved', { name })}
              />
            }
          >
            {parties.map(({ id, title, venueName }) => (
              <Text key={id} variant="meta" color={colors.goldMuted}>
                {t('moderation.hosts.party', { title, venueName })}
              </Text>
            ))}
          </PersonRow>
        );
      }}
    </PagedList>
  );
}
