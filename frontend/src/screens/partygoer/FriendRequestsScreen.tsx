import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { RelatedPersonRow } from '../../components/people/RelatedPersonRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useFriendRequests } from '../../queries/people';
import type { ScreenProps } from '../../routes';

export function FriendRequestsScreen({ navigation }: ScreenProps<'FriendRequests'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header title={t('radar.sections.incoming')} subtitle={t('radar.requests.subtitle')} />
      }
    >
      <OfflineBanner />
      <PagedList
        query={useFriendRequests()}
        keyOf={(person) => person.id}
        empty={
          <EmptyState
            icon="person-add-outline"
            title={t('radar.requests.empty')}
            message={t('radar.invite.subtitle')}
            action={{
              title: t('radar.invite.title'),
              onPress: () => navigation.navigate('MyLink'),
            }}
          />
        }
      >
        {(person) => <RelatedPersonRow person={{ ...person, friendship: 'incoming' }} />}
      </PagedList>
    </Screen>
  );
}
