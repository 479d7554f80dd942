import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { OrderRow } from '../../components/orders/OrderRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useOrders } from '../../queries/orders';
import type { ScreenProps } from '../../routes';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const query = useOrders();
  return (
    <Screen header={<Header title={t('orders.list.title')} />}>
      <OfflineBanner />
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="ticket-outline"
            title={t('orders.list.emptyTitle')}
            message={t('orders.list.emptyMessage')}
            action={{
              title: t('orders.list.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Parties' }),
            }}
          />
        }
      >
        {(order) => <OrderRow order={order} />}
      </PagedList>
    </Screen>
  );
}
