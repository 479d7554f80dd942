import { formatMoney } from '@nightlife/contract/rules/money';
import { referenceOf } from '@nightlife/contract/rules/order';
import type { Reservation } from '@nightlife/contract/schemas/order';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { handleOf, nameOf } from '../../services/format';
import { showMenu } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { itemLabel, priceLabel, statusBadge } from '../orders/order-labels';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { corrections } from './corrections';

interface GuestRowProps {
  partyId: string;
  reservation: Reservation;
  canRefund: boolean;
  /** Given at the door alone. */
  onAdmit?: (reservation: Reservation) => void;
}

export function GuestRow({
  partyId,
  reservation,
  canRefund,
  onAdmit,
}: GuestRowProps): ReactElement {
  const { t } = useTranslation();
  const { buyer, status, admits, admitted, totalMinor, minSpendMinor, currency } = reservation;
  const name = nameOf(buyer);
  const isValid = status === 'paid';
  const actions = isValid ? corrections(partyId, reservation, canRefund) : [];
  const admitButton = onAdmit && isValid && admitted < admits && (
    <Button
      title={t('door.admit')}
      label={t('door.admitGuest', { name })}
      kind="tinted"
      accent={colors.gold}
      compact
      style={styles.admit}
      onPress={() => onAdmit(reservation)}
    />
  );
  return (
    <Panel flush>
      <Row
        title={name}
        subtitle={[buyer && handleOf(buyer), referenceOf(reservation.id)]
          .filter(Boolean)
          .join(' · ')}
        leading={<Avatar user={buyer} size={40} />}
        actions={
          actions.length > 0 && (
            <IconButton
              kind="plain"
              icon="ellipsis-horizontal"
              label={t('door.options', { name })}
              onPress={() => showMenu({ title: name, actions })}
            />
          )
        }
      >
        <ChipRow style={styles.facts}>
          <Chip label={itemLabel(reservation)} />
          {!onAdmit && <Chip label={priceLabel(totalMinor, currency)} accent={colors.gold} />}
          {isValid && !!minSpendMinor && (
            <Chip
              label={t('orders.checkout.minSpend', {
                amount: formatMoney(minSpendMinor, currency),
              })}
            />
          )}
          {!isValid && <Chip {...statusBadge(reservation)} />}
          {isValid && admitted > 0 && (
            <Chip label={t('door.inside', { admitted, guests: admits })} accent={colors.green} />
          )}
        </ChipRow>
      </Row>
      {admitButton}
    </Panel>
  );
}

const styles = StyleSheet.create({
  facts: { marginTop: space.xs },
  admit: { margin: space.md, marginTop: 0 },
});
