import type { OrderKind } from '@nightlife/contract/enums';
import { MINUTE_MS, ORDER_HOLD_MS } from '@nightlife/contract/limits';
import { formatMoney } from '@nightlife/contract/rules/money';
import type { Order } from '@nightlife/contract/schemas/order';
import type { Party } from '@nightlife/contract/schemas/party';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { errorMessage } from '../../services/api/api-error';
import { useIsOffline } from '../../store/slices/connection';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/FieldFrame';
import { Footer } from '../ui/Footer';
import { Panel } from '../ui/Panel';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { AmountLine } from './AmountLine';
import { OfferOption } from './OfferOption';
import { itemLabel, priceLabel } from './order-labels';
import { useCheckout, type Checkout } from './use-checkout';

interface CheckoutFormProps {
  party: Party;
  kind: OrderKind;
  onOrder: (order: Order) => void;
}

type Obstacle = 'offline' | 'awaitingApproval' | 'closed' | 'notSetUp';

function obstacleOf(party: Party, { offers, canTakePayments }: Checkout): Obstacle | undefined {
  if (party.status === 'published' && party.awaitingHostApproval) return 'awaitingApproval';
  if (offers.every(({ onSale }) => !onSale)) return 'closed';
  if (!canTakePayments && offers.some(({ priceMinor }) => priceMinor > 0)) return 'notSetUp';
  return undefined;
}

export function CheckoutForm({ party, kind, onOrder }: CheckoutFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const checkout = useCheckout(party, kind, onOrder);
  const { chosen, totalMinor, unfinished, error, isPlacing } = checkout;
  const obstacle = isOffline ? 'offline' : obstacleOf(party, checkout);

  function payTitle(): string {
    if (!chosen) return t(`orders.checkout.title.${kind}`);
    if (totalMinor === 0) return t('orders.checkout.takeFree');
    return t('orders.checkout.pay', { total: formatMoney(totalMinor, chosen.currency) });
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {obstacle && (
          <Panel accent={colors.orange}>
            <Text>{t(`orders.checkout.${obstacle}`)}</Text>
          </Panel>
        )}
        {unfinished && !isPlacing && (
          <Panel accent={colors.gold}>
            <Text>{t('orders.checkout.unfinished', { item: itemLabel(unfinished) })}</Text>
            <Button
              title={t('orders.checkout.resume')}
              accent={colors.gold}
              compact
              onPress={() => onOrder(unfinished)}
            />
          </Panel>
        )}
        <View
          role="radiogroup"
          aria-label={t(`orders.checkout.choose.${kind}`)}
          style={styles.options}
        >
          {checkout.offers.map((offer) => (
            <OfferOption
              key={offer.id}
              offer={offer}
              selected={offer.id === chosen?.id}
              onSelect={() => checkout.choose(offer.id)}
            />
          ))}
        </View>
        {chosen && (
          <Panel>
            <Stepper
              label={t(kind === 'table' ? 'orders.checkout.partySize' : 'orders.checkout.quantity')}
              value={checkout.people}
              max={checkout.maxPeople}
              onChange={checkout.setPeople}
            />
            <AmountLine
              isTotal
              label={t('orders.checkout.total')}
              value={priceLabel(totalMinor, chosen.currency)}
            />
            {chosen.minSpendMinor ? (
              <AmountLine
                label={t('orders.checkout.owedAtVenue')}
                value={formatMoney(chosen.minSpendMinor, chosen.currency)}
              />
            ) : null}
          </Panel>
        )}
        {totalMinor > 0 && (
          <Text variant="meta" color={colors.textMuted} center>
            {t('orders.checkout.holdNote', { minutes: ORDER_HOLD_MS / MINUTE_MS })}
          </Text>
        )}
      </ScrollView>
      <Footer>
        {error && <ErrorText message={errorMessage(error)} />}
        <Button
          title={payTitle()}
          loading={isPlacing}
          disabled={isOffline || !chosen}
          onPress={checkout.place}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, gap: space.lg },
  options: { gap: CARD_GAP },
});
