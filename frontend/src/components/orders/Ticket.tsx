import { referenceOf } from '@nightlife/contract/rules/order';
import type { Order } from '@nightlife/contract/schemas/order';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Text } from '../ui/Text';

const QR_SIZE = 190;

export function Ticket({ order, qrCode }: { order: Order; qrCode: string }): ReactElement {
  const { t } = useTranslation();
  const { admits, admitted } = order;
  return (
    <View style={styles.ticket}>
      <Text role="heading" aria-level={2} variant="title" center>
        {t(`orders.order.paid.${order.kind}`)}
      </Text>
      <View accessible role="img" aria-label={t('orders.order.qrCode')} style={styles.code}>
        <QRCode value={qrCode} size={QR_SIZE} color={colors.black} backgroundColor={colors.text} />
      </View>
      <Text variant="cardTitle" color={colors.green} center aria-live="polite">
        {admitted > 0
          ? t('orders.order.admitted', { admitted, admits })
          : t(`orders.order.admits.${order.kind}`, { count: admits })}
      </Text>
      <Text variant="meta" color={colors.textMuted} center>
        {t('orders.order.showAtDoor')}
      </Text>
      <Text selectable variant="meta" color={colors.textSoft} center>
        {t('orders.order.shortReference', { reference: referenceOf(order.id) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: space.md },
  // Scanners need a light margin of four modules around the code.
  code: {
    alignSelf: 'center',
    padding: space.xxl,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
});
