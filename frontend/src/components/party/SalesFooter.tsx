import type { OrderKind } from '@nightlife/contract/enums';
import type { Party } from '@nightlife/contract/schemas/party';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';

export function hasOffers({ ticketTypes, tablePackages }: Party): boolean {
  return ticketTypes.length + tablePackages.length > 0;
}

export function SalesFooter({ party }: { party: Party }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkOut = (kind: OrderKind): void =>
    navigation.navigate('Checkout', { partyId: party.id, kind });

  return (
    <Footer row>
      {party.ticketTypes.length > 0 && (
        <Button
          icon="ticket"
          title={t('parties.buyTickets')}
          onPress={() => checkOut('ticket')}
          style={styles.button}
        />
      )}
      {party.tablePackages.length > 0 && (
        <Button
          kind="tinted"
          accent={colors.gold}
          icon="wine"
          title={t('parties.reserveTable')}
          onPress={() => checkOut('table')}
          style={styles.button}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
