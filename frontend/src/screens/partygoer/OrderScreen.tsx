import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { PendingOrder } from '../../components/orders/PendingOrder';
import { SettledOrder } from '../../components/orders/SettledOrder';
import { Header } from '../../components/ui/Header';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useOrder } from '../../queries/orders';
import type { ScreenProps } from '../../routes';

/** An order at any stage, so that one which was left half paid opens where it stopped. */
export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  const title = t(query.data?.status === 'pending' ? 'orders.payment.title' : 'orders.order.title');
  return (
    <Screen header={<Header title={title} subtitle={query.data?.party.title} />}>
      <OfflineBanner />
      <QueryState query={query}>
        {(order) =>
          order.status === 'pending' ? (
            <PendingOrder order={order} />
          ) : (
            <SettledOrder order={order} />
          )
        }
      </QueryState>
    </Screen>
  );
}
