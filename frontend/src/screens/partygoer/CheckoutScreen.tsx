import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckoutForm } from '../../components/orders/CheckoutForm';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useParty } from '../../queries/parties';
import type { ScreenProps } from '../../routes';

export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const { partyId } = route.params;
  // On the web the kind comes from the address bar.
  const kind = route.params.kind === 'table' ? 'table' : 'ticket';
  const query = useParty(partyId);
  return (
    <Screen
      header={<Header title={t(`orders.checkout.title.${kind}`)} subtitle={query.data?.title} />}
    >
      <QueryState query={query}>
        {(party) =>
          (kind === 'table' ? party.tablePackages : party.ticketTypes).length > 0 ? (
            <CheckoutForm
              party={party}
              kind={kind}
              onOrder={({ id }) => navigation.replace('Order', { orderId: id })}
            />
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={t(`orders.checkout.nothing.${kind}`)}
              message={t('orders.checkout.nothingMessage')}
              action={{
                title: t('orders.checkout.backToParty'),
                kind: 'secondary',
                onPress: () => navigation.popTo('Party', { partyId }),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
