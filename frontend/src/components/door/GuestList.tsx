import type { Reservation } from '@nightlife/contract/schemas/order';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReservations } from '../../queries/reservations';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SearchField } from '../ui/SearchField';
import { GuestRow } from './GuestRow';

interface GuestListProps {
  partyId: string;
  /** Above the guests while nobody is searched for. */
  summary?: ReactElement;
  canRefund?: boolean;
  onAdmit?: (reservation: Reservation) => void;
}

export function GuestList({
  partyId,
  summary,
  canRefund = false,
  onAdmit,
}: GuestListProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const query = useReservations(partyId, search);
  const nobody = search ? 'noMatch' : 'empty';
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('door.reservations.search')} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        header={search ? undefined : summary}
        empty={
          <EmptyState
            icon="people-outline"
            accent={colors.gold}
            title={t(`door.reservations.${nobody}Title`)}
            message={t(`door.reservations.${nobody}Message`)}
          />
        }
      >
        {(reservation) => <GuestRow {...{ partyId, reservation, canRefund, onAdmit }} />}
      </PagedList>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingVertical: space.md },
});
