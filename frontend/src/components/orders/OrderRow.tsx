import type { Order } from '@nightlife/contract/schemas/order';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { Chip, ChipRow } from '../ui/Chip';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { itemLabel, priceLabel, statusBadge, whereAndWhen } from './order-labels';

export function OrderRow({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  return (
    <Panel flush>
      <Row
        title={order.party.title}
        subtitle={whereAndWhen(order)}
        trailing={order.qrCode ? <Icon name="qr-code" size={28} color={colors.text} /> : undefined}
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
      >
        <Text color={colors.textSoft}>{itemLabel(order)}</Text>
        <ChipRow style={styles.facts}>
          <Badge {...statusBadge(order)} />
          <Chip label={priceLabel(order.totalMinor, order.currency)} />
        </ChipRow>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  facts: { marginTop: space.sm },
});
