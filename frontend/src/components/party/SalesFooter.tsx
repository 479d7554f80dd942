import type { OrderKind } from '@nightlife/contract/enums';
import type { TicketType } from '@nightlife/contract/schemas/offer';
import type { Party } from '@nightlife/contract/schemas/party';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrdersAt } from '../../queries/orders';
import { colors } from '../../theme/colors';
import { Button, type ButtonProps } from '../ui/Button';
import { Footer } from '../ui/Footer';

export function SalesFooter({ party }: { party: Party }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const held = useOrdersAt(party.id).find(({ status }) => status === 'pending');

  function buttonFor(kind: OrderKind, offers: TicketType[]): ButtonProps {
    // What the viewer holds is still theirs to order anew.
    const isSoldOut = offers.every(({ id, available }) => available === 0 && id !== held?.itemId);
    return {
      title: t(`parties.${isSoldOut ? 'noneLeft' : 'buy'}.${kind}`),
      ...(isSoldOut && { kind: 'secondary', disabled: true }),
      onPress: () => navigation.navigate('Checkout', { partyId: party.id, kind }),
      style: styles.button,
    };
  }

  return (
    <Footer row>
      {party.ticketTypes.length > 0 && (
        <Button icon="ticket" {...buttonFor('ticket', party.ticketTypes)} />
      )}
      {party.tablePackages.length > 0 && (
        <Button
          kind="tinted"
          accent={colors.gold}
          icon="wine"
          {...buttonFor('table', party.tablePackages)}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
