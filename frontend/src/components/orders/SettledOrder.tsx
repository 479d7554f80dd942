import { formatMoney } from '@nightlife/contract/rules/money';
import type { Order } from '@nightlife/contract/schemas/order';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { ChipRow } from '../ui/Chip';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { useBottomClearance } from '../ui/Screen';
import { Text } from '../ui/Text';
import { AmountLine } from './AmountLine';
import { GoingAction } from './GoingAction';
import { itemLabel, priceLabel, statusBadge, whereAndWhen } from './order-labels';
import { OrderOutcome } from './OrderOutcome';
import { Ticket } from './Ticket';

export function SettledOrder({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomClearance();
  const { party, partyId, currency, qrCode, minSpendMinor } = order;
  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {qrCode ? <Ticket order={order} qrCode={qrCode} /> : <OrderOutcome order={order} />}
        <Panel>
          {(qrCode || order.ending || party.isCancelled) && (
            <ChipRow>
              <Badge {...statusBadge(order)} />
            </ChipRow>
          )}
          <AmountLine
            isTotal
            label={itemLabel(order)}
            value={priceLabel(order.totalMinor, currency)}
          />
          {qrCode && minSpendMinor ? (
            <AmountLine
              label={t('orders.checkout.owedAtVenue')}
              value={formatMoney(minSpendMinor, currency)}
            />
          ) : null}
          <Text selectable variant="meta" color={colors.textMuted}>
            {t('orders.order.reference', { id: order.id })}
          </Text>
        </Panel>
        <Panel flush>
          <Row
            icon="calendar-outline"
            title={party.title}
            subtitle={whereAndWhen(order)}
            onPress={() => navigation.navigate('Party', { partyId })}
          />
        </Panel>
      </ScrollView>
      {qrCode && <GoingAction partyId={partyId} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER, gap: space.lg } });
