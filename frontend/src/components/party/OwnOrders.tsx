import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrdersAt } from '../../queries/orders';
import { colors } from '../../theme/colors';
import { itemLabel } from '../orders/order-labels';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';

/** In the queue at the door, the party's page is where people look for their ticket. */
export function OwnOrders({ partyId }: { partyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = useOrdersAt(partyId);
  if (orders.length === 0) return null;
  return (
    <Panel flush accent={colors.gold}>
      {orders.map((order) => (
        <Row
          key={order.id}
          icon={order.status === 'paid' ? 'qr-code-outline' : 'time-outline'}
          title={t(
            order.status === 'paid' ? `parties.own.${order.kind}` : 'orders.checkout.resume',
          )}
          subtitle={itemLabel(order)}
          onPress={() => navigation.navigate('Order', { orderId: order.id })}
        />
      ))}
    </Panel>
  );
}
