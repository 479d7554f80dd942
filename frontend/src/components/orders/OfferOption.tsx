import { MAX_TICKETS_PER_ORDER } from '@nightlife/contract/limits';
import { formatMoney } from '@nightlife/contract/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/colors';
import { Chip, ChipRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { priceLabel } from './order-labels';
import type { CheckoutOffer } from './use-checkout';

interface OfferOptionProps {
  offer: CheckoutOffer;
  selected: boolean;
  onSelect: () => void;
}

export function OfferOption({ offer, selected, onSelect }: OfferOptionProps): ReactElement {
  const { t } = useTranslation();
  const { available, onSale, capacity, maxPerPerson, minSpendMinor, currency } = offer;
  const price = priceLabel(offer.priceMinor, currency);
  const facts = [
    available === 0 && { label: t('orders.checkout.soldOut'), accent: colors.error },
    available > 0 && !onSale && { label: t('orders.checkout.notOnSale') },
    onSale &&
      available > 0 &&
      available <= MAX_TICKETS_PER_ORDER && {
        label: t('orders.checkout.left', { count: available }),
        accent: colors.orange,
      },
    maxPerPerson &&
      maxPerPerson < MAX_TICKETS_PER_ORDER && {
        label: t('orders.checkout.limit', { count: maxPerPerson }),
      },
    capacity && { label: t('orders.checkout.seats', { count: capacity }) },
    minSpendMinor && {
      label: t('orders.checkout.minSpend', { amount: formatMoney(minSpendMinor, currency) }),
    },
  ].flatMap((fact) => fact || []);

  return (
    <Panel flush accent={selected ? colors.pink : undefined}>
      <Row
        role="radio"
        aria-checked={selected}
        title={offer.name}
        leading={
          <Icon
            name={selected ? 'radio-button-on' : 'radio-button-off'}
            size={20}
            color={selected ? colors.pink : colors.textSoft}
          />
        }
        trailing={null}
        disabled={!offer.canBuy}
        onPress={onSelect}
      >
        <Text variant="heading" color={colors.gold}>
          {price}
        </Text>
        {facts.length > 0 && (
          <ChipRow>
            {facts.map((fact) => (
              <Chip key={fact.label} {...fact} />
            ))}
          </ChipRow>
        )}
      </Row>
    </Panel>
  );
}
