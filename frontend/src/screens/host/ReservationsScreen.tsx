import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GuestList } from '../../components/door/GuestList';
import { SalesTotals } from '../../components/door/SalesTotals';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useParty } from '../../queries/parties';
import { useSalesTotals } from '../../queries/reservations';
import type { ScreenProps } from '../../routes';
import { useSession } from '../../store/slices/session';
import { colors } from '../../theme/colors';

export function ReservationsScreen({
  route,
  navigation,
}: ScreenProps<'Reservations'>): ReactElement {
  const { t } = useTranslation();
  const { partyId } = route.params;
  const { data: party } = useParty(partyId);
  const viewerId = useSession((session) => session.userId);
  const { data: totals } = useSalesTotals(partyId);
  return (
    <Screen
      header={
        <Header title={t('door.reservations.title')} subtitle={party?.title} accent={colors.gold} />
      }
      footer={
        totals && (
          <Footer>
            <Button
              title={t('door.reservations.openDoor')}
              icon="scan"
              accent={colors.gold}
              onPress={() => navigation.navigate('Door', { partyId })}
            />
          </Footer>
        )
      }
    >
      <OfflineBanner />
      <GuestList
        partyId={partyId}
        canRefund={party?.createdBy === viewerId && party.status === 'published'}
        summary={
          totals && party?.currency ? (
            <SalesTotals totals={totals} currency={party.currency} />
          ) : undefined
        }
      />
    </Screen>
  );
}
