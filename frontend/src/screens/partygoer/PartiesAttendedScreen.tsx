import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { AttendedParties } from '../../components/party/PartyLists';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../routes';

export function PartiesAttendedScreen({
  navigation,
}: ScreenProps<'PartiesAttended'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('parties.attended')} />}>
      <OfflineBanner />
      <AttendedParties onAction={() => navigation.popTo('Tabs', { screen: 'Parties' })} />
    </Screen>
  );
}
